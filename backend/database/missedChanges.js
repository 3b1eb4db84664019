import { query } from "./table.js";

// An imported change has a version 8 uuid. An outcome has no time, so the rows that it wrote date it.
const MISSED_SQL = `
  with lastOld as materialized (
    select orgId, max(version) as version from (
      select orgId, version from present.transactions where createdAt < ?
      union all select orgId, version from present.items where updatedAt < ?
    ) group by orgId
  )
  select case
      when substr(o.clientId, 15, 1) = '8' then 'imported'
      when not exists (
        select 1 from main.memberships m where m.orgId = o.orgId and m.userId = o.userId and m.status = 'active'
      ) then 'byFormerMembers'
      when o.version <= (select version from lastOld where orgId = o.orgId) then 'tooOld'
      else 'resendable'
    end as fate, count(*) as changes
  from present.outcomes o
  where not exists (select 1 from main.outcomes b where b.orgId = o.orgId and b.clientId = o.clientId)
  group by fate
  union all
  select 'toMembers', count(*) from present.memberEvents e
  where not exists (
    select 1 from main.memberEvents b where b.orgId = e.orgId and b.version = e.version and b.createdAt = e.createdAt
  )`;

/**
 * Counts the changes that the present SQLite database has and a restored one lacks, as
 * `{imported?, byFormerMembers?, tooOld?, toMembers, resendable?}`. Devices no longer keep those from before `keptSince`.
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
