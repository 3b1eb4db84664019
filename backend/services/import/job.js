import fs from "node:fs/promises";
import { fromThousandths, toThousandths } from "#domain/quantity.js";
import { createFindings } from "./findings.js";
import { withoutExisting } from "./match.js";
import { mergeRecords } from "./merge.js";
import { readSheet } from "./reading/sheet.js";
import { partsOf, writeEntries } from "./write.js";

const PREVIEW_LENGTH = 20;

const onHandIn = ({ entry, serial }) => (serial ? Number(serial.status === "on_hand") : entry.item.quantity);

function previewOf(entry) {
  const quantity = partsOf(entry).reduce((sum, part) => sum + onHandIn(part), 0);
  const { niin = null, partNumber = null, location = "", ...item } = entry.item;
  return { row: entry.rows[0], niin, partNumber, location, ...item, quantity, serialCount: entry.serials?.size ?? 0 };
}

/** Reads the file and decides what it would add. The rows themselves are let go before the writing starts. */
async function plan({ path, columns, sectionId, category }, ask) {
  const { records, otherSheets, ...sheet } = await readSheet(await fs.readFile(path), columns);
  const findings = createFindings(sheet.columns);
  for (const name of otherSheets)
    findings.warning(null, null, `The sheet “${name}” was not read. Import it by itself.`);
  if (!findings.hasColumn("quantity") && !findings.hasColumn("serialNumber")) {
    findings.warning(sheet.headerRow, null, "No column holds the quantity, so every item starts at 0.");
  }
  const merged = await mergeRecords(ask, records, category, findings);
  const entries = await withoutExisting(ask, sectionId, merged, findings);
  return { sheet: { rowsRead: records.length, ...sheet }, entries, findings };
}

/** Previews or commits an import. `ask(call, input)` reaches the database, through the calls of `hostFor`. */
export async function runImport(request, ask) {
  const { sectionId, commit } = request;
  const { sheet, entries, findings } = await plan(request, ask);
  const added = { itemCount: 0, serialCount: 0, thousandths: 0 };
  function onAdded(part) {
    added[part.serial ? "serialCount" : "itemCount"]++;
    added.thousandths += toThousandths(onHandIn(part));
  }
  if (commit) await writeEntries(ask, { entries, sectionId, findings, onAdded });
  else entries.flatMap(partsOf).forEach(onAdded);
  const { thousandths, ...counts } = added;
  return {
    ...sheet,
    ...counts,
    totalQuantity: fromThousandths(thousandths),
    preview: entries.slice(0, PREVIEW_LENGTH).map(previewOf),
    ...findings.inRowOrder(),
  };
}
