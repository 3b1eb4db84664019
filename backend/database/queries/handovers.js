import { transactions } from "../tables.js";

const MOST_LINES = 1000;

export const linesOfHandover = (db, orgId, handoverId) =>
  transactions.where(db, orgId, `handoverId = ? order by version, line limit ${MOST_LINES}`, [handoverId]);
