/** Which item a transfer's stock joins in the other section, and which due date it then has. */
import { idFrom } from "../ids.js";
import { sortedByKey } from "../order.js";
import { comparable } from "../text.js";

const folded = (...texts) => texts.map((text) => comparable(text ?? "")).join("\n");
const namesOf = ({ nomenclature, partNumber, shopName }) => folded(nomenclature, partNumber, shopName);

/** A stock number says what a thing is. Without one, only its names do, so every one of them must agree. */
const stockNameOf = (item) => item.niin ?? namesOf(item);

/** The items of a section that are the same stock as `source`. One that also has its names comes first. */
export function sameStockIn(state, source, sectionId) {
  const alike = state
    .itemsStockedAs({ ...source, sectionId })
    .filter((item) => !item.deletedAt && stockNameOf(item) === stockNameOf(source));
  return sortedByKey(alike, (item) => `${Number(namesOf(item) !== namesOf(source))}${item.id}`);
}

/** The other items of its own section that are the same stock. A transfer can join them. */
export const twinsOf = (state, item) => sameStockIn(state, item, item.sectionId).filter(({ id }) => id !== item.id);

/** The id of a new item that only this transfer can make. */
export const idOfSeparateItem = ({ clientId }) => clientId;

const firstSharedId = (source, sectionId, nameOf) =>
  idFrom(sectionId, nameOf(source), source.unitOfIssue, source.category);

/** Two offline phones make the same item, so what each does with it afterwards still finds it. */
export function unusedSharedId(state, source, sectionId) {
  let id = firstSharedId(source, sectionId, stockNameOf);
  while (state.item(id)) id = idFrom(id);
  return id;
}

/** The `toItemId` that a form offers first: the best match, or the id of an item to be made. */
export const offeredDestinationId = (state, source, { toSectionId }) =>
  sameStockIn(state, source, toSectionId)[0]?.id ?? unusedSharedId(state, source, toSectionId);

const stockNameIn020 = (item) => item.niin ?? folded(item.nomenclature, item.partNumber);

/** A transfer that release 0.2.0 queued names no item. The changes behind it expect the id that it worked out. */
export function destinationIdOf(state, source, { toItemId, toSectionId, clientId }) {
  const known = toItemId ?? sameStockIn(state, source, toSectionId)[0]?.id;
  if (known) return known;
  const id = firstSharedId(source, toSectionId, stockNameIn020);
  return state.item(id) ? idFrom(clientId, "item") : id;
}

/** Whether an item that has not been edited shows by its id that a transfer made it. */
export const hasIdOfTransfer = (item) =>
  [stockNameOf, stockNameIn020].some((nameOf) => item.id === firstSharedId(item, item.sectionId, nameOf));

/** The earliest `{dueOn, dueFor}` of some rows, or undefined if none has a date. Of equal days, the first stands. */
export function earliestDateOf(...rows) {
  const [first] = sortedByKey(
    rows.filter((row) => row?.dueOn),
    ({ dueOn }) => dueOn,
  );
  return first && { dueOn: first.dueOn, dueFor: first.dueFor ?? null };
}
