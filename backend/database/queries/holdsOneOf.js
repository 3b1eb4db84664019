import { sql } from "kysely";

/** The condition that a text column holds at least one of some strings. */
export const holdsOneOf = (column, strings) =>
  sql`(${sql.join(
    strings.map((string) => sql`instr(${sql.ref(column)}, ${string}) > 0`),
    sql` or `,
  )})`;
