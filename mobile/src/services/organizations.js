export const createOrganization = (client, body) => client.post("/orgs", body);
export const joinOrganization = (client, joinCode) => client.post("/orgs/join", { joinCode });
export const fetchOrganization = (client, orgId) => client.get(`/orgs/${orgId}`);
export const updateOrganization = (client, orgId, fields) => client.patch(`/orgs/${orgId}`, fields);
export const leaveOrganization = (client, orgId, expectedVersion) =>
  client.post(`/orgs/${orgId}/leave`, { expectedVersion });
