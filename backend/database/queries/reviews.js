import { can, canSomewhere } from "#domain/permissions.js";
import { query } from "../table.js";
import { reviews } from "../tables.js";

// Each of these is answered from the index of open reviews, without reading a review that it does not give.

const OPEN = "from reviews where orgId = ? and state = 'open'";
const marks = (values) => values.map(() => "?").join();

/** `canSeeReview` in SQL, as `[condition, values]`. */
function visibleTo(member) {
  if (can(member, "settleReviews")) return ["true", []];
  if (!canSomewhere(member, "settleReviews")) return ["userId = ?", [member.userId]];
  const led = member.sectionIds;
  const inASubject = led.map(() => "instr(subjects, ?) > 0").join(" or ");
  return [
    `(userId = ? or sectionId is null or sectionId in (${marks(led)}) or (subjects is not null and (${inASubject})))`,
    [member.userId, ...led, ...led.map((sectionId) => `"sectionId":"${sectionId}"`)],
  ];
}

/** The open reviews that are a member's to see, in order of id. */
export async function findOpenReviews(db, member, { after = "", limit }) {
  const [isVisible, values] = visibleTo(member);
  const sql = `select id ${OPEN} and ${isVisible} and +id > ? order by +id limit ?`;
  const found = await query(db, sql, [member.orgId, ...values, after, limit]);
  const ids = found.map(({ id }) => id);
  const rows = await reviews.whereIn(db, member.orgId, "id", ids);
  return rows.sort((one, other) => (one.id < other.id ? -1 : 1));
}

// The inner groups follow the index, which leaves few rows to sort.
const bySection = (db, orgId, [condition, values]) =>
  query(
    db,
    `select sectionId, sum(reviews) as figure from (
      select sectionId, count(*) as reviews ${OPEN} and ${condition} group by userId, sectionId
    ) as counted group by sectionId`,
    [orgId, ...values],
  );

/** Resolves to `{sectionId, figure}` for each section that has any. */
export const countOpenReviews = (db, { orgId }) => bySection(db, orgId, ["true", []]);

export function countUnreadableReviews(db, member) {
  if (can(member, "settleReviews")) return [];
  const [isVisible, values] = visibleTo(member);
  return bySection(db, member.orgId, [`not ${isVisible}`, values]);
}

export const countOpenReviewsBy = async (db, orgId, userId) =>
  (await query(db, `select count(*) as reviews ${OPEN} and userId = ?`, [orgId, userId]))[0].reviews;
