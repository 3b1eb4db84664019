import { findPerson, placeOfMember, withoutNumber } from "@benchstock/domain/changes/people.js";
import { changesHands } from "@benchstock/domain/changes/transaction.js";
import { namesOf } from "@benchstock/domain/custody.js";
import { wordsOf } from "@benchstock/domain/search.js";
import { rowsHolding } from "@benchstock/domain/searchRows.js";
import { comparable } from "@benchstock/domain/text.js";

const LINES_READ = 300;

const leaversLast = (people) => [
  ...people.filter(({ retiredAt }) => !retiredAt),
  ...people.filter(({ retiredAt }) => retiredAt),
];

/** What a member is called on the roster, or will be once they draw a tool. */
export const rosterNameOf = (view, { userId, displayName }) => placeOfMember(view.state, userId, displayName).name;

/**
 * The `personId` and `toFrom` of a change, for a name as it was typed or picked. A new name has no `personId`.
 * One that means the `member`, who is "Me" unless another is given, has their `toUserId` too.
 */
export function personFields(view, typed, member = view.actor) {
  const name = typed.trim();
  if (!name) return { toFrom: name };
  const person = findPerson(view.state, { toFrom: name });
  const own = placeOfMember(view.state, member.userId, member.displayName);
  const isNamed = (other) => comparable(other) === comparable(name);
  const isOwn = isNamed(own.name) || (person ? person.id === own.person?.id : isNamed(member.displayName));
  if (isOwn) return { toUserId: member.userId, personId: own.person?.id, toFrom: own.name };
  return { personId: person?.id, toFrom: person?.name ?? name };
}

export const isShop = (view, name) => !!view.state.person(personFields(view, name).personId)?.isShop;

/** Whether two names could be one person's: they end in the same word, or one has every word of the other. */
function areAlike(...names) {
  const [fewer, more] = names.map((name) => wordsOf(withoutNumber(name))).sort((a, b) => a.length - b.length);
  return fewer.length > 0 && (fewer.at(-1) === more.at(-1) || fewer.every((word) => more.includes(word)));
}

/**
 * What to ask before a tool is lent to some `personFields`, as `{name, hasLeft, alike}`: they have left the unit, or
 * their name is new and like those of other people. There is nothing to ask once that name is the `agreedName`.
 */
export function doubtAbout(view, { toUserId, personId, toFrom: name }, agreedName) {
  if (!name || comparable(name) === comparable(agreedName ?? "")) return undefined;
  if (view.state.person(personId)?.retiredAt) return { name, hasLeft: true, alike: [] };
  if (personId || toUserId) return undefined;
  const alike = view.people().filter((person) => namesOf(person).some((other) => areAlike(name, other)));
  return alike.length ? { name, hasLeft: false, alike: leaversLast(alike) } : undefined;
}

function distinct(texts) {
  const firsts = new Map();
  for (const text of texts) if (text && !firsts.has(comparable(text))) firsts.set(comparable(text), text);
  return [...firsts.values()];
}

/** The latest issues and turn-ins, the user's own first. */
function latestHandOvers(view) {
  const lines = view.transactions().filter(changesHands);
  const own = lines.filter(({ userId }) => userId === view.actor.userId);
  return [...own.slice(0, LINES_READ), ...lines.slice(0, LINES_READ)];
}

/** Names to offer: the user's own, whom they and then others dealt with last, and the rest of the roster. */
export function likelyNames(view) {
  const lines = new Map(latestHandOvers(view).map((line) => [line.personId ?? line.toFrom, line]));
  const dealtWith = [...lines.values()].map((line) => findPerson(view.state, line) ?? { name: line.toFrom });
  const names = [...dealtWith, ...view.people()].filter(({ retiredAt }) => !retiredAt).map(({ name }) => name);
  return distinct([rosterNameOf(view, view.actor), ...names]);
}

/** Jobs to offer, the user's own last one first. */
export const likelyJobs = (view) => distinct(latestHandOvers(view).map(({ jobRef }) => jobRef));

/** What a search of the roster reads: a person's name, and those that they had before. */
export const textOfPerson = (person) => namesOf(person).join(" ");

/** The rows that hold all that was typed, or else its last word, so that "SSG Example" still meets "SGT Example". */
export function namesLike(typed, rows, textOf = (name) => name) {
  const holdingAll = rowsHolding(typed, rows, textOf);
  return holdingAll.length ? holdingAll : rowsHolding(wordsOf(typed).at(-1) ?? "", rows, textOf);
}

/** The roster, with how many loans each person has open. Those who have left come last. */
export const listPeople = (view) =>
  leaversLast(view.people().map((person) => ({ ...person, loans: view.state.loansOf(person.id) })));

/** The user's own entry, if they have one. */
export const ownEntry = ({ state, actor }) => placeOfMember(state, actor.userId, actor.displayName).person;
