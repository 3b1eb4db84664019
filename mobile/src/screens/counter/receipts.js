import { numberOfItem } from "@benchstock/domain/stockNumber.js";
import { t } from "../../i18n";
import { loansOfPerson } from "../../queries/loans";
import { formatDateTime } from "../../utils/dates";
import { formatDueTime } from "../../utils/dueBack";
import { describeHandover, describeRefusedLine, unsignedLines } from "../../utils/handovers";
import { remarkOnLine } from "../../utils/ledgerLines";
import { amountOf } from "../../utils/loans";
import { lotsOfLine } from "../../utils/lots";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";
import { pagesHtml } from "../inspection/sheets/pages";

const text = (key, values) => t(`counter.receipt.${key}`, values);

const columnsOf = (widths) =>
  Object.entries(widths).map(([name, width]) => ({ heading: text(`columns.${name}`), width }));

export const pageFacts = ({ view, membership, syncedAt }) => [
  joinFacts(membership.orgName, membership.unitCode),
  joinFacts(
    t("inspection.page.printed", { time: formatDateTime(view.now()) }),
    syncedAt && t("inspection.page.synced", { time: formatDateTime(syncedAt) }),
  ),
];

const tableOf = (widths, rows) => ({
  caption: text("lines", { count: rows.length }),
  columns: columnsOf(widths),
  rows,
});

const nameOf = (row, item) => joinFacts(row.nomenclature, item && numberOfItem(item), row.pending && text("unsent"));

/** Everything that a person holds, in every section, with a line to sign on. */
export function holdingsReceipt(person, device) {
  const rows = loansOfPerson(device.view, person.id).map((loan) => [
    nameOf({ ...loan.item, pending: loan.pending }, loan.item),
    amountOf(loan),
    loan.jobRef,
    formatDateTime(loan.since),
    loan.dueAt ? formatDueTime(loan.dueAt) : "",
  ]);
  return pagesHtml({
    title: text("holdings"),
    facts: [text("heldBy", person), ...pageFacts(device)],
    tables: [tableOf({ item: null, amount: 15, job: 13, since: 13, due: 13 }, rows)],
  });
}

function refusedTable(view, refused) {
  const rows = refused.map((line) => {
    const { name, state, message } = describeRefusedLine(view, line);
    return [name, state, message];
  });
  return {
    caption: text("refused", { count: rows.length }),
    columns: columnsOf({ item: null, state: 14, reason: 36 }),
    rows,
  };
}

/** One handover, with its signature if it has one. */
export function handoverReceipt({ lines, refused, signature }, device) {
  const { title, subtitle } = describeHandover(lines);
  const unsigned = signature ? unsignedLines(lines, signature) : [];
  const rows = lines.map((line) => [
    joinFacts(
      nameOf(line, device.view.item(line.itemId)),
      lotsOfLine(line),
      unsigned.includes(line) && text("unsigned"),
    ),
    line.serialNumber ? t("inventory.serialNumbered", line) : formatWithPieces(line.quantity, line),
    joinFacts(
      t(`inventory.types.${line.type}`),
      line.type === "issue" && line.fitted && t("parts.fate.fitted"),
      remarkOnLine(line),
    ),
    line.toFrom,
    joinFacts(line.jobRef, line.equipment, line.unserviceable && t("parts.unserviceable"), line.note),
  ]);
  return pagesHtml({
    title: text("handover"),
    facts: [joinFacts(title, subtitle), ...pageFacts(device)],
    tables: [
      tableOf({ item: null, amount: 15, type: 9, person: 16, job: 16 }, rows),
      ...(refused.length ? [refusedTable(device.view, refused)] : []),
    ],
    signed: signature && { ...signature, date: formatDateTime(signature.signedAt) },
  });
}
