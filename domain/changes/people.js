import { custodyOf, idOfName, newPerson } from "../custody.js";
import { Refusal } from "../errors.js";
import { canSomewhere } from "../permissions.js";
import { requiredText } from "../text.js";

export const personNameSchema = requiredText(80, "Enter the person's name.");

/** The entry that stands for a person, after any merges. */
function standingPerson(state, person) {
  while (person?.mergedInto) person = state.person(person.mergedInto);
  return person;
}

export const personWithId = (state, id) => standingPerson(state, state.person(id));

export function personNamed(state, name) {
  const named = state.peopleNamed({ name });
  return standingPerson(state, named.find(({ mergedInto }) => !mergedInto) ?? named[0]);
}

/** Who a change means: the entry that it names, else whoever has that name, or was first entered under it. */
export const findPerson = (state, { personId, toFrom }) =>
  personWithId(state, personId) ?? personNamed(state, toFrom) ?? personWithId(state, personId ?? idOfName(toFrom));

/** That person, with the rows that put them on the roster if they are new or had left. */
export function enroll(state, change) {
  const known = findPerson(state, change);
  if (known && !known.retiredAt) return { person: known, rows: [] };
  const person = known
    ? { ...known, retiredAt: null }
    : newPerson(change.personId ?? idOfName(change.toFrom), change.toFrom);
  return { person, rows: [["person", person]] };
}

/** The roster belongs to no section. */
export function requireRosterRight({ actor }, right) {
  if (!canSomewhere(actor, right)) throw new Refusal("forbidden", { message: "Your role does not allow this." });
}

export const readHeldBy = (state, person) => state.loansOf(person?.id).map(({ serialId }) => state.serial(serialId));

/** The rows that put one person's open loans under a name: their new one, or another person's. */
export const passLoans = ({ state, now }, from, to) =>
  state.loansOf(from.id).flatMap((held) => {
    const loan = { ...held, personId: to.id, holder: to.name };
    const serial = state.serial(loan.serialId);
    return [["loan", loan], ...(serial ? [["serial", { ...serial, ...custodyOf(loan), updatedAt: now }]] : [])];
  });
