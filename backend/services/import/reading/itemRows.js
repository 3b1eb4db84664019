import { niinOf } from "#domain/stockNumber.js";
import { filledCells } from "./header.js";

const TOTAL = /^((grand|sub)[ -]?)?totals?\b|\b(sub-?)?totals?:?$/i;
const BARE_TOTAL = /^((grand|sub)[ -]?)?totals?:?$/i;
const FOOTER =
  /^\W*(page \d|end of|as of|(prepared|printed|generated|exported|counted|approved|inventoried) (by|on|at)\b|(signature|signed|source|date|notes?) ?:|(cui|fouo|unclassified|signature)\W*$)/i;

/** The rows under a header, as `{row, cells, values, written}`, without totals, footers and repeats of the header. */
export function itemRowsOf(rows, header, indexes) {
  const columns = Object.entries(indexes);
  const below = rows.slice(header.at + 1).map((row) => ({
    ...row,
    written: Object.fromEntries(columns.map(([field, index]) => [field, row.cells[index] ?? ""])),
  }));
  const isIdentified = ({ niin = "", serialNumber, exportId }) =>
    !!(niinOf(niin) || /^\d{7,8}$/.test(niin) || serialNumber || exportId);
  const isItemLike = ({ written }) =>
    isIdentified(written) || !!written.unitOfIssue || (!!written.nomenclature && /^\d/.test(written.quantity));
  const repeatsHeader = ({ written }) => columns.every(([field, index]) => written[field] === header.cells[index]);

  function isTotalOrFooter(row) {
    const labels = filledCells(row.cells).slice(0, 2);
    if (isIdentified(row.written)) return false;
    if (row.written.unitOfIssue) return BARE_TOTAL.test(labels[0]) || (!row.written.quantity && FOOTER.test(labels[0]));
    return labels.some((label) => TOTAL.test(label)) || FOOTER.test(labels[0]);
  }

  const kept = below.filter((row) => !repeatsHeader(row) && !isTotalOrFooter(row));
  // Text directly under the last item may be a faulty item, so it is kept. After an empty row it is a footer.
  let end = kept.findLastIndex(isItemLike) + 1;
  while (end < kept.length && (end === 0 || kept[end].row === kept[end - 1].row + 1)) end++;
  return kept.filter(({ cells }, at) => at < end || filledCells(cells).length > 1);
}
