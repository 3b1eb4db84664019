import { addColumns, createIndex } from "../ddl.js";
import { query } from "../table.js";

async function addColumnsAndIndexes(db) {
  await addColumns(db, "items", { quantityIssued: "integer", countState: "text?" });
  await addColumns(db, "serials", { missedAt: "integer?", returnedAt: "integer?" });
  await addColumns(db, "transactions", { issueId: "id?", basis: "text(10)?", explainedBy: "id?" });
  await addColumns(db, "unrecordedReturns", { extra: "integer", finds: "text?", lentBy: "integer?" });
  await addColumns(db, "counts", { finishing: "text(10)?" });
  await addColumns(db, "countLines", {
    shopName: "text(80)?",
    partNumber: "text(60)?",
    countedBy: "integer?",
    firstTickAt: "integer?",
    isFinished: "integer",
    isAddition: "integer",
  });
  await addColumns(db, "organizations", { shelfRulesAfter: "integer" });
  await createIndex(db, "incidents", ["orgId", "itemId", "isOpen"]);
}

const OF_ITEM = "t.orgId = items.orgId and t.itemId = items.id";

const ISSUED_SQL = `
  update items set quantityIssued = coalesce(
    (select -sum(t.delta) from transactions t where ${OF_ITEM} and t.type in ('issue', 'turn_in')), 0)
  where category not in ('tool', 'serialized') and hasHistory = 1`;

// A count used to take an unrecorded return off its item, and leave the return itself open.
const UNRECORDED_SQL = `
  update items set needsRecount = 1, quantityUnrecorded =
    (select sum(t.quantity) from unrecordedReturns t where ${OF_ITEM} and t.isOpen = 1)
  where deletedAt is null and exists (select 1 from unrecordedReturns t where ${OF_ITEM} and t.isOpen = 1)`;

const awayAt = (condition) => `(
  select coalesce(sum(e.outDelta + e.missingDelta), 0) from transactions e
  where e.orgId = t.orgId and e.itemId = t.itemId and ${condition})`;

/** Surpluses of a tool that were posted while one was lost or out, at the count or at its posting. */
const SURPLUSES_SQL = `
  select distinct t.orgId, t.itemId from items i
  join transactions t on t.orgId = i.orgId and t.itemId = i.id
  where i.category = 'tool' and t.type = 'adjust' and t.delta > 0 and t.outDelta is not null and (
    i.quantityOut + i.quantityMissing > ${awayAt("e.occurredAt > t.occurredAt")} or
    i.quantityOut + i.quantityMissing > ${awayAt("e.version > t.version")})`;

/** Undos of something that a count had seen. A transaction's id leads to it through its outcome. */
const UNDOS_SQL = `
  select distinct u.orgId, u.itemId from transactions u
  join outcomes o on o.orgId = u.orgId and o.clientId = u.undoes
  join transactions t on t.orgId = o.orgId and t.version = o.version and t.line = 0
  where u.undoes is not null and exists (
    select 1 from transactions c where c.orgId = t.orgId and c.itemId = t.itemId and c.type in ('adjust', 'lost')
      and c.occurredAt >= t.occurredAt and c.occurredAt <= u.occurredAt
      and c.delta != 0 and c.undoes is null and c.transferId is null)`;

/** The same, where the count has yet to be posted. */
const UNPOSTED_SQL = `
  select distinct u.orgId, u.itemId from transactions u
  join outcomes o on o.orgId = u.orgId and o.clientId = u.undoes
  join transactions t on t.orgId = o.orgId and t.version = o.version and t.line = 0
  join countLines l on l.orgId = u.orgId and l.itemId = u.itemId and l.deletedAt is null
  where u.undoes is not null and l.countedAt >= t.occurredAt and l.countedAt <= u.occurredAt`;

async function askForCounts(db, sql, more = "") {
  for (const { orgId, itemId } of await query(db, sql, [])) {
    const update = `update items set isInDoubt = 1, needsRecount = 1${more} where orgId = ? and id = ? and deletedAt is null`;
    await query(db, update, [orgId, itemId]);
  }
}

// No quantity changes, and no row's version: an updated app pulls everything again.
export async function up(db) {
  await addColumnsAndIndexes(db);
  for (const sql of [
    "update organizations set shelfRulesAfter = version",
    ISSUED_SQL,
    "update items set quantityIssued = 0 where quantityIssued < 0",
    UNRECORDED_SQL,
  ]) {
    await query(db, sql, []);
  }
  await askForCounts(db, SURPLUSES_SQL);
  await askForCounts(db, UNDOS_SQL);
  // Posting that line then asks for another count, and does not clear the request.
  await askForCounts(db, UNPOSTED_SQL, `, countState = '${JSON.stringify({ movedBy: new Date().toISOString() })}'`);
}
