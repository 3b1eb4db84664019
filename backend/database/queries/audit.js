import { isSqlite } from "../engine.js";
import { query } from "../table.js";

// Each of these finds the rows that disagree with what they are derived from. Quantities are in thousandths.

const itemsAgainst = (totals, condition) => `
  select o.name as organization, i.id, i.nomenclature, i.quantity as recorded, coalesce(t.total, 0) as expected
  from items i
  join organizations o on o.id = i.orgId
  left join (${totals} group by orgId, itemId) t on t.orgId = i.orgId and t.itemId = i.id
  where ${condition} and i.quantity != coalesce(t.total, 0)`;

export const itemsAgainstLedger = (db) =>
  query(db, itemsAgainst("select orgId, itemId, sum(delta) as total from transactions", "true"), []);

export const itemsAgainstSerials = (db) =>
  query(
    db,
    itemsAgainst(
      "select orgId, itemId, count(*) * 1000 as total from serials where status = 'on_hand'",
      "i.category = 'serialized'",
    ),
    [],
  );

const LOTS_SQL = `
  select o.name as organization, i.id, i.nomenclature, i.quantity, i.quantityInLots, coalesce(l.total, 0) as total
  from items i
  join organizations o on o.id = i.orgId
  left join (select orgId, itemId, sum(quantity) as total, min(quantity) as least from lots group by orgId, itemId) l
    on l.orgId = i.orgId and l.itemId = i.id
  where l.total > i.quantity or l.least < 0 or coalesce(i.quantityInLots, 0) != coalesce(l.total, 0)`;

export const lotsAgainstItems = (db) => query(db, LOTS_SQL, []);

const BALANCES_SQL = `
  select o.name as organization, t.id, t.nomenclature, t.balance as recorded, t.expected
  from (
    select orgId, id, nomenclature, balance,
      delta + coalesce(lag(balance) over (partition by orgId, itemId order by version, line), 0) as expected
    from transactions
  ) t
  join organizations o on o.id = t.orgId
  where t.balance != t.expected or t.balance < 0`;

export const brokenBalances = (db) => query(db, BALANCES_SQL, []);

const STOCK_COUNTS_SQL = `
  select o.name as organization, c.sectionId, c.category
  from (
    select orgId, sectionId, category, items, low from stockCounts
    union all
    select orgId, sectionId, category, -1, -(minLevel > 0 and quantity <= minLevel) from items where deletedAt is null
  ) c
  join organizations o on o.id = c.orgId
  group by o.id, o.name, c.sectionId, c.category
  having sum(c.items) != 0 or sum(c.low) != 0`;

export const wrongStockCounts = (db) => query(db, STOCK_COUNTS_SQL, []);

const NO_ADMIN_SQL = `
  select o.name as organization from organizations o
  where not exists (select 1 from memberships m where m.orgId = o.id and m.role = 'admin' and m.status = 'active')`;

export const organizationsWithoutAdmin = (db) => query(db, NO_ADMIN_SQL, []);

export const countRows = async (db, table) =>
  (await db.selectFrom(table).select(db.fn.countAll().as("count")).executeTakeFirst()).count;

/** What SQLite finds wrong with its own file. */
export async function fileDamage(db) {
  const findings = isSqlite(db) ? await query(db, "pragma integrity_check(5)", []) : [];
  return findings.map((finding) => finding.integrity_check).filter((finding) => finding !== "ok");
}
