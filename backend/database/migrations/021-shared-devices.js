import { addColumns, createIndex, createTable } from "../ddl.js";

export async function up(db) {
  await createTable(db, "sharedDevices", {
    columns: { orgId: "id", id: "id", name: "text(80)", endedAt: "integer?" },
    key: ["orgId", "id"],
  });
  await addColumns(db, "sessions", { sharedIn: "id?", deviceId: "id?" });
  await createIndex(db, "sessions", ["sharedIn", "deviceId"]);
}
