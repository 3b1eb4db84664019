/**
 * The session's `shared` is `{deviceId, deviceName, orgId, orgName, unitCode, clerks}`. A clerk is
 * `{user, membership, token, pin, wrongTries}`, with no `token` once their session has ended and no `pin` after too
 * many wrong tries. Either way they sign in again, and their work stays.
 */
import { ignoreFailure } from "../platform/ignoreFailure";
import { sessionChannel } from "../platform/otherTabs";
import { createClient } from "../services/client";
import { createClerkTransport } from "../sync/clerkTransport";
import { endToken, SIGNED_OUT, useSession } from "./session";

const { getState, setState } = useSession;
const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

export const clerksOf = ({ shared }) => shared?.clerks ?? [];
export const clerkOf = (userId, session = getState()) => clerksOf(session).find(({ user }) => user.id === userId);
export const canUnlock = (clerk) => !!(clerk?.token && clerk.pin);

/** The session's fields with a clerk at the screen. */
function seated({ orgId, orgName, unitCode }, { user, membership, token }) {
  const memberships = [{ ...membership, orgName, unitCode }];
  return { user, token, memberships, orgId, orgTokens: token ? { [orgId]: token } : {}, ended: !token };
}

export const seatClerk = (userId) => void ignoreFailure(setState(seated(getState().shared, clerkOf(userId))));

export function lockDevice() {
  const { shared, user } = getState();
  if (shared && user) ignoreFailure(setState({ ...SIGNED_OUT, orgId: shared.orgId }));
}

// The clerk at the screen follows what a pull or another tab has learnt of them.
useSession.subscribe((session, before) => {
  if (!session.shared || !session.token || session.shared === before.shared) return;
  const clerk = clerkOf(session.user.id, session);
  if (!clerk) return lockDevice();
  const news = Object.entries(seated(session.shared, clerk)).filter(([name, value]) => !isSame(value, session[name]));
  if (news.length) ignoreFailure(setState(Object.fromEntries(news)));
});

/** It holds at once, and resolves when it is stored. */
export async function changeShared(fields) {
  const { shared } = getState();
  if (!shared || isSame(shared, { ...shared, ...fields })) return;
  await setState({ shared: { ...shared, ...fields } });
  sessionChannel.announce();
}

export const changeClerk = (userId, fields) =>
  changeShared({
    clerks: clerksOf(getState()).map((clerk) => (clerk.user.id === userId ? { ...clerk, ...fields } : clerk)),
  });

/** Takes in the names and rights that a pull has brought. */
export function followClerks(organization) {
  if (!organization?.clerks) return;
  const clerks = clerksOf(getState()).map((clerk) => {
    const membership = organization.clerks.find(({ userId }) => userId === clerk.user.id);
    // The cache may be older than a sign-in.
    if (!(membership?.version >= clerk.membership.version)) return clerk;
    return { ...clerk, membership, user: { ...clerk.user, displayName: membership.displayName } };
  });
  ignoreFailure(changeShared({ clerks, orgName: organization.name, unitCode: organization.unitCode }));
}

async function dropToken(token) {
  const clerk = clerksOf(getState()).find((each) => each.token === token);
  if (!clerk) return;
  // A removed member's session would come back to life if they were admitted again.
  endToken(getState().server, token);
  await ignoreFailure(changeClerk(clerk.user.id, { token: null }));
}

export const sharedTransport = createClerkTransport({
  clerks: () => clerksOf(getState()).map(({ user, token }) => ({ userId: user.id, token })),
  clientOf: (token) => createClient({ server: getState().server, getToken: () => token }),
  dropToken,
});
