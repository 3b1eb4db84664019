export const createOrganization = (client, body) => client.post("/orgs", body);
export const joinOrganization = (client, joinCode) => client.post("/orgs/join", { joinCode });
export const fetchOrganization = (client, orgId) => client.get(`/orgs/${orgId}`);
