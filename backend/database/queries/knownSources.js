import { orUpdate } from "../engine.js";

const KEPT_OF_EACH_KIND = 10;

/** The hashes of the devices and addresses from which an email address's account has signed in. */
export async function knownSourcesOf(db, email) {
  const rows = await db
    .selectFrom("knownSources")
    .innerJoin("users", "users.id", "knownSources.userId")
    .select("hash")
    .where("email", "=", email)
    .execute();
  return rows.map(({ hash }) => hash);
}

export async function rememberSource(trx, userId, { kind, hash }) {
  const lastUsedAt = Date.now();
  const insert = trx.insertInto("knownSources").values({ userId, kind, hash, lastUsedAt });
  await orUpdate(trx, insert, ["userId", "hash"], { lastUsedAt }).execute();
  const others = await trx
    .selectFrom("knownSources")
    .select("hash")
    .where((eb) => eb.and({ userId, kind }))
    .where("hash", "!=", hash)
    .orderBy("lastUsedAt", "desc")
    .execute();
  for (const oldest of others.slice(KEPT_OF_EACH_KIND - 1)) {
    await trx.deleteFrom("knownSources").where("userId", "=", userId).where("hash", "=", oldest.hash).execute();
  }
}
