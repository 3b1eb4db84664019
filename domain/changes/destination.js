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

/** The id of a new item that only this transfer can make. */
export const idOfSeparateItem = ({ clientId }) => idFrom(clientId, "item");

/** Two offline phones make the same item, so what each does with it afterwards still finds it. */
function matchOrSharedId(state, source, change, stockName) {
  const [match] = sameStockIn(state, source, change.toSectionId);
  if (match) return match.id;
  const id = idFrom(change.toSectionId, stockName, source.unitOfIssue, source.category);
  return state.item(id) ? idOfSeparateItem(change) : id;
}

/** The `toItemId` that a form offers first: the best match, or the id of an item to be made. */
export const offeredDestinationId = (state, source, change) =>
  matchOrSharedId(state, source, change, stockNameOf(source));

/** A transfer that release 0.2.0 queued names no item. The changes behind it expect the id that it worked out. */
export const destinationIdOf = (state, source, change) =>
  change.toItemId ??
  matchOrSharedId(state, source, change, source.niin ?? folded(source.nomenclature, source.partNumber));

/** The earliest `{dueOn, dueFor}` of some rows, or undefined if none has a date. Of equal days, the first stands. */
export function earliestDateOf(...rows) {
  const [first] = sortedByKey(
    rows.filter((row) => row?.dueOn),
    ({ dueOn }) => dueOn,
  );
  return first && { dueOn: first.dueOn, dueFor: first.dueFor ?? null };
}
