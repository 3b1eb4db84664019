import { isSerialized } from "@benchstock/domain/items.js";
import { quantityOfPieces, usuallyInPieces } from "@benchstock/domain/pieces.js";
import { addQuantities, typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { comparable } from "@benchstock/domain/text.js";
import * as v from "valibot";
import { i18n } from "../../i18n";
import { previewChange } from "../../sync/prepare";

const RECENT_VALUES = 50;
const trimmed = v.pipe(v.string(), v.trim());

/** Turns what is typed into values. The rules about those values are the change's own. */
export const movementSchema = (item) =>
  v.object({
    ...(isSerialized(item)
      ? {
          serialId: v.pipe(v.string(), v.nonEmpty(i18n.t("inventory.movement.chooseSerial"))),
          serialStatus: v.string(),
        }
      : { quantity: typedQuantitySchema }),
    toFrom: trimmed,
    jobRef: trimmed,
    note: trimmed,
  });

export const movableSerials = (view, item, type) =>
  view.serialsOf(item.id).filter(({ status }) => status === (type === "issue" ? "on_hand" : "issued"));

/** What a turn-in of a serial takes from its issue. */
export const valuesOfSerial = ({ id, holder, jobRef }) => ({ serialId: id, ...(holder && { toFrom: holder, jobRef }) });

/** What the form opens with: a refused attempt, what the screen before it knew, or the only serial there is. */
export function openingValues({ view, item, type, attempt, params }) {
  const serials = movableSerials(view, item, type);
  const wantedId = attempt?.serialId ?? params.serialId;
  const serial = wantedId ? serials.find(({ id }) => id === wantedId) : serials.length === 1 && serials[0];
  const known = {
    toFrom: params.holder,
    jobRef: params.jobRef,
    quantity: params.quantity,
    ...(serial && valuesOfSerial(serial)),
    ...attempt,
  };
  const one = usuallyInPieces(item) ? quantityOfPieces(item, 1) : 1;
  const counted = attempt?.expected == null ? "" : addQuantities(attempt.expected, attempt.quantity);
  return {
    quantity: String(type === "adjust" ? counted : (known.quantity ?? (type === "receive" ? "" : one))),
    serialId: serial ? serial.id : "",
    serialStatus: known.serialStatus ?? "on_hand",
    toFrom: known.toFrom ?? "",
    jobRef: known.jobRef ?? "",
    note: known.note ?? "",
  };
}

/** The change that the form's values make. An adjustment's `quantity` is the count, against the balance `seen`. */
export function toMovement({ clientId, item, type, review, attempt, seen }, { serialStatus, ...values }) {
  const change = { kind: "transaction", clientId, itemId: item.id, type, replaces: review?.id, ...values };
  if (type === "adjust") return { ...change, quantity: addQuantities(values.quantity, -seen), expected: seen };
  // A corrected movement still happened when it did, and a turn-in still stands or falls with its issue.
  const undoes = values.serialId === (attempt?.serialId ?? undefined) ? attempt?.undoes : undefined;
  return { ...change, occurredAt: attempt?.occurredAt, ...(type === "turn_in" && { serialStatus, undoes }) };
}

/** What the typed quantity or serial would do, before the other fields are filled in. */
export function previewMovement(view, subject, typed) {
  const { success, output } = v.safeParse(movementSchema(subject.item), typed);
  return success
    ? previewChange(view, toMovement(subject, { ...output, toFrom: "-", jobRef: "-", note: "---" }))
    : null;
}

/** Distinct recent values of a field of issues and turn-ins: this item's first, then the user's own, then everyone's. */
export function recentValues(view, item, field) {
  const movements = view
    .transactions()
    .filter((transaction) => transaction[field] && ["issue", "turn_in"].includes(transaction.type));
  const lastOfItem = movements.filter(({ itemId }) => itemId === item.id).slice(0, 1);
  const own = movements.filter(({ userId }) => userId === view.actor.userId);
  const values = new Map();
  for (const transaction of [...lastOfItem, ...own, ...movements]) {
    if (values.size === RECENT_VALUES) break;
    if (!values.has(comparable(transaction[field]))) values.set(comparable(transaction[field]), transaction[field]);
  }
  return [...values.values()];
}
