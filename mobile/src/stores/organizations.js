import * as organizations from "../services/organizations";
import { accountClient, membershipOf, refreshStatus, switchOrganization, useSession } from "./session";

// A failed refresh must not look like a failed request, or Retry would send the request twice.
async function thenRefresh(request) {
  const answer = await request;
  await Promise.allSettled([refreshStatus()]);
  return answer;
}

export const createOrganization = (fields) => thenRefresh(organizations.createOrganization(accountClient(), fields));

export const joinOrganization = (joinCode) => thenRefresh(organizations.joinOrganization(accountClient(), joinCode));

export async function openOrganization(orgId) {
  if (!membershipOf(useSession.getState(), orgId)) await refreshStatus();
  await switchOrganization(orgId);
}
