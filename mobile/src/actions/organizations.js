import { ignoreFailure } from "../platform/ignoreFailure";
import * as organizations from "../services/organizations";
import {
  accountClient,
  clientFor,
  forgetMembership,
  membershipOf,
  refreshStatus,
  switchOrganization,
  useSession,
} from "../stores/session";

// A failed refresh must not look like a failed request, or Retry would send the request twice.
async function thenRefresh(request) {
  const answer = await request;
  await ignoreFailure(refreshStatus());
  return answer;
}

/** The user's memberships and requests, as the server has them now. */
export async function loadMemberships() {
  await refreshStatus();
  return useSession.getState().memberships;
}

/** A repeat of the `clientId` gives the first organization. If the names were corrected meanwhile, it takes them. */
export async function createOrganization({ clientId, ...names }) {
  const made = await thenRefresh(organizations.createOrganization(accountClient(), { ...names, clientId }));
  if (made.name === names.name && made.unitCode === names.unitCode) return made;
  const renamed = await thenRefresh(organizations.updateOrganization(clientFor(made.id), made.id, names));
  return { ...renamed, wasCorrected: true };
}

export const joinOrganization = (joinCode) => thenRefresh(organizations.joinOrganization(accountClient(), joinCode));

/** Leaves, or withdraws a request. A request that has been approved meanwhile stays. */
export async function leaveOrganization({ orgId, status, version }) {
  await organizations.leaveOrganization(accountClient(), orgId, status === "pending" ? version : undefined);
  await ignoreFailure(forgetMembership(orgId));
}

export async function openOrganization(orgId) {
  if (!membershipOf(useSession.getState(), orgId)) await refreshStatus();
  await switchOrganization(orgId);
}
