import { createTable } from "../ddl.js";

export const up = (db) =>
  createTable(db, "importBases", {
    columns: { orgId: "id", id: "id", rowId: "id?", listedIn: "id?", listBase: "text?", exportBase: "text?" },
    key: ["orgId", "id"],
  });
