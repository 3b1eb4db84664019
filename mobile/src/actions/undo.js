import { newId } from "../platform/ids";
import { isUndone, undoOf } from "../queries/undo";
import { showConfirmation } from "../stores/confirmation";
import { currentEngine } from "../stores/engines";
import { submitChange } from "./queue";

/** Posts the opposite of each transaction, and confirms that. A second try goes on from where the first failed. */
export async function undoTransactions(transactions) {
  const ids = [];
  for (const transaction of transactions) {
    const { view } = currentEngine().snapshot();
    if (transactions.length > 1 && isUndone(view, transaction)) continue;
    const clientId = newId();
    await submitChange({ ...undoOf(view, transaction), clientId });
    ids.push(clientId);
  }
  showConfirmation(ids);
}
