import { CATALOG_PAGE } from "#domain/catalog.js";
import { giveWay } from "../../giveWay.js";
import { countRows, findCatalogFiles } from "./files.js";
import { CatalogFileError, recordBatches } from "./rows.js";
import { STORE_PAGE } from "./store.js";

/** The rows of all files in pages, without the first `skip` of them. A page holds one file's rows. */
async function* pagesOf(files, skip, signal) {
  let toSkip = skip;
  for (const file of files) {
    let rows = [];
    for await (const batch of recordBatches(file, signal)) {
      const skipped = Math.min(toSkip, batch.length);
      toSkip -= skipped;
      for (const cells of batch.slice(skipped)) {
        if (rows.push(file.read(cells)) < CATALOG_PAGE) continue;
        yield { kind: file.kind, rows };
        rows = [];
      }
    }
    if (rows.length) yield { kind: file.kind, rows };
  }
}

/**
 * Reads the folder's files into the database. It carries on from `job` if the files are still the same.
 * `commit(progress, work)` stores the job's progress and runs `work(trx, state)` in one transaction.
 */
export async function loadCatalog({ folder, job, commit, log, signal }) {
  const { files, fingerprint } = await findCatalogFiles(folder);
  const resumes = job.fingerprint === fingerprint;
  let { processed, skipped, total } = resumes
    ? job
    : { processed: 0, skipped: 0, total: await countRows(files, signal) };
  await commit({ status: "running", fingerprint, processed, skipped, total });
  for await (const { kind, rows } of pagesOf(files, processed, signal)) {
    signal.throwIfAborted();
    const usable = rows.filter(Boolean);
    processed += rows.length;
    skipped += rows.length - usable.length;
    total = Math.max(total, processed);
    await commit({ processed, skipped, total }, (trx, state) => STORE_PAGE[kind](trx, usable, { state, fingerprint }));
    log.info({ job: job.id, processed, total }, "catalog page stored");
    await giveWay();
  }
  if (processed === skipped)
    throw new CatalogFileError("The catalog files hold no readable row with a NIIN and a name.");
  return { total: processed };
}
