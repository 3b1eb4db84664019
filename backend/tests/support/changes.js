import { v7 as uuid } from "uuid";

export const change = (kind, fields) => ({ kind, clientId: uuid(), ...fields });

/** `what` is a quantity, or a serial. */
const movement = (type, usual) => (item, what, fields) =>
  change("transaction", {
    type,
    itemId: item.id,
    ...(typeof what === "object" ? { serialId: what.id } : { quantity: what }),
    ...usual,
    ...fields,
  });

export const issue = movement("issue", { toFrom: "Test mechanic", jobRef: "WO-1" });
export const turnIn = movement("turn_in", { toFrom: "Test mechanic", jobRef: "WO-1" });
export const receive = movement("receive");
export const adjust = movement("adjust", { note: "Counted" });
