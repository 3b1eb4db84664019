import { fetchTransactionPage } from "../services/ledger";
import { currentClient } from "../stores/session";

/** The device holds only the organization's latest transactions, so an item's own come from the server. */
export const loadItemHistory = async (item, limit) =>
  (await fetchTransactionPage(currentClient(), { item, limit, totals: false })).transactions;
