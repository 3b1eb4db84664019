import { isSqlite } from "../engine.js";
import { query } from "../table.js";

// Each of these finds the rows that disagree with what they are derived from. Quantities are in thousandths.

export const rowsOf = (sql) => (db) => query(db, sql, []);

export const amounts = (amount, table, condition = "true") =>
  `select orgId, itemId, ${amount} as amount from ${table} where ${condition}`;

/** The items where `recorded`, an expression of the item `i`, differs from the sum of some `amounts`. */
export const itemsAgainst = (recorded, sources, condition = "true") =>
  rowsOf(`
    select o.name as organization, i.id, i.nomenclature, ${recorded} as recorded, coalesce(t.total, 0) as expected
    from items i
    join organizations o on o.id = i.orgId
    left join (
      select orgId, itemId, sum(amount) as total from (${sources.join(" union all ")}) amounts group by orgId, itemId
    ) t on t.orgId = i.orgId and t.itemId = i.id
    where ${condition} and ${recorded} != coalesce(t.total, 0)`);

export const itemsAgainstLedger = itemsAgainst("i.quantity", [amounts("delta", "transactions")]);

const serialsOnHand = amounts("1000", "serials", "status = 'on_hand'");
export const itemsAgainstSerials = itemsAgainst("i.quantity", [serialsOnHand], "i.category = 'serialized'");

export const lotsAgainstItems = rowsOf(`
  select o.name as organization, i.id, i.nomenclature, i.quantity, i.quantityInLots, coalesce(l.total, 0) as total
  from items i
  join organizations o on o.id = i.orgId
  left join (select orgId, itemId, sum(quantity) as total, min(quantity) as least from lots group by orgId, itemId) l
    on l.orgId = i.orgId and l.itemId = i.id
  where l.total > i.quantity or l.least < 0 or coalesce(i.quantityInLots, 0) != coalesce(l.total, 0)`);

export const brokenBalances = rowsOf(`
  select o.name as organization, t.id, t.nomenclature, t.balance as recorded, t.expected
  from (
    select orgId, id, nomenclature, balance,
      delta + coalesce(lag(balance) over (partition by orgId, itemId order by version, line), 0) as expected
    from transactions
  ) t
  join organizations o on o.id = t.orgId
  where t.balance != t.expected or t.balance < 0`);

export const wrongStockCounts = rowsOf(`
  select o.name as organization, c.sectionId, c.category
  from (
    select orgId, sectionId, category, items, low from stockCounts
    union all
    select orgId, sectionId, category, -1, -(minLevel > 0 and quantity <= minLevel) from items where deletedAt is null
  ) c
  join organizations o on o.id = c.orgId
  group by o.id, o.name, c.sectionId, c.category
  having sum(c.items) != 0 or sum(c.low) != 0`);

export const organizationsWithoutAdmin = rowsOf(`
  select o.name as organization from organizations o
  where not exists (select 1 from memberships m where m.orgId = o.id and m.role = 'admin' and m.status = 'active')`);

export const countRows = async (db, table) =>
  (await db.selectFrom(table).select(db.fn.countAll().as("count")).executeTakeFirst()).count;

/** What SQLite finds wrong with its own file. */
export async function fileDamage(db) {
  const findings = isSqlite(db) ? await query(db, "pragma integrity_check(5)", []) : [];
  return findings.map((finding) => finding.integrity_check).filter((finding) => finding !== "ok");
}
