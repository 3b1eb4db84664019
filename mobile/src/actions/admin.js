import { ignoreFailure } from "../platform/ignoreFailure";
import * as admin from "../services/admin";
import { fetchOrganization, updateOrganization } from "../services/organizations";
import { syncNow } from "../stores/engines";
import { currentClient, refreshStatus, useSession } from "../stores/session";

const currentOrgId = () => useSession.getState().orgId;

async function thenSync(request) {
  const answer = await request;
  if (currentOrgId()) syncNow();
  return answer;
}

/** The sections, and the members with those who wait to join. */
export async function loadRoster() {
  const [{ members }, { sections }] = await Promise.all([
    admin.fetchMembers(currentClient()),
    admin.fetchSections(currentClient()),
  ]);
  return { sections, members: members.filter(({ status }) => status !== "removed") };
}

export const loadMemberEvents = (after) => admin.fetchMemberEvents(currentClient(), after);
export const loadOrganization = () => fetchOrganization(currentClient(), currentOrgId());
export const renameOrganization = (fields) => thenSync(updateOrganization(currentClient(), currentOrgId(), fields));

/** Refused as `out_of_date` unless the member is still as the caller saw them. */
export async function updateMember({ id, userId, version }, edits) {
  await thenSync(admin.updateMember(currentClient(), id, { ...edits, expectedVersion: version }));
  if (userId === useSession.getState().user?.id) await ignoreFailure(refreshStatus());
}

export const createSection = (name) => thenSync(admin.createSection(currentClient(), name));
export const renameSection = (id, name) => thenSync(admin.renameSection(currentClient(), id, name));
export const deleteSection = (id) => thenSync(admin.deleteSection(currentClient(), id));
export const loadDevices = () => admin.fetchDevices(currentClient());
export const endDevice = (id) => admin.endDevice(currentClient(), id);
export const regenerateJoinCode = () => admin.regenerateJoinCode(currentClient(), currentOrgId());
