import { newId } from "../platform/ids";
import { undoOf } from "../queries/undo";
import { showConfirmation } from "../stores/confirmation";
import { currentEngine } from "../stores/engines";
import { submitChanges } from "./queue";

/** Posts the opposite of each transaction, all or none, and confirms that. */
export async function undoTransactions(transactions) {
  const { view } = currentEngine().snapshot();
  const handoverId = transactions.length > 1 ? newId() : undefined;
  const changes = transactions.map((transaction) => ({ ...undoOf(view, transaction), clientId: newId(), handoverId }));
  await submitChanges(changes);
  showConfirmation(changes.map(({ clientId }) => clientId));
}
