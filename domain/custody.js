import { idFrom } from "./ids.js";
import { addQuantities } from "./quantity.js";
import { comparable } from "./text.js";

export const CAUSES = ["lost", "broken"];
const MAX_FORMER_NAMES = 20;

/** A tool is on the shelf, with a person, or lost or broken until a lead settles it. */
export const quantityOwned = ({ quantity, quantityOut, quantityMissing }) => quantity + quantityOut + quantityMissing;

export const totalOf = (rows) => rows.reduce((sum, { quantity }) => addQuantities(sum, quantity), 0);

/** `now` is an ISO time. */
export const isOverdue = ({ dueAt, deletedAt }, now) => !deletedAt && !!dueAt && dueAt < now;

/** Whether a line of the ledger turned in more of a tool than it took off loans. */
export const isUnrecordedLine = ({ type, quantity, outDelta, fitted }) =>
  type === "turn_in" && !fitted && outDelta != null && quantity + outDelta > 0;

/** Whether a line of the ledger turned in something that cannot be used, and so added no stock. */
export const isUnserviceableLine = ({ type, missingDelta, serialStatus }) =>
  type === "turn_in" && (missingDelta > 0 || serialStatus === "unserviceable");

export const oldestFirst = (a, b) => (a.since === b.since ? (a.id < b.id ? -1 : 1) : a.since < b.since ? -1 : 1);

/** Two offline phones that add one name then add one person. */
export const idOfName = (name) => idFrom("person", comparable(name));

/** Two members of one name are two people, also when each first draws on an offline phone. */
export const idOfMember = (userId) => idFrom("member", userId);

/** `userId` is the account of the member whose entry it is. An entry that `isShop` is an outside shop. */
export const newPerson = (id, name) => ({
  id,
  name,
  userId: null,
  isShop: false,
  formerNames: null,
  retiredAt: null,
  mergedInto: null,
});

/** A person's name, and then those that they had before. */
export const namesOf = ({ name, formerNames }) => [name, ...(formerNames ?? [])];

/** A person who has also had some other names. The latest come first. */
export function withFormerNames(person, names) {
  const byForm = new Map([...names, ...(person.formerNames ?? [])].map((name) => [comparable(name), name]));
  byForm.delete(comparable(person.name));
  return { ...person, formerNames: byForm.size ? [...byForm.values()].slice(0, MAX_FORMER_NAMES) : null };
}

/** `quantity` is what is still out, and `issued` what was. */
export const newLoan = ({ id, itemId, serialId, person, jobRef, equipment, quantity, since, dueAt }) => ({
  id,
  itemId,
  serialId: serialId ?? null,
  personId: person.id,
  holder: person.name,
  jobRef: jobRef ?? null,
  equipment: equipment ?? null,
  quantity,
  issued: quantity,
  since,
  dueAt: dueAt ?? null,
  isCarriedOver: false,
  closedAt: null,
  deletedAt: null,
});

/**
 * `quantity` is what is still unsettled, and `reported` what was. It says whose it was from its `loan`, or else from
 * `source`: the `{personId, holder, jobRef, equipment}` of a turn-in. A tool missing from the shelf has neither.
 */
export const newIncident = ({ id, itemId, serialId, loan, source = loan, cause, quantity, note, since, userName }) => ({
  id,
  itemId,
  serialId: serialId ?? null,
  cause,
  quantity,
  reported: quantity,
  note: note ?? "",
  since,
  userName: userName ?? "",
  loanId: loan?.id ?? null,
  personId: source?.personId ?? null,
  holder: source?.holder ?? null,
  jobRef: source?.jobRef ?? null,
  equipment: source?.equipment ?? null,
  isCarriedOver: false,
  deletedAt: null,
});

/** A fitted serial has this in place of a loan. It is no record: the serial keeps it. Its holder is the equipment. */
export const newFitting = ({ id, equipment, jobRef, since }) => ({
  id,
  holder: equipment,
  equipment,
  jobRef,
  since,
  isFitted: true,
});

export const fittingOf = (serial) =>
  serial?.isFitted
    ? newFitting({ id: serial.issueId, equipment: serial.holder, jobRef: serial.jobRef, since: serial.issuedAt })
    : undefined;

/** A serial's holder is its loan's or its fitting's, and is copied from there alone. */
export const custodyOf = (held) => ({
  holder: held?.holder ?? null,
  jobRef: held?.jobRef ?? null,
  issuedAt: held?.since ?? null,
  issueId: held?.id ?? null,
  isFitted: !!held?.isFitted,
});
