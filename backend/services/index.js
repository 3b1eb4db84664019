import { createSecretKey, randomBytes } from "node:crypto";
import { installationValue, journalKeyOf } from "../database/queries/installation.js";
import { createBackupSchedule } from "./backups/schedule.js";
import { createCatalogJobs } from "./catalog/jobs.js";
import { createNews } from "./changes/news.js";
import { readNews } from "./changes/pull.js";
import { createWriter } from "./changes/writer.js";
import { withCountParts } from "./countParts.js";
import { createCopier } from "./journal/copier.js";
import { createMailer } from "./mail.js";
import { createPhotoStore } from "./photos/store.js";
import { createClaimsCache } from "./sessions.js";

export const newEpoch = () => randomBytes(8).toString("hex");

/** What the service functions work with; each takes it as its first argument. `print` speaks to the operator. */
export async function createServices({ db, settings, log, print }) {
  const secret = await installationValue(db, "signingSecret", randomBytes(32).toString("hex"));
  await installationValue(db, "lineage", newEpoch());
  for (const sharedState of ["backups", "copier"]) await installationValue(db, sharedState, "{}");
  const signingKey = createSecretKey(secret, "hex");
  const mailer = createMailer({ settings, log, print });
  const catalogJobs = createCatalogJobs({ db, settings, log });
  const backups = createBackupSchedule({ db, settings, log });
  const epoch = await installationValue(db, "epoch", newEpoch());
  const journalKey = createSecretKey(await journalKeyOf(db), "hex");
  const news = createNews({ db, log, readNews: (...which) => readNews({ db, epoch, journalKey }, ...which) });
  const photoStore = createPhotoStore(settings);
  const copier = createCopier({ db, settings, log, photoStore });
  return {
    db,
    settings,
    log,
    mailer,
    catalogJobs,
    backups,
    epoch,
    news,
    signingKey,
    claims: createClaimsCache(signingKey),
    journalKey,
    copier,
    writer: withCountParts(createWriter({ db, log }), db),
    photoStore,
    async close() {
      await Promise.all([news.stop(), catalogJobs.stop(), backups.stop(), mailer.settled(), copier.stop()]);
      await db.destroy();
    },
  };
}
