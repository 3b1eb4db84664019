// A browser sends calls for one address one after another, so each organization's calls get an address of their own.
const about = (orgId, params) => ({ params: { ...params, org: orgId } });

export const fetchSummary = (client, orgId, today) => client.get("/summary", about(orgId, { today }));
export const fetchMatches = (client, orgId, q, limit) => client.get("/sections/search", about(orgId, { q, limit }));
export const fetchLevels = (client, orgId, today) => client.get("/summary/levels", about(orgId, { today }));
export const fetchDailyTotals = (client, params) => client.get("/summary/daily", { params });
