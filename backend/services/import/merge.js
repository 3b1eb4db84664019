import * as v from "valibot";
import { requireWhole } from "#domain/changes/shared.js";
import { invalidField, Refusal } from "#domain/errors.js";
import { isSerialized, itemFields } from "#domain/items.js";
import { addQuantities, MAX_QUANTITY } from "#domain/quantity.js";
import { comparable } from "#domain/text.js";
import { unitCodeOf } from "#domain/units.js";

const NIINS_PER_CALL = 1000;

/** Items are alike when their number, name, unit and bin are. */
export const likenessOf = ({ niin, partNumber, nomenclature, unitOfIssue, location }) =>
  [niin ?? "", partNumber ?? "", nomenclature, unitCodeOf(unitOfIssue), location ?? ""].map(comparable).join("\n");

const lacksWords = ({ item }) => item?.niin && !(item.nomenclature && item.unitOfIssue);

async function fillFromCatalog(ask, records) {
  const lacking = records.filter(lacksWords).map(({ item }) => item);
  for (let from = 0; from < lacking.length; from += NIINS_PER_CALL) {
    const items = lacking.slice(from, from + NIINS_PER_CALL);
    const niins = items.map(({ niin }) => niin);
    const catalog = new Map(await ask("catalogRecords", niins));
    for (const item of items) {
      item.nomenclature ||= catalog.get(item.niin)?.nomenclature;
      item.unitOfIssue ||= catalog.get(item.niin)?.unitOfIssue;
    }
  }
}

function requireWords({ niin, nomenclature, unitOfIssue }) {
  const advice = niin ? ", and the NIIN catalog has none for it" : "";
  if (!nomenclature) throw invalidField("nomenclature", `This row has no item name${advice}.`);
  if (!unitOfIssue) throw invalidField("unitOfIssue", `This row has no unit of issue${advice}.`);
}

function addSerials(entry, { row, serials }) {
  const added = new Map();
  for (const serial of serials) {
    const number = comparable(serial.serialNumber);
    const twin = entry.serials.get(number) ?? added.get(number);
    if (twin) throw invalidField("serialNumber", `Serial ${serial.serialNumber} is already in row ${twin.row}.`);
    added.set(number, { ...serial, row });
  }
  added.forEach((serial, number) => entry.serials.set(number, serial));
}

function addQuantity({ item }, quantity) {
  if (isSerialized(item) && quantity) {
    throw invalidField("serialNumber", "This item is serialized, so each one on hand needs its serial number.");
  }
  requireWhole(item, quantity);
  const sum = addQuantities(item.quantity, quantity);
  if (sum > MAX_QUANTITY) throw invalidField("quantity", "With the rows above, this is more than 999,999,999.");
  item.quantity = sum;
}

function addNotes({ item }, { row, item: { notes } }, findings) {
  if (!notes || `\n${item.notes}\n`.includes(`\n${notes}\n`)) return;
  const joined = `${item.notes}\n${notes}`.trim();
  if (v.is(itemFields.notes, joined)) item.notes = joined;
  else findings.warning(row, "notes", "These notes do not fit beside those of the item's other rows.");
}

function addRecord(entry, record, findings) {
  const { category, quantity, minLevel = 0 } = record.item;
  if (category && category !== entry.item.category) {
    throw invalidField("category", "Another row gives this item a different category.");
  }
  if (record.serials) addSerials(entry, record);
  else addQuantity(entry, quantity ?? 0);
  if (!record.serials && quantity === undefined && findings.hasColumn("quantity")) {
    findings.warning(record.row, "quantity", "The quantity is empty or a formula error, so it counts as 0.");
  }
  entry.item.minLevel = Math.max(entry.item.minLevel, minLevel);
  addNotes(entry, record, findings);
  entry.rows.push(record.row);
}

function judging(findings, judge) {
  return (record) => {
    try {
      if (!record.fault) judge(record);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      record.fault = { field: Object.keys(error.details)[0], message: error.message };
      findings.problem(record.row, record.fault.field, error.message);
    }
  };
}

/**
 * Adds alike rows together, into entries of `{likeness, exportId, item, serials, rows}`. Items of an export stay apart,
 * however alike. `usualCategory` is for those whose rows name none.
 */
export async function mergeRecords(ask, records, usualCategory, findings) {
  const entries = new Map();

  function findEntry(record) {
    const { item, exportId, serials } = record;
    requireWords(item);
    const likeness = likenessOf(item);
    const key = likeness + (exportId ?? "");
    const blank = { quantity: 0, minLevel: 0, notes: "" };
    if (!entries.has(key)) entries.set(key, { likeness, exportId, item: { ...item, ...blank }, rows: [] });
    const entry = (record.entry = entries.get(key));
    if (serials) entry.serials ??= new Map();
    entry.item.category = entry.serials ? "serialized" : (entry.item.category ?? item.category);
  }

  function add(record) {
    record.entry.item.category ??= usualCategory;
    addRecord(record.entry, record, findings);
  }

  for (const { row, fault } of records) if (fault) findings.problem(row, fault.field, fault.message);
  await fillFromCatalog(ask, records);
  // Any of an item's rows may settle its category, so all are seen before any is added.
  records.forEach(judging(findings, findEntry));
  records.forEach(judging(findings, add));
  return [...entries.values()].filter(({ rows }) => rows.length);
}
