import fs from "node:fs";
import path from "node:path";
import { claimFolder } from "../database/engines/folderLock.js";
import { makeFolder, rename } from "../disk.js";
import { authorityIn, filesOfDatabaseIn, timeStamp } from "../services/backups/folder.js";

// A restore takes effect with one rename, of its finished draft to "restored-TIME". The renames that follow can be
// repeated, and every command finishes them before it opens the database.

const READY = /^restored-\d{4}-/;

async function moveInto(folder, places) {
  if (places.length) await makeFolder(folder);
  for (const place of places) await rename(place, path.join(folder, path.basename(place)));
}

async function swapIn(dataDir, name) {
  const ready = path.join(dataDir, name);
  const aside = path.join(dataDir, name.replace("restored", "replaced"));
  for (const partIn of [filesOfDatabaseIn, (folder) => [authorityIn(folder)].filter(fs.existsSync)]) {
    if (!partIn(ready).length) continue;
    await moveInto(aside, partIn(dataDir));
    await moveInto(dataDir, partIn(ready));
  }
  fs.rmdirSync(ready);
  if (fs.existsSync(aside)) console.log(`What was there is now in ${aside}`);
}

/** Puts a draft's database and certificate authority, as far as it has them, in place of the present ones. */
export async function swapInRestored(draft, dataDir) {
  const name = `restored-${timeStamp()}`;
  await rename(draft, path.join(dataDir, name));
  await swapIn(dataDir, name);
}

export async function finishInterruptedRestore(dataDir) {
  const find = () => fs.readdirSync(dataDir).find((name) => READY.test(name));
  if (!fs.existsSync(dataDir) || !find()) return;
  const release = await claimFolder(dataDir);
  try {
    const name = find();
    if (!name) return;
    console.log("Finishing a restore that was cut short.");
    await swapIn(dataDir, name);
  } finally {
    release();
  }
}
