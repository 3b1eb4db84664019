import { requireRight } from "#domain/changes/shared.js";
import { found } from "#domain/errors.js";
import { fromThousandths, toThousandths } from "#domain/quantity.js";
import { sections } from "../../database/tables.js";
import { createFindings } from "./findings.js";
import { withoutExisting } from "./match.js";
import { mergeRecords } from "./merge.js";
import { forEachPaced } from "./pacing.js";
import { readApart } from "./reader.js";
import { inTurn } from "./turns.js";
import { partsOf, writeEntries } from "./write.js";

const PREVIEW_LENGTH = 20;

const onHandIn = ({ entry, serial }) => (serial ? Number(serial.status === "on_hand") : entry.item.quantity);

function previewOf(entry) {
  const quantity = partsOf(entry).reduce((sum, part) => sum + onHandIn(part), 0);
  const { niin = null, partNumber = null, location = "", ...item } = entry.item;
  return { row: entry.rows[0], niin, partNumber, location, ...item, quantity, serialCount: entry.serials?.size ?? 0 };
}

async function requireSection(db, member, sectionId) {
  const section = await sections.byId(db, member.orgId, sectionId);
  found(section && !section.deletedAt);
  requireRight(member, "import", sectionId);
}

/** Reads the file and decides what it would add. The rows themselves are let go before the writing starts. */
async function plan({ db, log }, member, { path, columns, sectionId, category }) {
  const { records, otherSheets, ...sheet } = await readApart({ path, columns }, log);
  const findings = createFindings(sheet.columns);
  for (const name of otherSheets)
    findings.warning(null, null, `The sheet “${name}” was not read. Import it by itself.`);
  if (!findings.hasColumn("quantity") && !findings.hasColumn("serialNumber")) {
    findings.warning(sheet.headerRow, null, "No column holds the quantity, so every item starts at 0.");
  }
  const merged = await mergeRecords(db, records, category, findings);
  const entries = await withoutExisting(db, { orgId: member.orgId, sectionId }, merged, findings);
  return { sheet: { rowsRead: records.length, ...sheet }, entries, findings };
}

async function run(services, member, request) {
  const { sectionId, commit } = request;
  const { sheet, entries, findings } = await plan(services, member, request);
  const added = { itemCount: 0, serialCount: 0, thousandths: 0 };
  function onAdded(part) {
    added[part.serial ? "serialCount" : "itemCount"]++;
    added.thousandths += toThousandths(onHandIn(part));
  }
  if (commit) await writeEntries(services.writer, member, { entries, sectionId, findings, onAdded });
  else await forEachPaced(entries, (entry) => partsOf(entry).forEach(onAdded));
  const { thousandths, ...counts } = added;
  return {
    ...sheet,
    ...counts,
    totalQuantity: fromThousandths(thousandths),
    preview: entries.slice(0, PREVIEW_LENGTH).map(previewOf),
    ...findings.inRowOrder(),
  };
}

/** Adds the items in the file at `path` to a section, or without `commit` says what that would do. */
export async function importItems(services, member, request) {
  await requireSection(services.db, member, request.sectionId);
  return inTurn(member.orgId, () => run(services, member, request));
}
