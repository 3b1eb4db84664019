import * as v from "valibot";
import { requireWhole } from "#domain/changes/shared.js";
import { invalidField } from "#domain/errors.js";
import { isLent, isSerialized, itemFields } from "#domain/items.js";
import { addQuantities, MAX_QUANTITY } from "#domain/quantity.js";
import { comparable } from "#domain/text.js";
import { likenessOf } from "./likeness.js";

const NOT_IN_STOCK = { issued: "issued", unserviceable: "unserviceable", lost: "lost", turned_in: "no longer held" };

function addSerials(entry, { serials }, seen) {
  // One serial cannot be in two bins, so it is looked for among all rows of the same number and name.
  const kind = entry.exportId ? entry.key : entry.likeness.slice(0, entry.likeness.lastIndexOf("\n"));
  const added = new Map();
  for (const serial of serials) {
    const key = `${kind}\n${comparable(serial.serialNumber)}`;
    const twin = seen.get(key) ?? added.get(key);
    if (twin) throw invalidField("serialNumber", `Serial ${serial.serialNumber} is already in row ${twin.row}.`);
    added.set(key, serial);
  }
  for (const [key, serial] of added) {
    seen.set(key, serial);
    entry.serials.push(serial);
  }
}

function addQuantity(entry, { row, quantity, status, loan, condition, isCopy }, { findings, hasQuantities }) {
  const amount = quantity ?? (status === "on_hand" ? 0 : 1);
  if (isSerialized(entry) && amount) {
    throw invalidField("serialNumber", "This item is serialized, so each one needs its serial number.");
  }
  requireWhole(entry, amount);
  const owned = addQuantities(entry.owned, amount);
  if (owned > MAX_QUANTITY) throw invalidField("quantity", "With the rows above, this is more than 999,999,999.");
  if (quantity === undefined && hasQuantities && !isCopy) {
    findings.warning(row, "quantity", `No quantity is given, so it counts as ${amount}.`);
  }
  if (status === "on_hand") {
    if (quantity !== undefined) entry.quantity = addQuantities(entry.quantity ?? 0, quantity);
  } else if (isLent(entry) && status !== "turned_in") {
    if (amount) entry.away.push({ row, status, quantity: amount, loan, condition });
  } else {
    const message = `These ${amount} are ${NOT_IN_STOCK[status]}, so they are not counted as on hand.`;
    return findings.warning(row, "serialStatus", message);
  }
  entry.owned = owned;
}

/** Both notes, unless they are too long together. */
export function joinNotes(kept = "", notes) {
  if (`\n${kept}\n`.includes(`\n${notes}\n`)) return kept;
  const joined = `${kept}\n${notes}`.trim();
  return v.is(itemFields.notes, joined) ? joined : undefined;
}

/** Typed rows add to each other. Rows of an export repeat their item, so its first row counts, as in a merged cell. */
function addFields({ stated, rows }, { row, item, exportId, condition, status, serials }, { findings }) {
  const warn = (field, message) => findings.warning(row, field, message);
  function addNotes(notes) {
    const joined = joinNotes(stated.notes, notes);
    if (joined) stated.notes = joined;
    else warn("notes", "These notes do not fit beside the item's others.");
  }
  for (const field in item) {
    const [kept, value] = [stated[field], item[field]];
    if (value === undefined || value === kept) continue;
    if (kept === undefined) stated[field] = value;
    else if (!exportId && field === "notes") addNotes(value);
    else if (!exportId && typeof value === "number") stated[field] = Math.max(kept, value);
    else if (!exportId && field === "dueOn") {
      stated.dueOn = kept < value ? kept : value;
      warn(field, `Row ${rows[0]} is the same item with another date. An item has one, so the earliest is used.`);
    } else if (comparable(String(kept ?? "")) !== comparable(String(value ?? ""))) {
      warn(
        field,
        `Row ${rows[0]} is the same item and says otherwise. An item has one value here, so the first is used.`,
      );
    }
  }
  // Only a serial has a condition of its own.
  if (condition && status === "on_hand" && !serials) addNotes(`Condition: ${condition}`);
}

function addRecord(entry, record, context) {
  const { category } = record.item;
  if (category && category !== entry.category && !record.exportId) {
    throw invalidField("category", "Another row gives this item a different category.");
  }
  if (record.serials) addSerials(entry, record, context.seenSerials);
  else addQuantity(entry, record, context);
  addFields(entry, record, context);
  entry.hasNotes ||= record.item.notes !== undefined;
  entry.rows.push(record.row);
}

/** Any of an item's rows may settle its category. What is lent or broken is a tool, since only tools are tracked so. */
function categoryOf({ records, serials, existing }, { usualCategory, findings }) {
  if (serials) return "serialized";
  const named = records.find(({ item }) => item.category)?.item.category ?? existing?.category;
  if (named) return named;
  const usual = records.find((record) => record.usualCategory)?.usualCategory ?? usualCategory;
  const away = records.find(({ status }) => status !== "on_hand" && status !== "turned_in");
  if (!away || isLent({ category: usual }) || !records.every(({ quantity }) => Number.isInteger(quantity ?? 0)))
    return usual;
  findings.warning(
    away.row,
    "serialStatus",
    `Some of this item is ${NOT_IN_STOCK[away.status]}, so it is taken for a tool.`,
  );
  return "tool";
}

function groupIntoEntries(records) {
  const ownerOfKey = new Map();
  for (const record of records) {
    record.likeness = likenessOf(record.item, record.filled);
    record.key = `${record.sectionId}\n${record.exportId ?? ""}\n${record.likeness}`;
    if (record.owner) ownerOfKey.set(record.key, record.owner);
  }
  const entries = new Map();
  for (const record of records) {
    const { key, likeness, sectionId, exportId, filled, suspect, owner: existing = ownerOfKey.get(key) } = record;
    if (!entries.has(existing ?? key)) {
      const entry = { key, likeness, sectionId, exportId, filled, suspect, existing, stated: {}, owned: 0 };
      entries.set(existing ?? key, Object.assign(entry, { away: [], rows: [], records: [] }));
    }
    const entry = entries.get(existing ?? key);
    entry.records.push(record);
    if (record.serials) entry.serials ??= [];
  }
  return [...entries.values()];
}

/**
 * Adds the rows of each item together. An entry has the fields that they `stated`, its `category`, the `quantity` on
 * hand if any row gives one, what is `away` on loan, lost or broken, its `serials`, and the `existing` item if known.
 */
export function mergeRecords(records, context) {
  const merging = { ...context, seenSerials: new Map() };
  return groupIntoEntries(records).filter((entry) => {
    entry.category = categoryOf(entry, context);
    context.findings.accepted(entry.records, (record) => addRecord(entry, record, merging));
    entry.records = undefined;
    return entry.rows.length > 0;
  });
}
