import { amounts, itemsAgainst, rowsOf } from "./audit.js";

// Each of these finds the items whose custody does not add up. Quantities are in thousandths.

export const outAgainstLoans = itemsAgainst("i.quantityOut", [amounts("quantity", "loans", "isOpen = 1")]);

export const outAgainstLedger = itemsAgainst("i.quantityOut", [
  amounts("outDelta", "transactions", "outDelta != 0"),
  amounts("issued", "loans", "isCarriedOver = 1"),
]);

export const missingAgainstIncidents = itemsAgainst("i.quantityMissing", [
  amounts("quantity", "incidents", "isOpen = 1 and componentId is null"),
]);

export const missingAgainstLedger = itemsAgainst("i.quantityMissing", [
  amounts("missingDelta", "transactions", "missingDelta != 0"),
  amounts("reported", "incidents", "isCarriedOver = 1"),
]);

/** Lending, taking back, losing and finding change the number owned only by what came back unrecorded or unlisted. */
export const toolsFromNowhere = itemsAgainst("0", [
  amounts(
    "delta + outDelta + missingDelta",
    "transactions",
    `outDelta is not null and type in ('issue', 'turn_in', 'lost', 'broken', 'restock')
      and fitted is null and coalesce(basis, '') != 'unlisted'`,
  ),
  amounts("-quantity - extra", "unrecordedReturns", "serialId is null"),
]);

/** A serial leaves the number owned when it is fitted, and rejoins it when it comes off, unless it leaves the unit then. */
export const fittedAgainstLedger = itemsAgainst("0", [
  amounts("1000", "serials", "isFitted = 1"),
  amounts("delta + outDelta + missingDelta", "transactions", "fitted = 1"),
  amounts("1000", "transactions", "fitted = 1 and type = 'adjust' and serialStatus = 'turned_in'"),
]);

const RISE = "t.delta + t.outDelta + t.missingDelta";

/** What was out, lost or broken at the time of the line `t`, as the ledger then stood. */
const AWAY_THEN = `i.quantityOut + i.quantityMissing - (
  select coalesce(sum(e.outDelta + e.missingDelta), 0) from transactions e
  where e.orgId = t.orgId and e.itemId = t.itemId and (e.occurredAt > t.occurredAt or e.version > t.version))`;

/**
 * The tools that an adjustment added with no lead's word: not as an `extra`, nor as a count's surplus when none was
 * away. A line that a late entry explains may only give back what was taken off. Release 0.2.0 kept no such reasons.
 */
export const toolsAddedWithoutWord = rowsOf(`
  select organization, id, nomenclature, unasked + case when givenBack > taken then givenBack - taken else 0 end as expected
  from (
    select o.name as organization, i.id, i.nomenclature,
      sum(case when ${RISE} <= 0 or t.explainedBy is not null or t.basis = 'extra' or t.version <= o.shelfRulesAfter then 0
        when t.basis = 'count' and ${AWAY_THEN} <= 0 then 0
        else ${RISE} end) as unasked,
      sum(case when t.explainedBy is not null then ${RISE} else 0 end) as givenBack,
      sum(case when t.explainedBy is null and ${RISE} < 0 then -(${RISE}) else 0 end) as taken
    from items i
    join organizations o on o.id = i.orgId
    join transactions t on t.orgId = i.orgId and t.itemId = i.id
    where t.outDelta is not null and t.type in ('adjust', 'write_off')
    group by o.id, o.name, i.id, i.nomenclature
  ) totals
  where unasked > 0 or givenBack > taken`);

export const serialsAgainstCustody = rowsOf(`
  select o.name as organization, s.id, s.serialNumber from serials s
  join organizations o on o.id = s.orgId
  join items i on i.orgId = s.orgId and i.id = s.itemId and i.deletedAt is null
  left join loans l on l.orgId = s.orgId and l.id = s.issueId and l.isOpen = 1 and l.serialId = s.id and l.holder = s.holder
  left join incidents n on n.orgId = s.orgId and n.id = s.incidentId and n.isOpen = 1
  where (s.status = 'issued') != (l.id is not null) + s.isFitted
    or (s.status in ('unserviceable', 'lost')) != (n.id is not null)`);
