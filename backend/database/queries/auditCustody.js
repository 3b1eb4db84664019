import { query } from "../table.js";

// Each of these finds the items whose custody does not add up. Quantities are in thousandths.

/** The items where `recorded`, an expression of the item `i`, differs from the sum of some `{itemId, amount}` rows. */
const itemsAgainst = (recorded, sources) => (db) =>
  query(
    db,
    `select o.name as organization, i.id, i.nomenclature, ${recorded} as recorded, coalesce(t.total, 0) as expected
    from items i
    join organizations o on o.id = i.orgId
    left join (
      select orgId, itemId, sum(amount) as total from (${sources.join(" union all ")}) amounts group by orgId, itemId
    ) t on t.orgId = i.orgId and t.itemId = i.id
    where ${recorded} != coalesce(t.total, 0)`,
    [],
  );

const amounts = (amount, table, condition = "true") =>
  `select orgId, itemId, ${amount} as amount from ${table} where ${condition}`;

export const outAgainstLoans = itemsAgainst("i.quantityOut", [amounts("quantity", "loans", "isOpen = 1")]);

export const outAgainstLedger = itemsAgainst("i.quantityOut", [
  amounts("outDelta", "transactions", "outDelta != 0"),
  amounts("issued", "loans", "isCarriedOver = 1"),
]);

export const missingAgainstIncidents = itemsAgainst("i.quantityMissing", [
  amounts("quantity", "incidents", "isOpen = 1"),
]);

export const missingAgainstLedger = itemsAgainst("i.quantityMissing", [
  amounts("missingDelta", "transactions", "missingDelta != 0"),
  amounts("reported", "incidents", "isCarriedOver = 1"),
]);

/** Lending, taking back, losing and finding change the number owned only by what came back unrecorded. */
export const toolsFromNowhere = itemsAgainst("0", [
  amounts(
    "delta + outDelta + missingDelta",
    "transactions",
    "outDelta is not null and type in ('issue', 'turn_in', 'lost', 'broken', 'restock')",
  ),
  amounts("-quantity", "unrecordedReturns", "serialId is null"),
]);

const SERIALS_SQL = `
  select o.name as organization, s.id, s.serialNumber from serials s
  join organizations o on o.id = s.orgId
  join items i on i.orgId = s.orgId and i.id = s.itemId and i.deletedAt is null
  left join loans l on l.orgId = s.orgId and l.id = s.issueId and l.isOpen = 1 and l.serialId = s.id and l.holder = s.holder
  left join incidents n on n.orgId = s.orgId and n.id = s.incidentId and n.isOpen = 1
  where (s.status = 'issued') != (l.id is not null) or (s.status in ('unserviceable', 'lost')) != (n.id is not null)`;

export const serialsAgainstCustody = (db) => query(db, SERIALS_SQL, []);
