import { createTable } from "../ddl.js";

// The catalog may hold 16 million records, and a second index on them would make every loaded page a scattered write.

export async function up(db) {
  await createTable(db, "niinRecords", {
    columns: { niin: "text(9)", fsc: "text(4)?", nomenclature: "text(200)", unitOfIssue: "text(2)", stamp: "integer" },
    key: ["niin"],
  });
  // A search answers with few records, so each distinct name lists only its first few NIINs.
  await createTable(db, "niinNames", { columns: { searchText: "text(400)", niins: "text(200)" }, key: ["searchText"] });
  // PUB LOG keeps units in a file of their own. They wait here for the file of names.
  await createTable(db, "niinUnits", {
    columns: { niin: "text(9)", unitOfIssue: "text(2)", effective: "integer", fingerprint: "text(12)" },
    key: ["niin"],
  });
  await createTable(db, "syncJobs", {
    columns: {
      id: "id",
      startedBy: "id",
      status: "text(10)",
      processed: "integer",
      total: "integer",
      skipped: "integer",
      error: "text?",
      fingerprint: "text(12)?",
      host: "text(255)",
      pid: "integer",
      aliveAt: "integer",
      startedAt: "integer",
      finishedAt: "integer?",
    },
    key: ["id"],
  });
  await createTable(db, "catalogState", {
    columns: {
      id: "integer",
      writes: "integer",
      jobId: "id?",
      stamp: "integer",
      records: "integer",
      syncedAt: "integer?",
    },
    key: ["id"],
  });
  await db.insertInto("catalogState").values({ id: 1, writes: 0, stamp: 0, records: 0 }).execute();
}
