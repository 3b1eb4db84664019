import * as v from "valibot";
import { requireWhole } from "#domain/changes/shared.js";
import { earlierDay } from "#domain/dueDates.js";
import { invalidField } from "#domain/errors.js";
import { digestOf } from "#domain/importBase.js";
import { isLent, isSerialized, itemFields } from "#domain/items.js";
import { addQuantities, MAX_QUANTITY } from "#domain/quantity.js";
import { comparable } from "#domain/text.js";
import { groupBy } from "./lists.js";
import { likenessOf } from "./identity.js";

const NOT_IN_STOCK = { issued: "issued", unserviceable: "unserviceable", lost: "lost", turned_in: "no longer held" };

export const UNDER_MINIMUM = "The minimum is above the stock-to level.";
export const isUnderMinimum = ({ minLevel, stockTo }) => !!stockTo && minLevel > stockTo;

function addQuantity(entry, { row, quantity, status, loan, condition, isCopy, exportId }, { findings, hasQuantities }) {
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
  } else if (status === "unserviceable" && exportId) {
    return amount && entry.away.push({ row, status, quantity: amount, condition });
  } else {
    const message = `These ${amount} are ${NOT_IN_STOCK[status]}, so they are not counted as on hand.`;
    return findings.warning(row, "serialStatus", message);
  }
  entry.owned = owned;
}

/** Adds what a row has on hand to its lot. An entry's `lots` is a Map by comparable number. */
function addLot(entry, { row, lot, quantity, status, carried }, { findings }) {
  // An says that its item has no lots once their cells are cleared.
  if (carried?.lots && lot === null) entry.lots ??= new Map();
  if (!lot || !quantity || status !== "on_hand") return;
  if (isLent(entry)) return findings.warning(row, "lot", "Tools have no lots, so this one and its date are left out.");
  const key = comparable(lot.lot);
  const above = (entry.lots ??= new Map()).get(key) ?? { ...lot, quantity: 0 };
  const dueOn = earlierDay(above.dueOn, lot.dueOn);
  if (above.dueOn && lot.dueOn && above.dueOn !== lot.dueOn) {
    findings.warning(row, "lot", `Lot ${lot.lot} has two dates, so the earlier is used: ${dueOn}.`);
  }
  entry.lots.set(key, { lot: above.lot, dueOn, quantity: addQuantities(above.quantity, quantity) });
}

/** Both notes, unless they are too long together. */
export function joinNotes(kept = "", notes) {
  if (`\n${kept}\n`.includes(`\n${notes}\n`)) return kept;
  const joined = `${kept}\n${notes}`.trim();
  return v.is(itemFields.notes, joined) ? joined : undefined;
}

/** Typed rows add to each other. Rows of an export repeat their item, so the first that was edited counts. */
function addFields({ stated, rows }, { row, item, exportId, carried, condition, status, serials }, { findings }) {
  const isAsExported = (field, value) => !!carried && digestOf(value) === carried[field];
  function addNotes(notes) {
    const joined = joinNotes(stated.notes, notes);
    if (joined) stated.notes = joined;
    else findings.warning(row, "notes", "These notes do not fit beside the item's others.");
  }
  for (const field in item) {
    const [kept, value] = [stated[field], item[field]];
    if (value === kept) continue;
    if (kept === undefined || isAsExported(field, kept)) stated[field] = value;
    else if (!exportId && field === "notes") addNotes(value);
    else if (!exportId && typeof value === "number") stated[field] = Math.max(kept, value);
    else if (!isAsExported(field, value) && comparable(String(kept ?? "")) !== comparable(String(value ?? ""))) {
      findings.warning(row, field, `Row ${rows[0]} is the same item and says otherwise, so the first is used.`);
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
  if (!record.exportId && isUnderMinimum({ ...entry.stated, ...record.item }))
    throw invalidField("minLevel", UNDER_MINIMUM);
  if (record.serials) entry.serials.push(...record.serials);
  else addQuantity(entry, record, context);
  addLot(entry, record, context);
  addFields(entry, record, context);
  entry.hasNotes ||= record.item.notes !== undefined;
  entry.rows.push(record.row);
}

/** Any of an item's rows may settle its category. What is lent or broken is a tool, since only tools are tracked so. */
function categoryOf({ records, serials, existing }, { category: usualCategory, findings }) {
  if (serials) return "serialized";
  const named = records.find(({ item }) => item.category)?.item.category ?? existing?.category;
  if (named) return named;
  const usual = records.find((record) => record.usualCategory)?.usualCategory ?? usualCategory;
  const away = records.find(({ status }) => status !== "on_hand" && status !== "turned_in");
  if (!away || isLent({ category: usual }) || records.some(({ quantity }) => quantity % 1)) return usual;
  const message = `Some of this item is ${NOT_IN_STOCK[away.status]}, so it is taken for a tool.`;
  findings.warning(away.row, "serialStatus", message);
  return "tool";
}

/** Alike rows are one entry, unless their dates differ. A row with no date joins the first that has one. */
function groupIntoEntries(records) {
  for (const record of records) record.likeness = likenessOf(record.item, record.filled);
  const alike = groupBy(records, ({ sectionId, exportId, likeness }) => `${sectionId}\n${exportId}\n${likeness}`);
  for (const [key, group] of alike) {
    const dated = group.find(({ item }) => item.dueOn);
    for (const record of group) record.key = key + (record.item.dueOn ?? dated?.item.dueOn);
  }
  const owners = new Map(records.filter(({ owner }) => owner).map(({ key, owner }) => [key, owner]));
  const byItem = groupBy(records, (record) => (record.owner ??= owners.get(record.key)) ?? record.key);
  return Array.from(byItem.values(), (group) => {
    const [{ likeness, sectionId, exportId, carried, filled, suspect, owner: existing }] = group;
    const serials = group.some((record) => record.serials) ? [] : undefined;
    const entry = { likeness, sectionId, exportId, carried, filled, suspect, existing, serials, records: group };
    return Object.assign(entry, { stated: {}, owned: 0, away: [], rows: [], changes: [], newSerials: [] });
  });
}

/**
 * Adds the rows of each item together. An entry has the fields that they `stated`, its `category`, the `quantity` on
 * hand if any row gives one, what is `away` on loan, lost or broken, its `serials` or `lots`, and the `existing` item if known.
 */
export function mergeRecords(records, context) {
  return groupIntoEntries(records).filter((entry) => {
    entry.category = categoryOf(entry, context);
    context.findings.accepted(entry.records, (record) => addRecord(entry, record, context));
    entry.records = undefined;
    return entry.rows.length > 0;
  });
}
