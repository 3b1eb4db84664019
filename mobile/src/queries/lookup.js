import { isLabelData, readBarcode, readCaption, withoutScannerMarks } from "@benchstock/domain/barcodes.js";
import { personWithId } from "@benchstock/domain/changes/people.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { isLabelOf, lotOnLabel, readLabelCode } from "@benchstock/domain/labelCodes.js";
import { bareCode, foldForSearch } from "@benchstock/domain/search.js";
import { comparable } from "@benchstock/domain/text.js";
import { itemsInBin } from "./bins.js";
import { findItems } from "./items.js";
import { lotsKnown } from "./lots.js";

const NOTHING = { reading: {}, serials: [], items: [], near: false, catalogText: "", target: null };
const bareOf = (written) => bareCode(foldForSearch(written));

const isLive = (item) => !!item && !item.deletedAt;

/** The items that match a filter's `query` or, when none does, those that nearly do. */
export function searchItems(view, filter) {
  const exact = findItems(view, filter);
  const near = exact.length ? [] : view.findItems({ ...filter, near: true });
  return near.length ? { items: near, near: true } : { items: exact, near: false };
}

/** The rows whose `field` is the first of these numbers that any has. RT1003 is RT-1003, unless there is an RT1003. */
function numbered(rows, field, numbers) {
  for (const number of new Set(numbers)) {
    const [bare, written] = [bareOf(number), comparable(number)];
    const alike = rows.filter((row) => row[field] && bareOf(row[field]) === bare);
    const same = alike.filter((row) => comparable(row[field]) === written);
    if (alike.length) return same.length ? same : alike;
  }
  return [];
}

const targetOfSerial = ({ itemId, id }) => ({ itemId, serialId: id });
const targetOfItem = ({ id }) => ({ itemId: id });
const onlyOne = (targets) => (targets.length === 1 ? targets[0] : null);

const FOUND_BY_LABEL = {
  item: (view, id) => isLive(view.item(id)) && { items: [view.item(id)], target: { itemId: id } },
  lot(view, id, label) {
    const found = FOUND_BY_LABEL.item(view, id);
    const lot = found && lotOnLabel(lotsKnown(view, id), label);
    return lot ? { ...found, target: { itemId: id, lotId: lot.id } } : found;
  },
  serial(view, id) {
    const serial = view.serial(id);
    return serial && isLive(view.item(serial.itemId)) && { serials: [serial], target: targetOfSerial(serial) };
  },
  bin(view, id) {
    const items = itemsInBin(view, id);
    const [{ sectionId, location } = {}] = items;
    return location && { items, bin: { sectionId, location }, target: onlyOne(items.map(targetOfItem)) };
  },
  person(view, id) {
    const person = personWithId(view.state, id);
    return person && { person };
  },
};

function lookUpLabel(view, label) {
  const isOurs = isLabelOf(view.actor.orgId, label);
  return {
    ...NOTHING,
    label: { kind: label.kind, isOurs },
    ...(isOurs && FOUND_BY_LABEL[label.kind](view, label.id, label)),
  };
}

/** The search has already narrowed the serials down to those of the items that it found. */
const serialsAmong = (view, items, numbers) =>
  numbered(
    items.flatMap((item) => (isSerialized(item) ? view.state.serialsOf(item.id) : [])),
    "serialNumber",
    numbers,
  );

function lookUpEnvelope(view, { niin, serial }) {
  const stocked = niin ? view.findItems({ niin }) : [];
  if (!serial) return { items: stocked, named: stocked };
  const candidates = view.findItems({ query: serial }).filter((item) => !niin || !item.niin || item.niin === niin);
  // A label's serial settles which item is meant, and one that is not recorded must not lead to another.
  return { items: stocked, serials: serialsAmong(view, candidates, [serial]), named: [] };
}

function lookUpText(view, typed, reading) {
  const { items, near } = searchItems(view, { query: typed });
  const { number, of } = readCaption(typed);
  const numbers = [withoutScannerMarks(typed), number];
  // Nine typed digits may be a serial number as well as a NIIN.
  const serials = serialsAmong(view, items, !of || of === "serial" ? numbers : numbers.slice(0, 1));
  const byPartNumber = numbered(items, "partNumber", reading.serial ? numbers.slice(0, 1) : numbers);
  const named = new Set([...items.filter(({ niin }) => reading.niin && niin === reading.niin), ...byPartNumber]);
  return { items, near, serials, named: [...named] };
}

/**
 * What scanned or typed text finds in an organization: its `reading`, the `serials` and `items` that match (`near` if
 * only nearly), the text to ask the catalog for, and the one `target` that it names exactly, if there is one, as
 * `{itemId, serialId?, lotId?}`. One of our own labels also gives `label: {kind, isOurs}`, and its `person` or `bin`.
 */
export function lookUp(view, typed) {
  const label = readLabelCode(withoutScannerMarks(typed));
  if (label) return lookUpLabel(view, label);
  if (!typed.trim()) return NOTHING;
  const reading = readBarcode(typed) ?? {};
  const isEnvelope = isLabelData(typed);
  const {
    items,
    named,
    serials = [],
    near = false,
  } = isEnvelope ? lookUpEnvelope(view, reading) : lookUpText(view, typed, reading);
  const withoutSerialsItems = (list) => list.filter(({ id }) => !serials.some(({ itemId }) => itemId === id));
  return {
    reading,
    serials,
    near,
    items: withoutSerialsItems(items),
    catalogText: reading.niin ?? (isEnvelope ? "" : typed.trim()),
    target: onlyOne([...serials.map(targetOfSerial), ...withoutSerialsItems(named).map(targetOfItem)]),
  };
}
