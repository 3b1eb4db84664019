import { createTable } from "../ddl.js";

// Quantities are whole thousandths, times are epoch milliseconds, and flags are 0 or 1.

const createSyncedTable = (db, name, columns, indexes = []) =>
  createTable(db, name, {
    columns: { orgId: "id", id: "id", version: "integer", ...columns },
    key: ["orgId", "id"],
    indexes: [["orgId", "version"], ...indexes],
  });

export async function up(db) {
  await createSyncedTable(db, "sections", { name: "text(60)", deletedAt: "integer?" });
  const itemColumns = {
    sectionId: "id",
    niin: "text(9)?",
    partNumber: "text(60)?",
    nomenclature: "text(200)",
    category: "text(12)",
    unitOfIssue: "text(36)",
    quantity: "integer",
    minLevel: "integer",
    location: "text(60)",
    searchText: "text(700)",
    isLow: "integer",
    isOnLoan: "integer",
    hasHistory: "integer",
    countedAt: "integer?",
    needsRecount: "integer",
    serialsOut: "integer",
    createdBy: "id",
    updatedAt: "integer",
    deletedAt: "integer?",
    notes: "text",
    holdings: "text",
  };
  const itemFilters = ["category", "sectionId", "isLow", "isOnLoan"].map((column) => ["orgId", column]);
  await createSyncedTable(db, "items", itemColumns, itemFilters);
  await createTable(db, "writeTimes", {
    columns: { orgId: "id", second: "integer", firstVersion: "integer" },
    key: ["orgId", "second"],
  });
  await createTable(db, "stockCounts", {
    columns: { orgId: "id", sectionId: "id", category: "text(12)", items: "integer", low: "integer" },
    key: ["orgId", "sectionId", "category"],
  });
  await createSyncedTable(
    db,
    "serials",
    {
      itemId: "id",
      serialNumber: "text(60)",
      comparableNumber: "text(120)",
      searchText: "text(120)",
      status: "text(16)",
      condition: "text(60)",
      notes: "text",
      holder: "text(80)?",
      jobRef: "text(60)?",
      issuedAt: "integer?",
      issueId: "id?",
      updatedAt: "integer",
    },
    [
      ["orgId", "itemId", "comparableNumber"],
      ["orgId", "status"],
    ],
  );
  await createSyncedTable(
    db,
    "photos",
    {
      itemId: "id",
      transactionId: "id?",
      storageKey: "text(120)",
      width: "integer",
      height: "integer",
      createdBy: "id",
      createdAt: "integer",
      deletedAt: "integer?",
    },
    [["orgId", "itemId", "transactionId"]],
  );
  await createSyncedTable(
    db,
    "reviews",
    {
      state: "text(10)",
      kind: "text(20)",
      change: "text",
      code: "text(30)",
      message: "text",
      lastAttempt: "text?",
      userId: "id",
      userName: "text(80)",
      itemId: "id?",
      sectionId: "id?",
      nomenclature: "text(200)?",
      settledBy: "id?",
      settledByName: "text(80)?",
      settledNote: "text?",
      createdAt: "integer",
      deletedAt: "integer?",
    },
    [["orgId", "state"]],
  );

  // A change posts at most one transaction, so the ledger is keyed by version and is only ever appended to.
  // A transaction is found by its id through that change's outcome.
  await createTable(db, "transactions", {
    columns: {
      orgId: "id",
      version: "integer",
      id: "id",
      itemId: "id",
      serialId: "id?",
      type: "text(10)",
      quantity: "integer",
      delta: "integer",
      balance: "integer",
      toFrom: "text(80)",
      jobRef: "text(60)?",
      note: "text?",
      userId: "id",
      userName: "text(80)",
      sectionId: "id",
      sectionName: "text(60)",
      nomenclature: "text(200)",
      niin: "text(9)?",
      unitOfIssue: "text(36)",
      serialNumber: "text(60)?",
      serialStatus: "text(16)?",
      occurredAt: "integer",
      createdAt: "integer",
    },
    key: ["orgId", "version"],
    indexes: [
      ["orgId", "occurredAt"],
      ...["itemId", "userId", "type", "sectionId"].map((column) => ["orgId", column, "occurredAt"]),
    ],
  });
  await createTable(db, "outcomes", {
    columns: {
      orgId: "id",
      clientId: "id",
      userId: "id",
      fingerprint: "text(24)",
      version: "integer",
      status: "integer",
      refusal: "text?",
      reviewId: "id?",
    },
    key: ["orgId", "clientId"],
  });
}
