import { t } from "../../../i18n";
import { formatDateTime } from "../../../utils/dates";
import { joinFacts } from "../../../utils/quantities";
import { openChangesOf } from "./openChanges";
import { pagesHtml } from "./pages";
import { TABLES } from "./tables";

export const SHEET_NAMES = Object.keys(TABLES);

/** A sheet of a section as a printable page, from what this device shows. */
export function sheetHtml(name, { view, section, membership, syncedAt, now }) {
  const open = openChangesOf(view, section);
  const table = TABLES[name](view, section, open.marked);
  const title = t(`inspection.sheets.${name}.title`);
  return pagesHtml({
    title,
    facts: [
      t("inspection.page.unit", { ...membership, section: section.name }),
      joinFacts(
        t("inspection.page.printed", { time: formatDateTime(now) }),
        syncedAt ? t("inspection.page.synced", { time: formatDateTime(syncedAt) }) : t("inspection.page.neverSynced"),
      ),
      open.summary,
    ],
    seal: view.seal,
    tables: [
      { ...table, caption: t(`inspection.sheets.${name}.lines`, { count: table.count ?? table.rows.length }) },
      ...(open.table.rows.length ? [open.table] : []),
    ],
  });
}
