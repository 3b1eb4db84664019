import { orUpdate } from "../engine.js";
import { photosOfItem } from "./inventory.js";
import { query } from "../table.js";
import { photos } from "../tables.js";

export function photosOfParent(db, orgId, { itemId, transactionId, componentId }) {
  if (!transactionId && !componentId) return photosOfItem(db, orgId, itemId);
  const condition = `itemId = ? and ${transactionId ? "transactionId" : "componentId"} = ? and deletedAt is null`;
  return photos.where(db, orgId, condition, [itemId, transactionId ?? componentId]);
}

/** In all organizations: how many of a user's photos are `kept`, and how many, kept or not, are `recent`. */
export async function countPhotosBy(db, userId, { from, to }) {
  const sql = `select count(*) - count(deletedAt) as kept, count(case when createdAt between ? and ? then 1 end) as recent
    from photos where createdBy = ?`;
  return (await query(db, sql, [from, to, userId]))[0];
}

/** What lets an author take a photo back, `{keyHash}`, and `withdrawnAt` if they did so before it arrived. */
export const findWithdrawal = (db, { orgId, userId }, photoId) =>
  db
    .selectFrom("photoWithdrawals")
    .select(["keyHash", "withdrawnAt"])
    .where((eb) => eb.and({ orgId, photoId, userId }))
    .executeTakeFirst();

export function saveWithdrawal(trx, { orgId, photoId, userId, ...fields }) {
  const insert = trx.insertInto("photoWithdrawals").values({ orgId, photoId, userId, ...fields });
  return orUpdate(trx, insert, ["orgId", "photoId", "userId"], fields).execute();
}

export const deleteWithdrawalsBefore = (trx, time) =>
  trx.deleteFrom("photoWithdrawals").where("withdrawnAt", "<", time).execute();
