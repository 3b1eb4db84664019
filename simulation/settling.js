/** A refusal opens no review if its change was to settle something, and that was settled already or was not there. */

const codeOf = (outcome) => JSON.parse(outcome?.refusal ?? "{}")?.code;

function bearsOut(sqlite, { kind, clientId, replaces, reviewId, countId }, code) {
  const outcomeOf = (id) => sqlite.prepare("select * from outcomes where clientId = ?").get(id ?? "");
  const rowOf = (table, id) => sqlite.prepare(`select * from ${table} where id = ?`).get(id ?? "");
  const outcome = outcomeOf(clientId);
  if (codeOf(outcome) !== code) return false;
  const cameFirst = (other) => other?.version < outcome.version;
  const review = rowOf("reviews", replaces ?? reviewId);
  const rival = outcomeOf(review?.settledBy);
  if (cameFirst(rival) && rival.status < 300) return true;
  if (kind === "review.dismiss") return code === "not_found" && !(review && cameFirst(outcomeOf(reviewId)));
  const settledAs = { "count.finish": ["finished", "posted"], "count.post": ["posted"] }[kind];
  return code === "already_settled" && !!settledAs?.includes(rowOf("counts", countId).state);
}

/** What was refused stays refused after a loss, so it is judged by whichever database refused it. */
export const hadNothingToSettle = ({ server, changes }, outcome) =>
  server.databases().some((sqlite) => bearsOut(sqlite, changes.get(outcome.clientId), codeOf(outcome)));

/** A refused dismissal needs no review of its own: the one that it names stays, until another change settles it. */
export function leftItsReview({ server, changes }, { clientId }) {
  const { kind, reviewId } = changes.get(clientId);
  const review = kind === "review.dismiss" && server.sqlite.prepare("select * from reviews where id = ?").get(reviewId);
  return !!review && review.settledBy !== clientId;
}
