import { fetchEditsOfItem, fetchLoansOfPerson } from "../services/history";
import { currentClient } from "../stores/session";

/** A device keeps open loans only. Gives `{loans, next}`. */
export const loadLoansOfPerson = (personId, limit) => fetchLoansOfPerson(currentClient(), personId, { limit });

export const loadEditsOfItem = async (itemId, limit) =>
  (await fetchEditsOfItem(currentClient(), itemId, { limit })).edits;
