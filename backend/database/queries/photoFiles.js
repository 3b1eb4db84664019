/** What the database knows of files that should leave the photo store. */

const withKey = (statement, storageKey) => statement.where("storageKey", "=", storageKey);

export const noteUpload = (trx, { storageKey, orgId, photoId }) =>
  trx
    .insertInto("unfinishedUploads")
    .values({ storageKey, orgId, photoId, startedAt: Date.now(), abandoned: 0 })
    .execute();

/** Resolves to false if the upload has been given up, in which case its files may be gone. */
export async function finishUpload(trx, storageKey) {
  const deletion = withKey(trx.deleteFrom("unfinishedUploads"), storageKey).where("abandoned", "=", 0);
  return (await deletion.executeTakeFirst()).numDeletedRows > 0;
}

export const forgetUpload = (trx, storageKey) => withKey(trx.deleteFrom("unfinishedUploads"), storageKey).execute();

export const abandonUploadsStartedOutside = (trx, { from, to }) =>
  trx
    .updateTable("unfinishedUploads")
    .set({ abandoned: 1 })
    .where((eb) => eb.or([eb("startedAt", "<", from), eb("startedAt", ">", to)]))
    .execute();

export const abandonedUploads = (db) =>
  db.selectFrom("unfinishedUploads").selectAll().where("abandoned", "=", 1).execute();

export const removedPhotosWithFiles = (db, { before, limit }) =>
  db
    .selectFrom("photos")
    .select(["orgId", "id", "storageKey"])
    .where((eb) => eb.between("deletedAt", 0, before))
    .where("storageKey", "!=", "")
    .limit(limit)
    .execute();

/** The row stays, since it is how devices learn of the removal. */
export const noteFilesCleared = (trx, { orgId, id }) =>
  trx.updateTable("photos").set({ storageKey: "" }).where("orgId", "=", orgId).where("id", "=", id).execute();
