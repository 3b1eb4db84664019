import path from "node:path";
import { withDatabase } from "../database/connection.js";
import { everyEntry } from "../database/journal/entries.js";
import { countMissedChanges } from "../database/queries/backupFacts.js";
import { installationIdOf } from "../database/queries/installation.js";
import { createLog } from "../log.js";
import { OperatorError } from "../operatorError.js";
import { catchUp } from "../services/journal/catchUp.js";
import { createPhotoStore } from "../services/photos/store.js";

/** The database that is being replaced may have entries that never reached the folder, if it can still be read. */
async function* entriesOf(present) {
  try {
    yield* everyEntry(present);
  } catch {
    // What it has and the restored one lacks is counted afterwards.
  }
}

function refuseLosses({ leftOut, missed }) {
  if (!leftOut && !missed) return;
  throw new OperatorError(
    [
      "Nothing was restored, since these would not come back:",
      ...(leftOut ? [`  ${leftOut} changes after that time, which devices will not bring back either`] : []),
      ...(missed ? [`  ${missed} changes in the present database, unless a device still holds them`] : []),
      "Add --accept-loss to go on without them.",
    ].join("\n"),
  );
}

/** Replays onto a backup's database the journal that is beside that backup, or else in BACKUP_DIR. */
export async function replayOnto(db, backup, settings, { present, acceptLoss, to }) {
  const services = { db, log: createLog(process.stderr), photoStore: createPhotoStore(settings) };
  const parents = [path.dirname(backup.folder), settings.backupDir];
  const result = await (present?.installation === (await installationIdOf(db))
    ? withDatabase(settings.database, (old) => catchUp(services, parents, { to, readMore: () => entriesOf(old) }))
    : catchUp(services, parents, { to }));

  const missed =
    present &&
    (await countMissedChanges(db, settings.database.sqlitePath).catch((error) =>
      console.log(`The present database could not be read: ${error.message}`),
    ));
  if (!acceptLoss) refuseLosses({ ...result, missed });
  console.log(`Changes replayed from the journal: ${result.applied}.`);
  if (result.isTorn) console.log("Its last entry was torn, and is left out. A device that has it will hand it in.");
  if (result.held) console.log(`The journal has a gap. Entries held until a device fills it: ${result.held}.`);
}
