import { found } from "#domain/errors.js";
import { linesOfHandover } from "../database/queries/handovers.js";
import { markUndone } from "../database/queries/undone.js";
import { signatures } from "../database/tables.js";

export async function readHandover({ db }, { orgId }, id) {
  const transactions = await markUndone(db, orgId, await linesOfHandover(db, orgId, id));
  const signature = (await signatures.byId(db, orgId, id)) ?? null;
  found(transactions[0] ?? signature);
  return { transactions, signature };
}
