import { useCallback } from "react";
import { useLoad } from "../../hooks/useLoad";
import { useIsOffline } from "../../stores/inventory";
import { loadLatestTransactions } from "../../stores/summaries";

const SHOWN = 10;
// A device that holds fewer than a first pull brings has the whole ledger.
const IN_A_FIRST_PULL = 1000;

const newestFirst = (a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt);

/** The ten latest of some sections. A quiet section's may be older than any on the device, and come from the server. */
export function useLatestTransactions(view, sectionIds) {
  const isOffline = useIsOffline();
  const onDevice = view.transactions();
  const held = onDevice.filter(({ sectionId }) => sectionIds?.includes(sectionId) ?? true).slice(0, SHOWN);
  const isShort = held.length < SHOWN && onDevice.length >= IN_A_FIRST_PULL;
  const asked = isShort && !isOffline ? sectionIds.join() : null;
  const { data } = useLoad(useCallback(async () => asked && loadLatestTransactions(asked.split(","), SHOWN), [asked]));
  const older = (data ?? []).filter(({ id }) => !held.some((transaction) => transaction.id === id));
  return { transactions: [...held, ...older].sort(newestFirst).slice(0, SHOWN), mayLackOlder: isShort && !data };
}
