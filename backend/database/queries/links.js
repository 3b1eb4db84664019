import { orUpdate } from "../engine.js";

export const insertLink = (db, link) => db.insertInto("links").values(link).execute();

export const findLink = (db, tokenHash) =>
  db.selectFrom("links").selectAll().where("tokenHash", "=", tokenHash).executeTakeFirst();

/** Resolves to whether the user had any link of that kind. */
export async function deleteLinks(trx, userId, kind) {
  const deletion = trx.deleteFrom("links").where("userId", "=", userId).where("kind", "=", kind);
  return (await deletion.executeTakeFirst()).numDeletedRows > 0;
}

export const deleteLinksExpiringOutside = (trx, kind, { from, to }) =>
  trx
    .deleteFrom("links")
    .where("kind", "=", kind)
    .where((eb) => eb.or([eb("expiresAt", "<", from), eb("expiresAt", ">", to)]))
    .execute();

export function noteMailStarted(trx, userId, id) {
  const mail = { id, state: "sending" };
  return orUpdate(trx, trx.insertInto("verificationMails").values({ userId, ...mail }), ["userId"], mail).execute();
}

/** Does nothing if a later mail has been started. */
export const noteMailEnded = (trx, userId, id, state) =>
  trx.updateTable("verificationMails").set({ state }).where("userId", "=", userId).where("id", "=", id).execute();

/** What became of a user's latest verification mail: "sending", "sent" or "failed". */
export const verificationMailOf = async (db, userId) =>
  (await db.selectFrom("verificationMails").select("state").where("userId", "=", userId).executeTakeFirst())?.state;
