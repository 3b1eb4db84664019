import { invalidField, Refusal } from "../errors.js";
import { addQuantities } from "../quantity.js";
import { standingId } from "./loans.js";

const OPPOSITE = { issue: "turn_in", turn_in: "issue", receive: "adjust" };

/** The fields of the transaction that undoes one, or null if none can. A serial's receipt is undone in its editor. */
export function oppositeOf(transaction, { holder, note }) {
  const { id, type, itemId, serialId, serialStatus, quantity, toFrom, personId, jobRef } = transaction;
  if (!OPPOSITE[type] || transaction.transferId || transaction.undoes || transaction.line) return null;
  if (serialId && serialStatus !== { issue: "issued", turn_in: "on_hand" }[type]) return null;
  const common = { kind: "transaction", type: OPPOSITE[type], itemId, jobRef, note, undoes: id, isUndo: true };
  if (type === "receive") return { ...common, quantity: -quantity };
  return { ...common, serialId, quantity, personId, toFrom: holder ?? toFrom };
}

/** Reads the transaction that a change undoes, and those that have undone it so far. */
export function readUndone(state, { undoes }) {
  const id = standingId(state, undoes);
  return { id, original: state.transaction(id), undoing: state.transactionsUndoing(id) };
}

/** A transaction is undone once, though a consumable may come back in parts. */
export function checkUndo({ state, change, resent }) {
  const { original, undoing } = readUndone(state, change);
  // The issue may be too old for a phone to hold. After a restore, it may have yet to come back.
  if (!original && change.type === "turn_in" && !resent) return;
  if (!original) throw new Refusal("not_found", { message: "The transaction to undo was not found." });
  const isOpposite =
    OPPOSITE[original.type] === change.type && (change.quantity ?? 1) > 0 === (change.type !== "adjust");
  if (!isOpposite || original.transferId || original.itemId !== change.itemId) {
    throw invalidField("undoes", "This is not the opposite of that transaction.");
  }
  const undone = [...undoing, change].reduce((sum, { quantity }) => addQuantities(sum, Math.abs(quantity ?? 1)), 0);
  if (undone <= original.quantity) return;
  const message = undoing.length
    ? undefined
    : `That transaction was for only ${original.quantity} ${original.unitOfIssue}.`;
  throw new Refusal("already_undone", { message });
}
