import { v7 as uuid } from "uuid";
import { idOfNewRow } from "#domain/changes/item.js";
import { Refusal } from "#domain/errors.js";
import { findTransaction } from "../../database/ledger.js";
import { items, serials } from "../../database/tables.js";

/** For each kind that answers with a row: its name in an effect, and how a repeat finds it again. */
const ANSWERS = {
  transaction: ["transaction", findTransaction, (input) => input.clientId],
  "item.create": ["item", items.byId, idOfNewRow],
  "item.update": ["item", items.byId, (input) => input.itemId],
  "serial.create": ["serial", serials.byId, idOfNewRow],
  "serial.update": ["serial", serials.byId, (input) => input.serialId],
};

/** Applies one change. Resolves to `{status, row}`, or throws its refusal. */
export async function applyOne({ db, writer }, actor, fields) {
  const input = fields.kind === "transaction" || fields.clientId != null ? fields : { ...fields, clientId: uuid() };
  const [{ status, refusal, effect }] = await writer.apply(actor, [input]);
  if (refusal) throw new Refusal(refusal.code, refusal);
  if (!ANSWERS[input.kind]) return { status };
  const [name, find, idOf] = ANSWERS[input.kind];
  return { status, row: effect?.[name] ?? (await find(db, actor.orgId, idOf(input).toLowerCase())) };
}
