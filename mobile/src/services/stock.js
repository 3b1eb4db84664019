export const fetchStockPage = (client, params) => client.get("/stock", { params });
