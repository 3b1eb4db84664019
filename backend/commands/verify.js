import sharp from "sharp";
import { fromThousandths } from "#domain/quantity.js";
import * as audit from "../database/audit.js";
import { inSnapshot } from "../database/connection.js";
import { triggersOn } from "../database/schema.js";
import { OperatorError } from "../operatorError.js";
import { createPhotoStore } from "../services/photos/store.js";
import { embeddedDatabase } from "../settings.js";
import { refuseIfOnHold } from "./holds.js";
import { checkPhotoFiles } from "./photoFiles.js";
import { withExistingDatabase } from "./stores.js";

const mismatch = (what, source) => (row) =>
  `${row.organization}: ${what} ${row.id} (${row.nomenclature}) shows ${fromThousandths(row.recorded)}, ` +
  `but ${source} ${fromThousandths(row.expected)}.`;

const CHECKS = [
  [audit.fileDamage, (finding) => `The database file is damaged: ${finding}`],
  [audit.itemsAgainstLedger, mismatch("item", "its ledger adds up to")],
  [audit.itemsAgainstSerials, mismatch("item", "its serials on hand come to")],
  [audit.brokenBalances, mismatch("transaction", "the balance before it leads to")],
  [
    audit.wrongStockCounts,
    (row) => `${row.organization}: section ${row.sectionId} miscounts its ${row.category} items.`,
  ],
  [audit.organizationsWithoutAdmin, (row) => `${row.organization} has no admin.`],
];

/** Resolves to a sentence for each thing that does not add up. */
export const auditRecords = (db) =>
  inSnapshot(db, async (snapshot) => {
    const problems = [];
    for (const [find, describe] of CHECKS) for (const row of await find(snapshot)) problems.push(describe(row));
    return problems;
  });

/** Decoding it, however small, reads the whole file. */
const isWholeImage = (bytes) =>
  sharp(bytes)
    .resize(8)
    .toBuffer()
    .then(Boolean, () => false);

function auditPhotos(db, store) {
  return checkPhotoFiles(db, async (key) => {
    const bytes = await store.read(key);
    return bytes?.length && isWholeImage(bytes);
  });
}

export default async function verify(live, backup) {
  const settings = backup ? { database: embeddedDatabase(backup), dataDir: backup } : live;
  await withExistingDatabase(settings.database, async (db) => {
    if (!backup) await refuseIfOnHold(db);
    const inRecords = await auditRecords(db);
    const photos = await auditPhotos(db, createPhotoStore(settings));
    const problems = [...inRecords, ...photos.failed.map((key) => `The photo file ${key} is missing or damaged.`)];
    const [items, transactions] = [await audit.countRows(db, "items"), await audit.countRows(db, "transactions")];
    console.log(`Checked ${items} items, ${transactions} transactions and ${photos.count} photos.`);
    if ((await triggersOn(db, "transactions")).length < 2) {
      console.log("This database lacks the triggers that refuse changes to the ledger. See docs/scaling.md.");
    }
    if (problems.length) throw new OperatorError([...problems, `Problems found: ${problems.length}.`].join("\n"));
    console.log("Everything agrees.");
  });
}
