export const fetchCount = (client, id) => client.get(`/counts/${id}`);
export const fetchCountPage = (client, params) => client.get("/counts", { params });
export const fetchReorderPage = (client, params) => client.get("/reorder", { params });
