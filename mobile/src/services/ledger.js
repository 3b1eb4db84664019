export const fetchTransactionPage = (client, params) => client.get("/transactions", { params });
