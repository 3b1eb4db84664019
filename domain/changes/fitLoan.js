/**
 * Says that a serial which is on loan has been fitted. The fitting keeps the loan's id and first date, so a turn-in
 * from a phone that missed this still ends it.
 */
import * as v from "valibot";
import { newFitting, newLoan } from "../custody.js";
import { found, invalidField, Refusal } from "../errors.js";
import { keyOfReference, referenceSchema } from "../references.js";
import { idSchema } from "../text.js";
import { readLentInTime, requireLentInTime } from "./lentInTime.js";
import { alreadyClosed, linkTo, loanNamed, requireStanding, standingId } from "./loans.js";
import { enroll, personWithId } from "./people.js";
import { moveSerial, readSerial, unavailable } from "./serials.js";
import { actionableItem, changeSchema, itemOrSerial, readItem } from "./shared.js";

export function requireEquipment({ equipment }) {
  if (!keyOfReference(equipment)) throw invalidField("equipment", "Enter the equipment that it is fitted to.");
}

const undoneBy = (state, { undoes }) => state.transaction(standingId(state, undoes));

/** What has the item's and the serial's ids. */
const targetOf = (state, change) => undoneBy(state, change) ?? loanNamed(state, change.loanId) ?? change;

function checkUndo({ state, change }) {
  const line = found(undoneBy(state, change));
  if (line.type !== "fit" || line.undoes) throw invalidField("undoes", "This is not the opposite of that transaction.");
  if (state.transactionsUndoing(line.id).length) throw new Refusal("already_undone");
  const serial = found(state.serial(line.serialId));
  if (!serial.isFitted || serial.issueId !== line.loanId) throw unavailable(serial);
}

function fit(context, item) {
  const { state, change } = context;
  const loan = found(loanNamed(state, change.loanId));
  const fitting = newFitting({ ...loan, equipment: change.equipment });
  const line = { type: "fit", toFrom: loan.holder, jobRef: loan.jobRef, loanId: loan.id, personId: loan.personId };
  const serial = found(state.serial(loan.serialId));
  return moveSerial(context, { ...item, wasLastFitted: true }, serial, "issued", { ...line, loan: fitting });
}

/** A device may have forgotten the closed loan. */
function undo(context, item) {
  const { state, change } = context;
  const { id: undoes, loanId: id, serialId, personId, jobRef, equipment } = undoneBy(state, change);
  const serial = found(state.serial(serialId));
  const { person, rows } = enroll(state, { personId });
  const lent = newLoan({ id, itemId: item.id, serialId, person, jobRef, quantity: 1, since: serial.issuedAt });
  const loan = { ...(state.loan(id) ?? lent), personId: person.id, holder: person.name };
  const open = { ...loan, quantity: 1, closedAt: null, deletedAt: null };
  const line = { type: "fit", undoes, toFrom: person.name, jobRef, ...linkTo(loan), equipment };
  return [...rows, ...moveSerial(context, item, serial, "issued", { ...line, loan: open })];
}

export const fitLoan = {
  name: "loan.fit",
  route: "POST /loans/:loanId/fit",
  status: 201,
  movesNoStock: true,
  answer: ({ clientId }) => ["transaction", clientId],
  schema: changeSchema({
    loanId: idSchema,
    // Names the item in a review, should the issue never have reached the server.
    itemId: v.nullish(idSchema),
    equipment: referenceSchema,
    undoes: v.nullish(idSchema),
  }),
  checkFields: (change) => change.undoes || requireEquipment(change),
  right: () => "issue",
  subjects: (state, change) => itemOrSerial(state, targetOf(state, change)),
  happenedAt: (state, change) => undoneBy(state, change)?.occurredAt,

  reads(state, change) {
    const { itemId, serialId } = targetOf(state, change);
    const undone = undoneBy(state, change);
    readItem(state, itemId);
    readSerial(state, serialId);
    readLentInTime(state, change, itemId);
    state.transactionsUndoing(undone?.id);
    personWithId(state, undone?.personId);
  },

  check(context, right) {
    const { state, change } = context;
    requireStanding(state, change.undoes ?? change.loanId);
    actionableItem(context, targetOf(state, change).itemId, right);
    if (change.undoes) return checkUndo(context);
    const loan = loanNamed(state, change.loanId);
    if (!loan || loan.deletedAt) throw alreadyClosed();
    requireLentInTime(context, loan, loan);
    if (!loan.serialId) throw invalidField("loanId", "Only a serial can be fitted.");
  },

  effect(context) {
    const { state, change } = context;
    // A clock that leaves its time open casts no doubt on a count, which it cannot have changed.
    const sure = { ...context, change: { ...change, occurredBy: null } };
    return (change.undoes ? undo : fit)(sure, found(state.item(targetOf(state, change).itemId)));
  },
};
