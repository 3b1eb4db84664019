import { todayOf } from "../utils/days.js";
import { countsToPost, lastCountAt } from "./counts.js";
import { listDue } from "./due.js";
import { countItems } from "./itemCounts.js";
import { listLoans, listOverdueLoans } from "./loans.js";
import { itemsToOrder } from "./reorder.js";
import { waitingRequests } from "./requests.js";
import { listReviews } from "./reviews.js";
import { listToExplain } from "./toExplain.js";

const ofItems = (name, params) => ({
  screen: "Inventory",
  params,
  count: (view, sectionIds) => countItems(view, name, sectionIds),
});
const ofList = (list, screen, params) => ({
  screen,
  params,
  count: (view, sectionIds) => list(view, sectionIds).length,
});

const dueSoon = (view, sectionIds) => listDue(view, sectionIds, "soon", todayOf(view));

/**
 * The figures of the Dashboard and of the table of organizations, in their order there. `name` is the figure's field
 * in `GET /summary`, and its key under `dashboard.figures`. It opens `screen` with `params` and the section.
 * One with a `tone` asks for action.
 */
export const FIGURES = [
  { name: "overdueLoans", icon: "clock", tone: "bad", ...ofList(listOverdueLoans, "SignedOut", { only: "overdue" }) },
  { name: "toExplain", icon: "alert-triangle", tone: "bad", ...ofList(listToExplain, "Incidents") },
  { name: "openReviews", icon: "alert-circle", tone: "bad", ...ofList(listReviews, "Reviews") },
  { name: "countsAsked", icon: "clipboard", tone: "caution", ...ofItems("countsAsked", { only: "countsAsked" }) },
  { name: "outOfStock", icon: "slash", tone: "bad", ...ofItems("outOfStock", { only: "outOfStock" }) },
  { name: "lowStock", icon: "trending-down", tone: "caution", ...ofItems("lowStock", { low: "true" }) },
  { name: "toOrder", icon: "shopping-cart", tone: "caution", ...ofList(itemsToOrder, "Reorder", { list: "toOrder" }) },
  { name: "requests", icon: "inbox", tone: "caution", ...ofList(waitingRequests, "Reorder", { list: "requests" }) },
  { name: "dueSoon", icon: "calendar", tone: "caution", ...ofList(dueSoon, "Due", { due: "soon" }) },
  { name: "countsToPost", icon: "edit-3", tone: "caution", ...ofList(countsToPost, "Counts", { only: "toPost" }) },
  { name: "signedOut", icon: "user-check", ...ofList(listLoans, "SignedOut") },
  { name: "items", icon: "package", ...ofItems("items") },
];

/** The inventory's params that list a category's own items. The Tool filter would add the serialized ones. */
export const paramsOfCategory = (category) => ({ category, ...(category === "tool" && { only: "withoutSerials" }) });

/** Every figure of some sections, or of all, by name. */
export const figuresOf = (view, sectionIds) =>
  Object.fromEntries(FIGURES.map(({ name, count }) => [name, count(view, sectionIds)]));

/** How many open reviews the member may not read, by the server's last `summary`. */
export function unreadableReviews(summary, sectionIds) {
  const parts = sectionIds ? summary?.sections.filter(({ id }) => sectionIds.includes(id)) : summary && [summary];
  return (parts ?? []).reduce((sum, part) => sum + part.unreadableReviews, 0);
}

/** What `GET /summary` would say, with the queue counted in. `last` is what it last said, if anything. */
export function summaryOf(view, last) {
  function figuresIn(sectionIds) {
    const figures = figuresOf(view, sectionIds);
    const openReviews = figures.openReviews + unreadableReviews(last, sectionIds);
    return { ...figures, openReviews, lastCountAt: lastCountAt(view, sectionIds) };
  }
  return { ...figuresIn(), sections: view.sections().map(({ id, name }) => ({ id, name, ...figuresIn([id]) })) };
}
