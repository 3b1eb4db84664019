import { inTransaction } from "./connection.js";
import { orUpdate } from "./engine.js";

/** A value that every process of this installation shares. The first to ask decides it. */
export function installationValue(db, name, valueIfUnset) {
  return inTransaction(db, async (trx) => {
    await orUpdate(trx, trx.insertInto("installation").values({ name, value: valueIfUnset }), ["name"], {
      name,
    }).execute();
    return (await trx.selectFrom("installation").select("value").where("name", "=", name).executeTakeFirst()).value;
  });
}
