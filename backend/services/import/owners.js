import { groupBy } from "./groupBy.js";
import { codeKeyOf, differencesBetween, isSameKind, traitsOf } from "./likeness.js";

const traitsOfRecord = ({ item, filled }) => traitsOf(item, filled.nomenclature);

/** A serial is one thing, so its row is about the item that has it, whatever bin the row gives. */
function findBySerial(records, stock) {
  const stored = [...stock.byId.values()].flatMap(({ serials = [] }) => serials);
  const byNumber = groupBy(stored, ({ serialNumber }) => codeKeyOf(serialNumber));
  for (const record of stored.length ? records : []) {
    const holders = (record.serials ?? [])
      .flatMap(({ serialNumber }) => byNumber.get(codeKeyOf(serialNumber)) ?? [])
      .map(({ itemId }) => stock.byId.get(itemId))
      .filter(({ sectionId }) => sectionId === record.sectionId);
    record.owner = holders.find(({ id }) => id === record.exportId);
    if (record.owner || !holders.length) continue;
    const traits = traitsOfRecord(record);
    const ofKind = new Set(holders.filter((item) => isSameKind(traits, item.traits)));
    if (ofKind.size === 1) record.owner = [...ofKind][0];
  }
}

const isUnchanged = ({ item }, stocked) =>
  ["niin", "partNumber", "nomenclature", "location"].every((field) => (item[field] || "") === (stocked[field] || ""));

/** Of the rows with an item's ID, the closest is that item. Another was copied, ID and all, to make a new one. */
function findByExportId(records, stocked) {
  if (records.length === 1 && isUnchanged(records[0], stocked)) return void (records[0].owner ??= stocked);
  const compared = records.map((record) => {
    const traits = traitsOfRecord(record);
    const isAnother = traits.name !== stocked.traits.name && !isSameKind(traits, stocked.traits);
    return { record, isAnother, distance: differencesBetween(traits, stocked.traits) };
  });
  const isLoanOrLoss = ({ status, serials }) => status !== "on_hand" && !serials;
  for (const { record, isAnother } of compared) if (isLoanOrLoss(record) && !isAnother) record.owner = stocked;
  if (records.some(({ owner, serials }) => owner === stocked && serials)) return;
  const [closest] = compared.filter(({ record }) => !record.owner).sort((a, b) => a.distance - b.distance);
  const isRenumberedToo = closest?.isAnother && !!(stocked.niin || stocked.partNumber);
  if (isRenumberedToo) closest.record.suspect = stocked;
  else if (closest) closest.record.owner = stocked;
}

/** Gives a record its `owner` where a serial number or a Benchstock ID says which item it is about. */
export function findOwners(records, stock) {
  findBySerial(records, stock);
  const isExportedHere = ({ exportId, sectionId }) => stock.byId.get(exportId)?.sectionId === sectionId;
  for (const [id, group] of groupBy(records.filter(isExportedHere), ({ exportId }) => exportId)) {
    findByExportId(group, stock.byId.get(id));
  }
}
