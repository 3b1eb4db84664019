import { fetchLatestOfSection } from "../services/summaries";
import { clientFor, useSession } from "./session";

/** Up to `limit` of each section's transactions, from the server. */
export async function loadLatestTransactions(sectionIds, limit) {
  const client = clientFor(useSession.getState().orgId);
  const pages = await Promise.all(sectionIds.map((sectionId) => fetchLatestOfSection(client, sectionId, limit)));
  return pages.flatMap((page) => page.transactions);
}
