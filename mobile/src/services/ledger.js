export const fetchTransactionPage = (client, params) => client.get("/transactions", { params });
export const fetchLedgerUsers = async (client) =>
  (await client.get("/members")).members.filter(({ status }) => status !== "pending");
