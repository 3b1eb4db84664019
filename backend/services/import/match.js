import { readBase } from "#domain/importBase.js";
import { isSerialized } from "#domain/items.js";
import { unitCodeOf } from "#domain/units.js";
import { groupBy } from "./lists.js";
import { bare, identityOf, isSameKind, likenessOf, MOST_COMPARED, wordsOf } from "./identity.js";
import { importedId } from "./ids.js";
import { LEAVE_OUT } from "./questions.js";

/** An id that an entry's content gives. A later round is for when the earlier ones have been used. */
const idOf = ({ sectionId, likeness, exportId }, dueOn, round = 0) =>
  importedId(sectionId, likeness, exportId ?? dueOn ?? "", round);

function fieldsOf({ sectionId, likeness, stated: { niin, partNumber, location, dueOn }, filled: { nomenclature } }) {
  return { sectionId, likeness, niin, partNumber, location, dueOn, nomenclature };
}

const lastListed = (item) => readBase(item.listBase)?.quantity ?? item.quantity;
const inSection = (keyOf) => (fields) => `${fields.sectionId}\n${keyOf(fields)}`;
const isOpen = ({ existing, suspect, gone }) => !existing && !suspect && !gone;

const alikeOf = inSection((fields) => (fields.likeness ??= likenessOf(fields, fields)));
const exactKeyOf = (fields) => `${alikeOf(fields)}\n${fields.dueOn ?? ""}`;
const nameOf = inSection(({ nomenclature }) => bare(nomenclature));
/** These leave out the date, then the bin, and then a number that one side lacks. */
const LOOSER_KEYS = [alikeOf, identityOf, nameOf];
const SHARED_KEYS = [(item) => item.niin, (item) => bare(item.partNumber), (item) => wordsOf(item.nomenclature)];

/** Another bin or date with another quantity may well be more stock, and another unit is never the same. */
function isSure(entry, item) {
  const differs = (field) => entry.stated[field] && item[field] && bare(entry.stated[field]) !== bare(item[field]);
  const hasItsQuantity = [undefined, item.quantity, lastListed(item)].includes(entry.quantity);
  const hasItsUnit = unitCodeOf(entry.stated.unitOfIssue ?? item.unitOfIssue) === unitCodeOf(item.unitOfIssue);
  const isOtherStock = !hasItsQuantity && (differs("location") || differs("dueOn"));
  return hasItsUnit && !isOtherStock && isSerialized(entry) === isSerialized(item) && isSameKind(fieldsOf(entry), item);
}

/** Gives each entry a `suspect`, if one of the items has its number or name, or lies in its place. */
function findSuspects(entries, items, isListKnown) {
  for (const keyOf of SHARED_KEYS) {
    const sharing = groupBy(items.filter(keyOf), inSection(keyOf));
    for (const entry of entries) {
      const others = sharing.get(inSection(keyOf)(fieldsOf(entry)))?.slice(0, MOST_COMPARED);
      entry.suspect ??= others?.find((item) => isSameKind(fieldsOf(entry), item));
    }
  }
  // A corrected name or number leaves a bin and a quantity that only one row and one item have.
  const spotOf = ({ sectionId, location }, quantity) => `${sectionId}\n${bare(location)}\n${quantity}`;
  const itemsAt = groupBy(items, (item) => spotOf(item, lastListed(item)));
  for (const [spot, [entry, rival]] of groupBy(entries, (entry) => spotOf(fieldsOf(entry), entry.quantity))) {
    const [item, other] = itemsAt.get(spot) ?? [];
    if (!item || other || rival) continue;
    const hasItsName = bare(item.nomenclature) === bare(entry.filled.nomenclature);
    if (hasItsName || (isListKnown && item.location)) entry.suspect ??= item;
  }
}

/** Gives each entry its `existing` item, by id or by identity; or else where it has `gone`, or a `suspect`. */
function pair(entries, claimed, { stock, answers }) {
  const openItems = () => [...stock.here.values()].filter((item) => !claimed.has(item));
  const numbered = groupBy(entries, (entry) => entry.stated.niin || entry);
  function pairBy(keyOfItem, keyOfEntry = (entry) => keyOfItem(fieldsOf(entry))) {
    const items = groupBy(entries.some(isOpen) ? openItems() : [], keyOfItem);
    const isJudged = LOOSER_KEYS.includes(keyOfItem);
    // A name alone says too little where any other row has it, or has its stock number.
    const rows = keyOfItem === nameOf ? entries : entries.filter(isOpen);
    for (const [key, rivals] of groupBy(items.size ? rows : [], keyOfEntry)) {
      const found = items.get(key)?.filter(({ sectionId }) => sectionId === rivals[0].sectionId);
      if (!found || (keyOfItem === nameOf && numbered.get(rivals[0].stated.niin)?.length > 1)) continue;
      if (isJudged && !(found.length === 1 && rivals.length === 1 && isSure(rivals[0], found[0]))) continue;
      for (const entry of rivals.filter(isOpen).slice(0, found.length)) {
        claimed.add(Object.assign(entry, { existing: found.pop(), isJudged }).existing);
      }
    }
  }
  const lastRowOf = (item) => item.rowId ?? item.id;
  // Release 0.2.0 kept no bases, and made its ids without the date.
  const undatedId = (entry) => (entry.stated.dueOn ? idOf(entry) : entry.rowId);
  pairBy(lastRowOf, ({ rowId }) => rowId);
  pairBy(exactKeyOf);
  pairBy(lastRowOf, undatedId);
  for (const entry of entries.filter(isOpen)) {
    const exported = stock.away.get(entry.exportId);
    entry.gone = exported?.deletedAt ? exported : (stock.gone.get(entry.rowId) ?? stock.away.get(undatedId(entry)));
  }
  for (const keyOf of LOOSER_KEYS) pairBy(keyOf);
  if (!entries.some(isOpen)) return;
  // Where the file gives an item less than it did, the rest may have moved to another row.
  const shrunk = entries.filter(({ existing, quantity }) => existing && quantity < lastListed(existing));
  const items = [...openItems(), ...(answers?.counts === "count" ? [] : shrunk.map(({ existing }) => existing))];
  if (items.length) findSuspects(entries.filter(isOpen), items, claimed.size > 0);
  for (const entry of entries.filter(isOpen)) entry.gone = stock.gone.get(identityOf(fieldsOf(entry)));
}

/** Applies the person's answer. An entry that had a choice keeps it in `choice`, and may be `isLeftOut`. */
function settle(entry, claimed, { questions, seenVersion }) {
  const { rows, suspect, gone, existing } = entry;
  const mayBeSame = suspect && !claimed.has(suspect) && isSerialized(entry) === isSerialized(suspect);
  const options = existing ? ["same", "new"] : [LEAVE_OUT, "new", ...(mayBeSame ? ["same"] : [])];
  const usual = existing ? "same" : questions.mayAdd(gone ? "gone" : "doubts", rows[0]);
  entry.choice = questions.choice(`match:${rows[0]}`, options, usual);
  entry.isLeftOut = entry.choice.answer === LEAVE_OUT || gone?.version > seenVersion;
  entry.existing = entry.choice.answer === "same" ? (existing ?? suspect) : undefined;
  claimed.add(entry.existing);
}

/** Gives each entry its item's `id`, and the `existing` item if the section has it. */
export function matchEntries(entries, context) {
  const claimed = new Set(entries.map(({ existing }) => existing).filter(Boolean));
  const isUsed = (id) => context.stock.here.has(id) || context.stock.away.has(id);
  for (const entry of entries) entry.rowId = idOf(entry, entry.stated.dueOn);
  pair(entries, claimed, context);
  for (const entry of entries) {
    if (entry.existing ? entry.isJudged : !isOpen(entry)) settle(entry, claimed, context);
    entry.id = entry.existing?.id ?? entry.rowId;
    for (let round = 1; !entry.existing && isUsed(entry.id); round++) entry.id = idOf(entry, entry.stated.dueOn, round);
  }
}
