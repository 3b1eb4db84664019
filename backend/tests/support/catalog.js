import fs from "node:fs/promises";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";

export const PLAIN_HEADER = "niin,fsc,nomenclature,unit_of_issue";

const NOUNS = ["WRENCH", "BOLT", "WASHER", "FILTER", "GASKET", "VALVE", "HOSE"];
const KINDS = ["TORQUE", "MACHINE", "FLAT", "FLUID", "RUBBER"];

/** The nth record of a made-up catalog, in NIIN order. */
export const madeUpRecord = (n) => ({
  niin: String(12_000_000 + n * 100).padStart(9, "0"),
  fsc: n % 4 ? "5306" : "9150",
  nomenclature: `${NOUNS[n % NOUNS.length]},${KINDS[n % KINDS.length]} TEST ${n}`,
  unitOfIssue: n % 3 ? "EA" : "HD",
});

export const madeUpRecords = (count) => Array.from({ length: count }, (_, n) => madeUpRecord(n));

export const plainCsv = (records) =>
  [PLAIN_HEADER, ...records.map((row) => `${row.niin},${row.fsc},"${row.nomenclature}",${row.unitOfIssue}`), ""].join(
    "\n",
  );

/** Makes `files`, contents by name, all that a server's catalog folder holds. */
export async function placeCatalog({ dataDir }, files) {
  const folder = path.join(dataDir, "catalog");
  await fs.rm(folder, { recursive: true, force: true });
  await fs.mkdir(folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) await fs.writeFile(path.join(folder, name), content);
}

/** Asks `readJob()` until the job has ended. */
export async function endOfJob(readJob) {
  for (; ; await pause(10)) {
    const job = await readJob();
    if (job.status === "done" || job.status === "failed") return job;
  }
}

export async function syncAs(admin) {
  const { id } = (await admin.post("/niin/sync").expect(202)).body;
  return endOfJob(async () => (await admin.get(`/niin/sync/${id}`).expect(200)).body);
}
