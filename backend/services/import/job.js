import fs from "node:fs/promises";
import { findDifferences } from "./differences.js";
import { fillIn } from "./fillIn.js";
import { createFindings } from "./findings.js";
import { matchEntries } from "./match.js";
import { mergeRecords } from "./merge.js";
import { warnOfHiddenDifferences } from "./mergedRows.js";
import { findOwners } from "./owners.js";
import { createTally, previewOf, reportKnownRows } from "./preview.js";
import { problemRowsCsv } from "./problemRows.js";
import { createQuestions } from "./questions.js";
import { readSheet } from "./reading/sheet.js";
import { placeRecords, settleOtherSections } from "./sections.js";
import { stepsOf } from "./steps.js";
import { loadSerials, loadStock } from "./stock.js";
import { writeEntries } from "./write.js";

/** Reads the file into an entry for each of its items. The rows themselves are let go when this returns. */
async function readEntries(request, ask, context) {
  const { layout, table, usualUnit, records } = await readSheet(await fs.readFile(request.path), request, context);
  const placed = placeRecords(await fillIn(ask, records, usualUnit, context), request, context);
  const stock = await loadStock(ask, new Set(placed.map(({ sectionId }) => sectionId)));
  const wanted = settleOtherSections(placed, stock, request, context);
  if (wanted.some(({ serials }) => serials)) await loadSerials(ask, stock);
  findOwners(wanted, stock);
  const entries = mergeRecords(wanted, { ...context, hasQuantities: "quantity" in table.indexes });
  warnOfHiddenDifferences(entries, table, layout.columns, context.findings);
  const problemRows = request.whole ? problemRowsCsv(table, context.findings.faults()) : undefined;
  return { entries, stock, sheet: { rowsRead: table.rows.length, ...layout, problemRows } };
}

const USUAL_PREVIEW_LENGTH = 20;

/** Previews or commits an import. `ask(call, input)` makes one of the calls of `callsFor`. */
export async function runImport(ask) {
  const request = await ask("request");
  const findings = createFindings();
  const questions = createQuestions(request.answers);
  const context = { findings, questions, usualCategory: request.category, seenVersion: request.seenVersion };
  const { entries, stock, sheet } = await readEntries(request, ask, context);
  matchEntries(entries, stock, questions);
  await findDifferences(ask, entries, context);
  reportKnownRows(entries, findings);
  const tally = createTally();
  if (request.commit) await writeEntries(ask, entries, { findings, onDone: tally.add });
  else entries.flatMap(stepsOf).forEach(tally.add);
  return {
    ...sheet,
    ...tally.totals(),
    version: request.version,
    questions: questions.close(findings),
    ...previewOf(entries, request.whole && !request.commit ? Infinity : USUAL_PREVIEW_LENGTH),
    ...findings.report(sheet.columns),
  };
}
