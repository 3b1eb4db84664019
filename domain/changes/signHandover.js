import { Refusal } from "../errors.js";
import { MAX_HANDOVER_LINES, signaturePathSchema } from "../handovers.js";
import { listOf } from "../lists.js";
import { idSchema } from "../text.js";
import { personNameSchema, requireRosterRight } from "./people.js";
import { changeSchema, timeOf } from "./shared.js";

/** A signature has its handover's id. It names the lines that were signed for, so that no later one passes as signed. */
export const signHandover = {
  name: "handover.sign",
  route: "POST /handovers/:handoverId/signature",
  status: 201,
  movesNoStock: true,
  answer: ({ handoverId }) => ["signature", handoverId],
  schema: changeSchema({
    handoverId: idSchema,
    name: personNameSchema,
    path: signaturePathSchema,
    lineIds: listOf(idSchema, MAX_HANDOVER_LINES, "Give the ids of the lines.", "That is too many lines."),
  }),
  right: () => "issue",
  reads: (state, { handoverId }) => [state.signature(handoverId), state.linesOfHandover(handoverId)],
  subjects: (_, { name }) => [{ nomenclature: name }],

  check(context, right) {
    const { state, actor, change } = context;
    requireRosterRight(context, right);
    if (state.signature(change.handoverId)) throw new Refusal("id_taken", { message: "It is already signed for." });
    if (state.linesOfHandover(change.handoverId).some(({ userId }) => userId !== actor.userId)) {
      throw new Refusal("forbidden", { message: "Only whoever recorded a handover can take its signature." });
    }
  },

  effect(context) {
    const { handoverId: id, name, path, lineIds } = context.change;
    const { userId, displayName: userName } = context.actor;
    return [["signature", { id, name, path, lineIds, userId, userName, signedAt: timeOf(context) }]];
  },
};
