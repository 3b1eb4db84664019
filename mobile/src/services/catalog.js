export const fetchCatalogPage = (client, params) => client.get("/niin", { params });
export const searchServerCatalog = async (client, q) => (await client.get("/niin/search", { params: { q } })).records;
export const fetchCatalogStatus = (client) => client.get("/niin/sync");
export const startCatalogJob = (client) => client.post("/niin/sync");
