import { TRANSACTIONS_IN_FIRST_PULL } from "@benchstock/domain/changes/index.js";
import { useCallback } from "react";
import { loadTransactions } from "../../hooks/useLedger";
import { useLoad } from "../../hooks/useLoad";
import { useIsOffline } from "../../hooks/useSnapshot";
import { latestOf } from "../../queries/ledger";

const SHOWN = 10;

/** The ten latest of some sections. A quiet section's may be older than any on the device, and come from the server. */
export function useLatestTransactions(view, sectionIds) {
  const isOffline = useIsOffline();
  const onDevice = view.transactions();
  const held = onDevice.filter(({ sectionId }) => sectionIds?.includes(sectionId) ?? true).slice(0, SHOWN);
  // A device that holds fewer than a first pull brings has the whole ledger.
  const isShort = held.length < SHOWN && onDevice.length >= TRANSACTIONS_IN_FIRST_PULL;
  const section = isShort && !isOffline ? sectionIds.join() : null;
  const { data } = useLoad(
    useCallback(async () => section && loadTransactions({ section, limit: SHOWN, totals: false }), [section]),
  );
  return { transactions: latestOf(held, data?.transactions, SHOWN), mayLackOlder: isShort && !data };
}
