import { ignoreFailure } from "../platform/ignoreFailure";
import * as organizations from "../services/organizations";
import {
  accountClient,
  clientFor,
  isActive,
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

/** An earlier try may have worked though its answer was lost, so the user's own organization of that name is reused. */
export async function createOrganization({ name, unitCode }) {
  await refreshStatus();
  const founded = useSession
    .getState()
    .memberships.find(
      (held) => isActive(held) && held.role === "admin" && held.orgName === name && held.unitCode === unitCode,
    );
  if (founded) return organizations.fetchOrganization(clientFor(founded.orgId), founded.orgId);
  return thenRefresh(organizations.createOrganization(accountClient(), { name, unitCode }));
}

export const joinOrganization = (joinCode) => thenRefresh(organizations.joinOrganization(accountClient(), joinCode));

export async function openOrganization(orgId) {
  if (!membershipOf(useSession.getState(), orgId)) await refreshStatus();
  await switchOrganization(orgId);
}
