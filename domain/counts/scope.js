import { isInBins } from "../bins.js";
import { isLent } from "../items.js";
import { binKeyOf, sortedByKey } from "../order.js";

export const SCOPES = ["all", "category", "bins", "oldest", "shift"];

export const isShiftCheck = ({ scope }) => scope === "shift";
export const isFullCount = ({ scope }) => scope === "all";

function inBins(range) {
  const answers = new Map([["", false]]);
  return ({ location }) => answers.get(location) ?? answers.set(location, isInBins(location, range)).get(location);
}

function among(ids) {
  const chosen = new Set(ids);
  return ({ id }) => chosen.has(id);
}

const TESTS = {
  all: () => () => true,
  category: (count) => (item) => item.category === count.category,
  bins: inBins,
  oldest: ({ itemIds }) => among(itemIds),
  shift: () => isLent,
};

/** Those of a section's items that a count asks for. */
export function itemsInScope(count, items) {
  const isAsked = TESTS[count.scope](count);
  return items.filter((item) => !item.deletedAt && isAsked(item));
}

/** The tenth counted longest ago. Those never counted come first, a shelf at a time. */
export function oldestTenth(items) {
  const live = items.filter(({ deletedAt }) => !deletedAt);
  const inOrder = sortedByKey(live, (item) => `${item.countedAt ?? ""}\n${binKeyOf(item)}\n${item.id}`);
  return inOrder.slice(0, Math.ceil(live.length / 10)).map(({ id }) => id);
}
