import { differs } from "@benchstock/domain/counts/lines.js";
import { isFullCount, isShiftCheck } from "@benchstock/domain/counts/scope.js";
import { formatNiin } from "@benchstock/domain/stockNumber.js";
import { t } from "../../i18n";
import { describeDifference, nameInCount, nameOfCount } from "../../utils/counts";
import { formatDateTime } from "../../utils/dates";
import { formatDelta, joinFacts } from "../../utils/quantities";
import { columnsOf } from "../inspection/sheets/columns";
import { pagesHtml } from "../inspection/sheets/pages";

/** Who counted and when, as `[label, value]`. */
export function factsOfCount(count) {
  const when = (time, ...more) => time && joinFacts(formatDateTime(time), ...more);
  const facts = {
    countedBy: count.counterNames.join(", "),
    witness: count.witness,
    started: when(count.startedAt, count.startedByName),
    finished: when(count.finishedAt, count.finishedByName),
    posted: when(count.postedAt, count.postedByName, count.note),
    expected: count.isBlind && t("counts.wasHidden"),
    loans: isShiftCheck(count) && count.loansAccounted && t("counts.accountedFor"),
  };
  return Object.entries(facts).flatMap(([name, value]) => (value ? [[t(`counts.facts.${name}`), value]] : []));
}

const LOAN_COLUMNS = { holder: 20, item: null, serialOrQuantity: 15, job: 13 };

const table = (caption, widths, rows) => ({ caption, rows, columns: columnsOf(widths, "counts") });

const nameOf = (line) => joinFacts(nameInCount(line), line.niin && formatNiin(line.niin));

function withSerials(line) {
  const seen = line.serials?.flatMap(({ seen, serialNumber }) => (seen ? [serialNumber] : [])).join(", ");
  return joinFacts(nameOf(line), seen && t("inventory.serialNumbered", { serialNumber: seen }));
}

/** A finished count as a printable page. `lines` are in their order. */
export function countHtml(count, lines, membership, seal) {
  const [counted, uncounted] = [true, false].map((is) => lines.filter((line) => (line.counted !== null) === is));
  const differing = counted.filter(differs);
  const held = lines.flatMap((line) => (line.loans ?? []).map((loan) => ({ ...loan, name: nameOf(line) })));
  const [loans, atShops] = [false, true].map((is) =>
    held
      .filter(({ isShop }) => !!isShop === is)
      .map(({ holder, name, serialNumber, quantity, jobRef }) => [holder, name, serialNumber ?? quantity, jobRef]),
  );
  const shortages = lines.flatMap((line) =>
    (line.shortages ?? []).map((short) => [nameOf(line), short.serialNumber, nameOf(short), short.quantity]),
  );
  const differences = table(
    t("counts.differences", { count: differing.length }),
    { bin: 9, item: null, found: 24, result: 20 },
    differing.map((line) => [
      line.location,
      nameOf(line),
      describeDifference(line),
      t(`counts.results.${line.result ?? "waiting"}`),
    ]),
  );
  const others = [
    table(
      t("counts.itemsCounted", { count: counted.length }),
      { bin: 9, item: null, unit: 4, expected: 8, counted: 7, difference: 6, by: 18 },
      counted.map((line) => [
        ...[line.location, withSerials(line), line.unitOfIssue, line.expected, line.counted],
        ...[
          line.difference ? formatDelta(line.difference) : "",
          joinFacts(line.userName, line.isAddition && t("counts.addition")),
        ],
      ]),
    ),
    table(
      t("counts.uncounted", { count: uncounted.length }),
      { bin: 9, item: null, unit: 4, expected: 8 },
      uncounted.map((line) => [line.location, nameOf(line), line.unitOfIssue, line.expected]),
    ),
    table(t("counts.loans", { count: loans.length }), LOAN_COLUMNS, loans),
    table(t("parts.shops.title"), LOAN_COLUMNS, atShops),
    table(
      t("counts.shortages", { count: shortages.length }),
      { kit: 30, serial: 14, component: null, short: 5 },
      shortages,
    ),
  ];
  return pagesHtml({
    title: nameOfCount(count),
    facts: [
      t("inspection.page.unit", { ...membership, section: count.sectionName }),
      ...factsOfCount(count).map((fact) => fact.join(": ")),
      ...(count.pending ? [t("counts.notSent")] : []),
    ],
    seal,
    signers: isFullCount(count) ? [t("counts.outgoing"), t("counts.incoming")] : undefined,
    tables: [differences, ...others.filter(({ rows }) => rows.length)],
  });
}
