import { allPages } from "./paging";

export async function fetchMembers(client) {
  const pages = await allPages((after) => client.get("/members", { params: { after } }));
  return { members: pages.flatMap(({ members }) => members) };
}

export const fetchMemberEvents = (client, after) => client.get("/members/events", { params: { after } });
export const updateMember = (client, id, edits) => client.patch(`/members/${id}`, edits);

export const fetchSections = (client) => client.get("/sections");
export const createSection = (client, name) => client.post("/sections", { name });
export const renameSection = (client, id, name) => client.patch(`/sections/${id}`, { name });
export const deleteSection = (client, id) => client.delete(`/sections/${id}`);

export const fetchDevices = (client) => client.get("/devices");
export const endDevice = (client, id) => client.delete(`/devices/${id}`);

export const regenerateJoinCode = (client, orgId) => client.post(`/orgs/${orgId}/joincode/regenerate`);
