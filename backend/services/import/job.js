import fs from "node:fs/promises";
import { clockIn } from "./clock.js";
import { fillIn } from "./fillIn.js";
import { createFindings } from "./findings.js";
import { matchEntries } from "./match.js";
import { mergeRecords } from "./merge.js";
import { warnOfHiddenDifferences } from "./mergedRows.js";
import { withOwners } from "./owners.js";
import { planEntries } from "./plan.js";
import { previewOf, reportUnwrittenRows, tally } from "./preview.js";
import { problemRowsCsv, rowsToCorrect } from "./problemRows.js";
import { createQuestions } from "./questions.js";
import { readSheet } from "./reading/sheet.js";
import { placeRecords, settleOtherSections } from "./sections.js";
import { stepsOf } from "./steps.js";
import { loadStock } from "./stock.js";
import { writeEntries } from "./write.js";

const USUAL_PREVIEW_LENGTH = 20;

/** Reads the file into an entry for each of its items. The rows themselves are let go when this returns. */
async function readEntries(context) {
  const { ask, path, findings, seenVersion, whole } = context;
  const { layout, table, usualUnit, records } = await readSheet(await fs.readFile(path), context);
  const placed = placeRecords(await fillIn(records, usualUnit, context), context);
  context.stock = await loadStock(ask, placed, seenVersion);
  const wanted = withOwners(settleOtherSections(placed, context), context);
  const entries = mergeRecords(wanted, { ...context, hasQuantities: "quantity" in table.indexes });
  warnOfHiddenDifferences(entries, table, layout.columns, findings);
  const toCorrect = rowsToCorrect(table, findings.faults());
  for (const entry of entries) entry.hasFaultyRow = entry.rows.some((row) => toCorrect.has(row));
  const problemRows = whole && toCorrect.size ? problemRowsCsv(table, toCorrect) : undefined;
  return { entries, sheet: { rowsRead: table.rows.length, ...layout, problemRows } };
}

/** Previews or commits an import. `ask(call, input)` makes one of the calls of `callsFor`. */
export async function runImport(ask) {
  const request = await ask("request");
  const findings = createFindings();
  const questions = createQuestions(request.answers, findings);
  const context = { ...request, ask, findings, questions, clock: clockIn(request.tz) };
  const { entries, sheet } = await readEntries(context);
  matchEntries(entries, context);
  await planEntries(entries, context);
  reportUnwrittenRows(entries, context);
  const done = request.commit ? await writeEntries(entries, context) : entries.flatMap(stepsOf);
  return {
    ...sheet,
    ...tally(done),
    version: request.version,
    questions: questions.shown(),
    ...previewOf(entries, request.whole && !request.commit ? Infinity : USUAL_PREVIEW_LENGTH, request.sections),
    ...findings.report(sheet.columns),
  };
}
