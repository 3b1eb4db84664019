export const fetchCount = (client, id, after) => client.get(`/counts/${id}`, { params: { after } });
export const fetchCountPage = (client, params) => client.get("/counts", { params });
export const fetchReorderPage = (client, params) => client.get("/reorder", { params });
