import { sql } from "kysely";
import { isSqlite } from "../engine.js";

const REFUSAL = "'A transaction cannot be changed or deleted.'";

// A MySQL account may lack the right to make triggers. `benchstock verify` then says that they are missing.
const TOLERATED = ["ER_TRG_ALREADY_EXISTS", "ER_TABLEACCESS_DENIED_ERROR", "ER_BINLOG_CREATE_ROUTINE_NEED_SUPER"];

export async function up(db) {
  const refuse = isSqlite(db)
    ? `begin select raise(abort, ${REFUSAL}); end`
    : `signal sqlstate '45000' set message_text = ${REFUSAL}`;
  for (const action of ["update", "delete"]) {
    await sql
      .raw(`create trigger transactions_no_${action} before ${action} on transactions for each row ${refuse}`)
      .execute(db)
      .catch((error) => {
        if (!TOLERATED.includes(error.code)) throw error;
      });
  }
}
