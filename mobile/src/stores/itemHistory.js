import { fetchItemHistory } from "../services/itemHistory";
import { clientFor, useSession } from "./session";

/** The device holds only the organization's latest transactions, so an item's own come from the server. */
export const loadItemHistory = async (itemId, limit) =>
  (await fetchItemHistory(clientFor(useSession.getState().orgId), itemId, limit)).transactions;
