import { hasFilter } from "@benchstock/domain/ledgerSearch.js";
import { sortedBy } from "@benchstock/domain/order.js";
import { useCallback, useMemo, useState } from "react";
import { exportLedger } from "../actions/ledgerExport";
import { allTransactions, markedBatches, totalsOf, transactionsOnDevice, withDeviceRows } from "../queries/ledger";
import { fetchMembers } from "../services/admin";
import { fetchTransactionPage } from "../services/ledger";
import { currentClient, useSession } from "../stores/session";
import { dayOf } from "../utils/days";
import { useAction } from "./useAction";
import { useLoad } from "./useLoad";
import { useIsOffline, useView } from "./useSnapshot";

export const loadTransactions = (query) => fetchTransactionPage(currentClient(), query);

/** The server's pages so far as one, or undefined. */
function useServerPages(fetchPage, isOffline) {
  const first = useLoad(useCallback(async () => (isOffline ? undefined : fetchPage()), [fetchPage, isOffline]));
  const [grown, setGrown] = useState({});
  const pages = first.data && grown.from === first.data ? grown : first.data;
  const older = useAction(async () => {
    const { transactions, next } = await fetchPage({ after: pages.next });
    setGrown({ from: first.data, transactions: [...pages.transactions, ...transactions], next });
  });
  return { first, pages, older };
}

/** The log under a filter of `GET /transactions`. It is `partial` while only the device's rows can be shown. */
export function useLedger(filter) {
  const view = useView();
  const isOffline = useIsOffline();
  const fetchPage = useCallback((page) => loadTransactions({ ...filter, totals: false, ...page }), [filter]);
  const { first, pages, older } = useServerPages(fetchPage, isOffline);
  const deviceRows = useMemo(() => transactionsOnDevice(view, filter), [view, filter]);
  const rows = useMemo(() => (pages ? withDeviceRows(pages, deviceRows) : deviceRows), [pages, deviceRows]);
  const partial = isOffline || !!first.error;
  // Totals read every match, so the rows do not wait for them.
  const totalled = useLoad(
    useCallback(
      async () => (hasFilter(filter) && first.data ? loadTransactions(filter) : undefined),
      [filter, first.data],
    ),
  );
  // Until the server has answered, the device's totals could pass for the whole.
  const hasTotals = hasFilter(filter) && (partial || !!totalled.data);
  const totals = useMemo(
    () => (hasTotals ? totalsOf(view, totalled.data, deviceRows) : []),
    [view, hasTotals, totalled.data, deviceRows],
  );

  function exportAs(format) {
    const name = `transactions-${dayOf(new Date())}${partial ? "-partial" : ""}`;
    const batches = partial ? [deviceRows] : allTransactions(fetchPage, deviceRows);
    return exportLedger({ name, format }, markedBatches(view, batches), view.item);
  }

  return { rows, totals, totalled, partial, first, older: pages?.next ? older : null, exportAs };
}

/** `{userId, displayName}` of the members, and of anyone else whom the device's transactions name. */
export function useLedgerUsers() {
  const view = useView();
  const isOffline = useIsOffline();
  const members = useLoad(
    useCallback(
      async () => (isOffline || useSession.getState().shared ? null : fetchMembers(currentClient())),
      [isOffline],
    ),
  );
  return useMemo(() => {
    const names = new Map(view.transactions().map(({ userId, userName }) => [userId, userName]));
    for (const { userId, displayName, status } of members.data?.members ?? []) {
      if (status !== "pending") names.set(userId, displayName);
    }
    const users = [...names].map(([userId, displayName]) => ({ userId, displayName }));
    return sortedBy(users, "displayName");
  }, [view, members.data]);
}
