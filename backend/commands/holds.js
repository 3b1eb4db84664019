import { holdOn } from "../database/queries/installation.js";
import { OperatorError } from "../operatorError.js";

const WHY = {
  backup: 'This database is a backup. Put it into service with "benchstock restore".',
  moved: "This database was moved to a MySQL server. Set DATABASE_URL to that server.",
  incomplete: "A copy into this database was cut short. Drop the database, create it again, and repeat the copy.",
};

/** Serving one of these would lose changes, or hand out records that are out of date. */
export async function refuseIfOnHold(db) {
  const hold = await holdOn(db);
  if (hold) throw new OperatorError(WHY[hold]);
}
