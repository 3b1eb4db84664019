import { createTable } from "../ddl.js";

export async function up(db) {
  await createTable(db, "installation", { columns: { name: "text(40)", value: "text" }, key: ["name"] });
  await createTable(db, "limits", {
    columns: { name: "text(300)", hits: "integer", resetAt: "integer" },
    key: ["name"],
  });
  await createTable(db, "users", {
    columns: {
      id: "id",
      email: "text(254)",
      passwordHash: "text(80)",
      emailVerified: "integer",
      displayName: "text(80)",
      createdAt: "integer",
    },
    key: ["id"],
    unique: [["email"]],
  });
  await createTable(db, "sessions", {
    columns: { id: "id", userId: "id", lastUsedAt: "integer" },
    key: ["id"],
    indexes: [["userId"]],
  });
  await createTable(db, "links", {
    columns: { tokenHash: "text(64)", userId: "id", kind: "text(10)", expiresAt: "integer" },
    key: ["tokenHash"],
    indexes: [["userId"]],
  });
  await createTable(db, "organizations", {
    columns: {
      id: "id",
      name: "text(80)",
      unitCode: "text(20)",
      joinCode: "text(8)",
      pendingMembers: "integer",
      createdBy: "id",
      createdAt: "integer",
      version: "integer",
    },
    key: ["id"],
    unique: [["joinCode"]],
  });
  await createTable(db, "memberships", {
    columns: {
      orgId: "id",
      userId: "id",
      id: "id",
      role: "text(12)",
      sectionIds: "text",
      status: "text(10)",
      createdAt: "integer",
      version: "integer",
    },
    key: ["orgId", "userId"],
    indexes: [["userId"]],
  });
  await createTable(db, "memberEvents", {
    columns: {
      orgId: "id",
      version: "integer",
      action: "text(12)",
      actorId: "id",
      actorName: "text(80)",
      userId: "id",
      userName: "text(80)",
      role: "text(12)",
      sectionNames: "text",
      createdAt: "integer",
    },
    key: ["orgId", "version"],
  });
}
