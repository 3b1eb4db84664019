import * as v from "valibot";
import { found } from "../errors.js";
import { idSchema, timeSchema } from "../text.js";
import { loanNamed } from "./loans.js";
import { actionableItem, changeSchema, itemOrSerial } from "./shared.js";

/** Changes when a loan is due. For one that has come back meanwhile, that does no harm. */
export const updateLoan = {
  name: "loan.update",
  route: "PATCH /loans/:loanId",
  status: 200,
  movesNoStock: true,
  answer: ({ loanId }) => ["loan", loanId],
  schema: changeSchema({ loanId: idSchema, dueAt: v.nullable(timeSchema) }),
  right: () => "issue",
  subjects: (state, { loanId }) => itemOrSerial(state, loanNamed(state, loanId) ?? {}),

  reads(state, { loanId }) {
    const loan = loanNamed(state, loanId);
    state.item(loan?.itemId);
    state.serial(loan?.serialId);
  },

  check: (context, right) =>
    actionableItem(context, found(loanNamed(context.state, context.change.loanId)).itemId, right),

  effect: ({ state, change }) => [["loan", { ...found(loanNamed(state, change.loanId)), dueAt: change.dueAt }]],
};
