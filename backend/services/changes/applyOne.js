import { v7 as uuid } from "uuid";
import { kindOf, parseChange, rowOfEffect } from "#domain/changes/index.js";
import { Refusal } from "#domain/errors.js";
import { RECORDS } from "#domain/records.js";
import { rowsWithIds } from "../../database/queries/records.js";

/** Most kinds need an id from their sender, or a repeat would move stock twice. */
const withClientId = (fields) =>
  fields.clientId == null && kindOf(fields).mayLackAnId ? { ...fields, clientId: uuid() } : fields;

/** Applies one change. Resolves to `{status, row}`, or throws its refusal. */
export async function applyOne({ db, writer }, actor, fields) {
  const input = withClientId(fields);
  const [{ status, refusal, effect, change }] = await writer.apply(actor, [input]);
  if (refusal) throw new Refusal(refusal.code, refusal);
  const { answer, present = (row) => row } = kindOf(input);
  const parsed = change ?? parseChange(input);
  const [record, id] = answer?.(parsed) ?? [];
  if (!record) return { status };
  const written = effect && rowOfEffect(effect, record, id);
  const row = written ?? (await rowsWithIds(db, actor.orgId, RECORDS[record].list, [id]))[0];
  return { status, row: present(row, parsed) };
}
