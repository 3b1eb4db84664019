import { binKeyOf, sortedByKey, sortKey } from "@benchstock/domain/order.js";
import { t } from "../../../i18n";
import { formatDateTime, formatDay } from "../../../utils/dates";
import { joinFacts } from "../../../utils/quantities";
import { pagesHtml } from "./pages";
import { stockTable } from "./tables";

/** The inventory at the end of a `day` as a printable page, from the `rows` that the server gave. */
export function pastInventoryHtml({ view, section, membership, day, rows }) {
  const items = sortedByKey(rows, (row) => `${binKeyOf(row)}\n${sortKey(row.nomenclature)}`);
  const unsent = view.pending.length;
  return pagesHtml({
    title: t("inspection.past.pageTitle", { day: formatDay(day) }),
    facts: [
      t("inspection.page.unit", { ...membership, section: section.name }),
      joinFacts(t("inspection.past.asOf"), t("inspection.past.printed", { time: formatDateTime(view.now()) })),
      ...(unsent ? [t("inspection.past.unsent", { unsent })] : []),
    ],
    seal: view.seal,
    tables: [
      {
        ...stockTable(items, ({ nomenclature }) => nomenclature, { hasBlank: false }),
        caption: t("inspection.past.lines", { count: items.length }),
      },
    ],
  });
}
