const users = (db) => db.selectFrom("users").select(["email", "displayName"]).orderBy("createdAt");

export const unverifiedUsers = (db) => users(db).where("emailVerified", "=", 0).execute();

/** Those who have a reset link that still works. */
export function usersAskingForReset(db) {
  const links = db.selectFrom("links").select("userId").where("kind", "=", "reset").where("expiresAt", ">", Date.now());
  return users(db).where("id", "in", links).execute();
}
