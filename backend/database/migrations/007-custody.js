import { carryOver } from "#domain/carriedOver.js";
import { comparable } from "#domain/text.js";
import { pagesOf } from "../copy.js";
import { addColumns, createIndex, createSyncedTable, dropColumns } from "../ddl.js";
import { columnsOf } from "../schema.js";
import { defineTable, flag, query, quantity, time } from "../table.js";

const ABOUT = { itemId: "id", serialId: "id?", quantity: "integer", since: "integer", isOpen: "integer" };
const TABLES = {
  people: [
    { name: "text(80)", comparableName: "text(160)", mergedInto: "id?", retiredAt: "integer?" },
    ["comparableName"],
  ],
  loans: [
    {
      ...{ ...ABOUT, personId: "id", holder: "text(80)", jobRef: "text(60)?", comparableJob: "text(120)" },
      ...{
        issued: "integer",
        dueAt: "integer?",
        isCarriedOver: "integer",
        closedAt: "integer?",
        deletedAt: "integer?",
      },
    },
    ["isOpen", "since"],
    ["personId", "isOpen", "itemId", "comparableJob"],
  ],
  incidents: [
    {
      ...{ ...ABOUT, cause: "text(10)", reported: "integer", note: "text", userName: "text(80)", loanId: "id?" },
      ...{ personId: "id?", holder: "text(80)?", jobRef: "text(60)?", isCarriedOver: "integer", deletedAt: "integer?" },
    },
    ["isOpen", "since"],
  ],
  unrecordedReturns: [{ ...ABOUT, personId: "id", deletedAt: "integer?" }, ["itemId", "isOpen"]],
  edits: [
    {
      ...{ itemId: "id", serialId: "id?", serialNumber: "text(60)?", fields: "text" },
      ...{ userId: "id", userName: "text(80)", occurredAt: "integer" },
    },
    ["itemId", "version"],
  ],
};

async function addTables(db) {
  for (const [name, [columns, ...indexes]] of Object.entries(TABLES))
    await createSyncedTable(db, name, columns, indexes);
  const counts = { quantityOut: "integer", quantityMissing: "integer", quantityUnrecorded: "integer" };
  await addColumns(db, "items", { ...counts, isInDoubt: "integer" });
  await addColumns(db, "serials", { incidentId: "id?" });
  await addColumns(db, "transactions", {
    ...{ outDelta: "integer?", missingDelta: "integer?", correctedByName: "text(80)?" },
    ...{ personId: "id?", loanId: "id?", undoes: "id?" },
  });
  await createIndex(db, "transactions", ["orgId", "undoes"], { ifGiven: "undoes" });
}

const CODECS = { quantity, issued: quantity, reported: quantity, since: time, isCarriedOver: flag };
const DERIVED = {
  isOpen: () => 1,
  comparableName: ({ name }) => comparable(name),
  comparableJob: ({ jobRef }) => comparable(jobRef ?? ""),
};

/** Saves rows with the columns as they are here, whatever later releases add. */
function save(db, name, orgId, rows) {
  const columns = ["orgId", "id", "version", ...Object.keys(TABLES[name][0])];
  const among = (known) => Object.fromEntries(Object.entries(known).filter(([column]) => columns.includes(column)));
  const plain = columns.filter((column) => !(column in CODECS || column in DERIVED));
  const table = defineTable(name, { plain, coded: among(CODECS), derived: among(DERIVED) });
  return table.save(
    db,
    rows.map((row) => ({ ...row, orgId })),
  );
}

/** Whether someone ever turned in more of a tool than had been issued to them, which made a tool appear. */
async function hasUnexplainedTurnIn(db, { orgId, id }) {
  const sql = "select version, toFrom, type, delta from transactions where orgId = ? and itemId = ?";
  const held = new Map();
  for (const { toFrom, type, delta } of (await query(db, sql, [orgId, id])).sort((a, b) => a.version - b.version)) {
    if (type !== "issue" && type !== "turn_in") continue;
    const person = comparable(toFrom);
    held.set(person, (held.get(person) ?? 0) - delta);
    if (held.get(person) < 0) return true;
  }
  return false;
}

async function carryItem(db, stored) {
  const { orgId, id, category } = stored;
  const serials = await query(db, "select * from serials where orgId = ? and itemId = ?", [orgId, id]);
  const isInDoubt = !!stored.needsRecount || (category === "tool" && (await hasUnexplainedTurnIn(db, stored)));
  const { itemFields, ...records } = carryOver(
    { ...stored, holdings: JSON.parse(stored.holdings) },
    serials.map((serial) => ({
      ...serial,
      issuedAt: time.decode(serial.issuedAt),
      updatedAt: time.decode(serial.updatedAt),
    })),
  );
  for (const [name, rows] of Object.entries(records)) await save(db, name, orgId, rows);
  for (const incident of records.incidents) {
    await query(db, "update serials set incidentId = ? where orgId = ? and id = ?", [
      incident.id,
      orgId,
      incident.serialId,
    ]);
  }
  const counts = [itemFields.quantityOut, itemFields.quantityMissing].map(quantity.encode);
  await query(
    db,
    "update items set quantityOut = ?, quantityMissing = ?, isInDoubt = ?, needsRecount = ? where orgId = ? and id = ?",
    [...counts, Number(isInDoubt), Number(isInDoubt), orgId, id],
  );
}

// No quantity on hand changes, and no row's version: an updated app pulls everything again.
export async function up(db) {
  await addTables(db);
  if ((await columnsOf(db, "items")).includes("holdings")) {
    await query(db, "update items set isInDoubt = needsRecount", []);
    for await (const page of pagesOf(db, "items")) {
      const lent = page.filter(
        ({ category, holdings }) => ["tool", "serialized"].includes(category) || holdings !== "[]",
      );
      for (const item of lent) await carryItem(db, item);
    }
  }
  await dropColumns(db, "items", ["holdings", "serialsOut", "isOnLoan"], { indexes: [["orgId", "isOnLoan"]] });
}
