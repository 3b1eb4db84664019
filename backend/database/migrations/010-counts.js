import { addColumns, createSyncedTable, createTable } from "../ddl.js";

const COUNT = {
  ...{ sectionId: "id", sectionName: "text(60)", state: "text(10)", isBlind: "integer" },
  ...{ scope: "text(10)", category: "text(12)?", fromBin: "text(60)?", toBin: "text(60)?", itemIds: "text?" },
  ...{ startedAt: "integer", startedByName: "text(80)", finishedAt: "integer?", finishedByName: "text(80)?" },
  ...{ witness: "text(80)?", counterNames: "text", loansAccounted: "integer" },
  ...{ lineCount: "integer", differenceCount: "integer", uncountedCount: "integer", unpostedCount: "integer" },
  ...{ postedAt: "integer?", postedByName: "text(80)?", note: "text?" },
};

const LINE = {
  ...{ countId: "id", itemId: "id", nomenclature: "text(200)", niin: "text(9)?", location: "text(60)" },
  ...{ unitOfIssue: "text(36)", counted: "integer?", expected: "integer", difference: "integer?" },
  ...{ serials: "text?", loans: "text?", countedAt: "integer?", userName: "text(80)?" },
  ...{ result: "text(10)?", posted: "integer?" },
};

const ORDER = {
  ...{ itemId: "id", state: "text(10)", quantity: "integer", received: "integer" },
  ...{ documentNumber: "text(40)?", orderedAt: "integer", userName: "text(80)" },
};

const CLOSING = { isOpen: "integer", deletedAt: "integer?" };

export async function up(db) {
  await createSyncedTable(db, "counts", { ...COUNT, ...CLOSING }, [["isOpen", "sectionId"], ["finishedAt"]]);
  await createSyncedTable(db, "orders", { ...ORDER, ...CLOSING }, [["itemId", "isOpen"]]);
  await createTable(db, "countLines", {
    columns: { orgId: "id", id: "id", version: "integer", ...LINE, deletedAt: "integer?" },
    key: ["orgId", "id"],
    // Nearly every line is closed, and a first pull passes over those in the index alone.
    indexes: [
      ["orgId", "version", "deletedAt"],
      ["orgId", "countId"],
    ],
  });
  await addColumns(db, "transactions", { orderId: "id?", pastDueOn: "text(10)?" });
}
