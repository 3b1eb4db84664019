import { ROLES } from "#domain/organizations.js";
import { query } from "../table.js";

// An imported change has a version 8 uuid. An outcome has no time, so the rows that it wrote date it.
const MISSED_SQL = `
  with lastOld as materialized (
    select orgId, max(version) as version from (
      select orgId, version from present.transactions where createdAt < ?
      union all select orgId, version from present.items where updatedAt < ?
    ) group by orgId
  ), rights as (
    select orgId, userId, version, lead(version) over byUser as until, role, sectionNames,
      last_value(role) over byUser as roleNow, last_value(sectionNames) over byUser as sectionNamesNow
    from present.memberEvents where action != 'renamed'
    window byUser as (partition by orgId, userId order by version rows between current row and unbounded following)
  ), lostRights as materialized (
    select * from rights where roleNow != 'admin' and (
      instr('${ROLES}', roleNow) < instr('${ROLES}', role)
      or exists (select value from json_each(sectionNames) except select value from json_each(sectionNamesNow))
    )
  )
  select case
      when substr(o.clientId, 15, 1) = '8' then 'imported'
      when not exists (
        select 1 from main.memberships m where m.orgId = o.orgId and m.userId = o.userId and m.status = 'active'
      ) then 'byFormerMembers'
      when o.version <= (select version from lastOld where orgId = o.orgId) then 'tooOld'
      when exists (
        select 1 from lostRights r
        where r.orgId = o.orgId and r.userId = o.userId and o.version between r.version and r.until
      ) then 'byLostRights'
      else 'resendable'
    end as fate, count(*) as changes
  from present.outcomes o
  where not exists (select 1 from main.outcomes b where b.orgId = o.orgId and b.clientId = o.clientId)
  group by fate
  union all
  select 'toMembers', count(*) from present.memberEvents e
  where not exists (
    select 1 from main.memberEvents b where b.orgId = e.orgId and b.version = e.version and b.createdAt = e.createdAt
  )
  union all
  select 'deletedSections', count(*) from present.sections p join main.sections b using (orgId, id)
  where p.deletedAt is not null and b.deletedAt is null`;

/**
 * Counts the changes that the present SQLite database has and a restored one lacks, as
 * `{imported?, byFormerMembers?, tooOld?, byLostRights?, toMembers, deletedSections, resendable?}`. Devices no longer
 * keep those from before `keptSince`.
 */
export async function countMissedChanges(restored, presentPath, keptSince) {
  await query(restored, "attach ? as present", [presentPath]);
  try {
    const rows = await query(restored, MISSED_SQL, [keptSince, keptSince]);
    return Object.fromEntries(rows.map(({ fate, changes }) => [fate, changes]));
  } finally {
    await query(restored, "detach present", []);
  }
}
