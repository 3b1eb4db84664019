export const fetchItemHistory = (client, item, limit) => client.get("/transactions", { params: { item, limit } });
