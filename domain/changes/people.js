import { custodyOf, idOfMember, idOfName, newPerson } from "../custody.js";
import { invalidField, Refusal } from "../errors.js";
import { canSomewhere } from "../permissions.js";
import { requiredText } from "../text.js";

const MAX_NAME_LENGTH = 80;

export const personNameSchema = requiredText(MAX_NAME_LENGTH, "Enter the person's name.");

/** The entry that stands for a person, after any merges. */
function standingPerson(state, person) {
  while (person?.mergedInto) person = state.person(person.mergedInto);
  return person;
}

export const personWithId = (state, id) => standingPerson(state, state.person(id));

/** The entry that is linked to a member's account. */
export const personOfMember = (state, userId) => standingPerson(state, state.peopleOfUser(userId)[0]);

/** Who has a name now. One that was merged away is free for someone else. */
export const personNamed = (state, name) => state.peopleNamed({ name }).find(({ mergedInto }) => !mergedInto);

/** Who has a name, or else had it until a merge, or was first entered under it. */
const personKnownAs = (state, name, personId) =>
  personNamed(state, name) ??
  standingPerson(state, state.peopleNamed({ name })[0]) ??
  personWithId(state, personId ?? idOfName(name));

export const withoutNumber = (name) => name.replace(/ \(\d+\)$/, "");

/**
 * A member's `{name, person}` on the roster: their linked entry, or else the one of their name that is nobody's, if there
 * is one. A name that is another member's gets a number, as in "SPC Example (2)", so that a name means one person.
 * `seenId` is the entry that a device took for theirs, which may have been renamed since.
 */
export function placeOfMember(state, userId, wanted, seenId) {
  let name = wanted.slice(0, MAX_NAME_LENGTH);
  const linked = personOfMember(state, userId);
  if (linked) return { name: linked.name, person: linked };
  for (let number = 2; personNamed(state, name)?.userId; number++) {
    const suffix = ` (${number})`;
    name = withoutNumber(wanted).slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  const person = [personWithId(state, seenId), personKnownAs(state, name)].find((entry) => entry && !entry.userId);
  return { name: person?.name ?? name, person };
}

/** Who a change means: the member or the entry that it names, or else whoever is known by that name. */
export function findPerson(state, { toUserId, personId, toFrom }) {
  if (!toUserId) return personWithId(state, personId) ?? personKnownAs(state, toFrom, personId);
  // Read here for `entryFor`, since a kind declares its reads by calling this.
  state.person(idOfMember(toUserId));
  return placeOfMember(state, toUserId, toFrom, personId).person;
}

function entryFor(state, { clientId, toUserId, personId, toFrom }) {
  if (!toUserId) return newPerson(personId ?? idOfName(toFrom), toFrom);
  const id = idOfMember(toUserId);
  return newPerson(state.person(id) ? clientId : id, placeOfMember(state, toUserId, toFrom).name);
}

/** That person, with the rows that put them on the roster if they are new or had left, and link a member's entry. */
export function enroll(state, change) {
  const known = findPerson(state, change);
  const userId = known?.userId ?? change.toUserId ?? null;
  if (known && !known.retiredAt && (known.userId || !userId)) return { person: known, rows: [] };
  const person = { ...(known ?? entryFor(state, change)), userId, retiredAt: null };
  return { person, rows: [["person", person]] };
}

/** The roster belongs to no section. */
export function requireRosterRight({ actor }, right) {
  if (!canSomewhere(actor, right)) throw new Refusal("forbidden", { message: "Your role does not allow this." });
}

/** A change that names a member may link an entry to their account. */
export function requireRightToLink(context) {
  const { toUserId } = context.change;
  if (toUserId && toUserId !== context.actor.userId) requireRosterRight(context, "managePeople");
}

export function refuseMemberAsShop(person, { isShop }) {
  if (isShop && person?.userId) throw invalidField("isShop", "A member of the organization is not an outside shop.");
}

export const readHeldBy = (state, person) => [
  state.incidentsOfPerson(person?.id),
  state.loansOf(person?.id).map(({ serialId }) => state.serial(serialId)),
];

/** The rows that put one person's open loans under a name: their new one, or another person's. */
export const passLoans = ({ state, now }, from, to) =>
  state.loansOf(from.id).flatMap((held) => {
    const loan = { ...held, personId: to.id, holder: to.name };
    const serial = state.serial(loan.serialId);
    return [["loan", loan], ...(serial ? [["serial", { ...serial, ...custodyOf(loan), updatedAt: now }]] : [])];
  });

/** The same for their unsettled reports of what is lost or broken. */
export const passReports = ({ state }, from, to) =>
  state.incidentsOfPerson(from.id).map((report) => ["incident", { ...report, personId: to.id, holder: to.name }]);
