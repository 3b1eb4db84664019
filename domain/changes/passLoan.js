/**
 * A pass gives an open loan another holder. The loan keeps its id and its first date, since the tool never came back to
 * the shelf. So a turn-in from a phone that missed the pass still closes it, and no count is affected.
 */
import * as v from "valibot";
import { custodyOf } from "../custody.js";
import { found, invalidField } from "../errors.js";
import { idSchema, optionalText } from "../text.js";
import { readLentInTime, requireLentInTime } from "./lentInTime.js";
import { alreadyClosed, linkTo, loanNamed, notSignedOut, requireStanding } from "./loans.js";
import { passesSince, readPassesSince } from "./passes.js";
import { enroll, findPerson, personNameSchema, personWithId, requireRightToLink } from "./people.js";
import { post } from "./post.js";
import { actionableItem, changeSchema, itemOrSerial, readItem, timeOf, toolCountSchema } from "./shared.js";

/** A phone may know a new person by an id that the server never used, so the name stands in for it. */
const giverOf = (state, { fromId, fromName }) =>
  fromName ? findPerson(state, { personId: fromId, toFrom: fromName }) : personWithId(state, fromId);

export const passLoan = {
  name: "loan.pass",
  route: "POST /loans/:loanId/pass",
  status: 201,
  movesNoStock: true,
  answer: ({ clientId }) => ["transaction", clientId],
  schema: changeSchema({
    loanId: idSchema,
    // Names the item in a review, should the issue never have reached the server.
    itemId: v.nullish(idSchema),
    fromId: idSchema,
    fromName: optionalText(80),
    toFrom: personNameSchema,
    personId: v.nullish(idSchema),
    toUserId: v.nullish(idSchema),
    // What its author saw. Less is passed if some has come back meanwhile.
    quantity: v.nullish(toolCountSchema),
  }),
  right: () => "issue",
  subjects: (state, change) => itemOrSerial(state, loanNamed(state, change.loanId) ?? change),

  reads(state, change) {
    const loan = loanNamed(state, change.loanId);
    readItem(state, loan?.itemId ?? change.itemId);
    state.serial(loan?.serialId);
    giverOf(state, change);
    findPerson(state, change);
    readPassesSince(state, loan, change);
    readLentInTime(state, change, loan?.itemId);
  },

  check(context, right) {
    const { state, change } = context;
    requireStanding(state, change.loanId);
    const loan = loanNamed(state, change.loanId);
    actionableItem(context, loan?.itemId ?? change.itemId, right);
    requireRightToLink(context);
    if (!loan || loan.deletedAt) throw alreadyClosed();
    requireLentInTime(context, loan, loan);
    // It may have left the giver and come back to them since.
    if (giverOf(state, change)?.id !== loan.personId || passesSince(context, loan).length) {
      throw notSignedOut(`That loan has changed hands in the meantime. It is now with ${loan.holder}.`);
    }
    if (findPerson(state, change)?.id === loan.personId) throw invalidField("toFrom", "Choose another person.");
    if (change.quantity && change.quantity < loan.quantity) {
      throw invalidField("quantity", `A loan is passed whole, and this one is of ${loan.quantity}.`);
    }
  },

  effect(context) {
    const { state, change, now } = context;
    const before = found(loanNamed(state, change.loanId));
    const { person, rows } = enroll(state, change);
    const { quantity, jobRef } = before;
    const loan = { ...before, personId: person.id, holder: person.name };
    // The giver's history keeps a closed copy, under the id of the pass.
    const ended = { quantity: 0, issued: quantity, isCarriedOver: false, closedAt: timeOf(context), deletedAt: now };
    rows.push(["loan", loan], ["loan", { ...before, id: change.clientId, ...ended }]);
    const serial = loan.serialId && { ...found(state.serial(loan.serialId)), ...custodyOf(loan), updatedAt: now };
    if (serial) rows.push(["serial", serial]);
    const line = { type: "pass", quantity, delta: 0, serial, jobRef, note: `From ${before.holder}`, ...linkTo(loan) };
    // A clock that leaves its time open casts no doubt on a count, which it cannot have changed.
    const sure = { ...context, change: { ...change, occurredBy: null } };
    return [...rows, ...post(sure, found(state.item(loan.itemId)), line)];
  },
};
