import { findPerson } from "@benchstock/domain/changes/people.js";
import { changesHands } from "@benchstock/domain/changes/transaction.js";
import { foldForSearch, rowsHolding, wordsOf } from "@benchstock/domain/search.js";
import { comparable } from "@benchstock/domain/text.js";

const LINES_READ = 300;

/** The `personId` and `toFrom` of a change, for a name as it was typed or picked. A new name has no `personId`. */
export function personFields(view, name) {
  const person = name.trim() ? findPerson(view.state, { toFrom: name }) : undefined;
  return { personId: person?.id, toFrom: person?.name ?? name.trim() };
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
  return distinct([personFields(view, view.actor.displayName).toFrom, ...names]);
}

/** Jobs to offer, the user's own last one first. */
export const likelyJobs = (view) => distinct(latestHandOvers(view).map(({ jobRef }) => jobRef));

/** The names that hold all that was typed, or else its last word, so that "SSG Example" still meets "SGT Example". */
export function namesLike(typed, names) {
  const holdingAll = rowsHolding(typed, names, (name) => name);
  const lastWord = wordsOf(typed).at(-1);
  return holdingAll.length ? holdingAll : names.filter((name) => foldForSearch(name).includes(lastWord));
}

/** The roster, with how many loans each person has open. Those who have left come last. */
export function listPeople(view) {
  const people = view.people().map((person) => ({ ...person, loans: view.state.loansOf(person.id) }));
  return [...people.filter(({ retiredAt }) => !retiredAt), ...people.filter(({ retiredAt }) => retiredAt)];
}
