import * as admin from "../services/admin";
import { fetchOrganization } from "../services/organizations";
import { syncNow } from "./inventory";
import { clientFor, refreshStatus, useSession } from "./session";

const currentOrgId = () => useSession.getState().orgId;
const client = () => clientFor(currentOrgId());

async function thenSync(request) {
  const answer = await request;
  if (currentOrgId()) syncNow();
  return answer;
}

/** The sections, and the members with those who wait to join. */
export async function loadRoster() {
  const [{ members }, { sections }] = await Promise.all([admin.fetchMembers(client()), admin.fetchSections(client())]);
  return { sections, members: members.filter(({ status }) => status !== "removed") };
}

export const loadMemberEvents = (after) => admin.fetchMemberEvents(client(), after);
export const loadJoinCode = async () => (await fetchOrganization(client(), currentOrgId())).joinCode;

export async function updateMember({ id, userId }, edits) {
  await thenSync(admin.updateMember(client(), id, edits));
  if (userId === useSession.getState().user?.id) await Promise.allSettled([refreshStatus()]);
}

export const createSection = (name) => thenSync(admin.createSection(client(), name));
export const renameSection = (id, name) => thenSync(admin.renameSection(client(), id, name));
export const deleteSection = (id) => thenSync(admin.deleteSection(client(), id));
export const regenerateJoinCode = () => admin.regenerateJoinCode(client(), currentOrgId());
