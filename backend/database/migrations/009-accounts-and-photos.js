import { v7 as uuid } from "uuid";
import { createIndex, createTable } from "../ddl.js";
import { query } from "../table.js";

/** 0.1.0 let an admin delete the last section. */
export async function giveEveryOrganizationASection(db) {
  const withNone = `select id, version from organizations
    where not exists (select 1 from sections where orgId = organizations.id and deletedAt is null)`;
  for (const { id, version } of await query(db, withNone, [])) {
    await query(db, "update organizations set version = ? where id = ?", [version + 1, id]);
    await query(db, "insert into sections (orgId, id, version, name) values (?, ?, ?, 'Main')", [
      id,
      uuid(),
      version + 1,
    ]);
  }
}

export async function up(db) {
  await createTable(db, "knownSources", {
    columns: { userId: "id", hash: "text(64)", kind: "text(10)", lastUsedAt: "integer" },
    key: ["userId", "hash"],
  });
  await createTable(db, "verificationMails", {
    columns: { userId: "id", id: "id", state: "text(10)" },
    key: ["userId"],
  });
  await createTable(db, "unfinishedUploads", {
    columns: { storageKey: "text(120)", orgId: "id", photoId: "id", startedAt: "integer", abandoned: "integer" },
    key: ["storageKey"],
  });
  await createTable(db, "photoWithdrawals", {
    columns: { orgId: "id", photoId: "id", userId: "id", keyHash: "text(64)", withdrawnAt: "integer?" },
    key: ["orgId", "photoId", "userId"],
    indexes: [["withdrawnAt"]],
  });
  await createIndex(db, "photos", ["deletedAt"], { ifGiven: "deletedAt" });
  await createIndex(db, "photos", ["createdBy", "deletedAt", "createdAt"]);
  await giveEveryOrganizationASection(db);
}
