import os from "node:os";
import { withDatabase } from "../../database/connection.js";
import { outageOf } from "../../database/engine.js";
import { asOnlyBackup } from "../../database/engines/folderLock.js";
import { makeAutomaticBackup } from "./automatic.js";
import { NoRoom } from "./room.js";

os.setPriority(os.constants.priority.PRIORITY_LOW);
process.on("disconnect", () => process.exit());

const backUp = ({ settings, madeAt }) =>
  asOnlyBackup(settings.dataDir, () =>
    withDatabase(settings.database, (db) => makeAutomaticBackup(db, settings, { madeAt })),
  );

// The settings come as a message, since any user can read a command line.
process.once("message", async (request) => {
  const outcome = await backUp(request).catch((error) => {
    const isFull = error instanceof NoRoom || outageOf(error)?.code === "disk_full";
    return { problem: { code: isFull ? "no_room" : "failed", message: error.message } };
  });
  process.send(outcome, () => process.exit());
});
