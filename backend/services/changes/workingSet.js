import { idOfNewRow } from "#domain/changes/item.js";
import { comparable } from "#domain/text.js";
import { saveItems, serialsNumbered } from "../../database/inventory.js";
import { items, outcomes, photos, reviews, sections, serials, transactions } from "../../database/tables.js";

const TABLE_OF_ROW = { serial: serials, photo: photos, review: reviews };

async function loadBy(trx, orgId, table, column, wanted) {
  const values = new Set(wanted.filter(Boolean));
  const rows = values.size ? await table.whereIn(trx, orgId, column, values) : [];
  return new Map(rows.map((row) => [row[column], row]));
}

/** Adds the serials that already hold a number which one of the changes asks for. */
async function loadRivalSerials(trx, orgId, changes, loaded) {
  const itemIdOfNewSerial = new Map();
  const numbersByItem = new Map();
  for (const change of changes) {
    if (!change.serialNumber) continue;
    const itemId = change.itemId ?? loaded.get(change.serialId)?.itemId ?? itemIdOfNewSerial.get(change.serialId);
    if (change.kind === "serial.create") itemIdOfNewSerial.set(idOfNewRow(change), itemId);
    if (itemId) numbersByItem.set(itemId, [...(numbersByItem.get(itemId) ?? []), change.serialNumber]);
  }
  for (const [itemId, numbers] of numbersByItem) {
    for (const serial of await serialsNumbered(trx, orgId, itemId, numbers)) loaded.set(serial.id, serial);
  }
}

async function loadRows(trx, orgId, submissions) {
  const changes = submissions.map(({ change }) => change);
  const resent = submissions.filter((submission) => submission.resent).map(({ change }) => change);
  const named = (field, among = changes) => among.map((change) => change[field]);
  const newIds = (kind) => changes.filter((change) => change.kind === kind).map(idOfNewRow);
  const load = (table, ...ids) => loadBy(trx, orgId, table, "id", ids.flat());

  const settledIds = [...named("replaces", resent), ...named("reviewId", resent)];
  const outcome = await loadBy(trx, orgId, outcomes, "clientId", [...named("clientId"), ...settledIds]);
  const review = await load(reviews, named("replaces"), named("reviewId"), named("undoes"), named("clientId", resent));
  const photo = await load(photos, named("photoId"));
  const serial = await load(serials, named("serialId"), newIds("serial.create"));
  await loadRivalSerials(trx, orgId, changes, serial);
  const parents = named("itemId", [...serial.values(), ...photo.values()]);
  const item = await load(items, named("itemId"), newIds("item.create"), parents);
  const section = await load(sections, named("sectionId"), named("sectionId", [...item.values()]));
  return { outcome, review, photo, serial, item, section };
}

/** Reads every row that some changes could touch, lets them be decided in memory, and writes the results in sets. */
export async function loadWorkingSet(trx, orgId, submissions) {
  const stored = await loadRows(trx, orgId, submissions);
  const changed = { item: new Map(), serial: new Map(), photo: new Map(), review: new Map(), outcome: new Map() };
  const posted = [];
  const lookUp = (name) => (id) => changed[name].get(id) ?? stored[name].get(id);
  const serial = lookUp("serial");

  const numberKey = (itemId, serialNumber) => itemId + comparable(serialNumber);
  const serialIdsByNumber = new Map();
  const noteNumber = (row) => serialIdsByNumber.set(numberKey(row.itemId, row.serialNumber), row.id);
  stored.serial.forEach(noteNumber);

  return {
    section: (id) => stored.section.get(id),
    item: lookUp("item"),
    photo: lookUp("photo"),
    review: lookUp("review"),
    outcome: lookUp("outcome"),
    serial,
    serialNumbered(itemId, serialNumber) {
      const holder = serial(serialIdsByNumber.get(numberKey(itemId, serialNumber)));
      return holder && comparable(holder.serialNumber) === comparable(serialNumber) ? holder : undefined;
    },

    /** Takes the new rows of an effect. */
    apply(effect, version) {
      for (const name in effect) {
        const row = effect[name];
        row.orgId = orgId;
        row.version = version;
        if (name === "transaction") posted.push(row);
        else changed[name].set(row.id, row);
      }
      if (effect.serial) noteNumber(effect.serial);
    },
    record: (outcome) => changed.outcome.set(outcome.clientId, outcome),

    async flush() {
      for (const [name, table] of Object.entries(TABLE_OF_ROW)) {
        if (changed[name].size) await table.save(trx, [...changed[name].values()]);
      }
      await transactions.insert(trx, posted);
      await outcomes.insert(trx, [...changed.outcome.values()]);
      await saveItems(trx, orgId, stored.item, changed.item.values());
    },
  };
}
