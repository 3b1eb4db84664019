import { ignoreFailure } from "../platform/ignoreFailure";
import { sessionChannel } from "../platform/otherTabs";
import { defaultServer } from "../platform/serverAddress";
import { fetchOrganizationToken, fetchStatus, signOut as endOnServer } from "../services/accounts";
import { ApiError, createClient, madeAtFirstCall } from "../services/client";
import { createPersistedStore } from "./persisted";

export const SIGNED_OUT = {
  token: null,
  orgTokens: {},
  user: null,
  memberships: [],
  departures: [],
  orgId: null,
  ended: false,
  verificationMail: null,
};

/**
 * An ended session has no `token` but keeps its user, so that signing in again carries on where it stopped.
 * `departures` are the memberships and requests that have ended and that the user is yet to be told of.
 *
 * On a `shared` device, which `sharedDevice.js` describes, the user is the clerk at the screen. That is never stored,
 * so the app starts locked, and each tab has its own.
 */
export const useSession = createPersistedStore({
  name: "session",
  version: 1,
  initial: { server: defaultServer, mailDelivery: null, shared: null, ...SIGNED_OUT },
  toStored: (session) => (session.shared ? { ...session, ...SIGNED_OUT, orgId: session.shared.orgId } : session),
  merge: (stored, current) => ({
    ...current,
    ...(stored?.shared && current.shared ? { shared: stored.shared } : stored),
  }),
});

const { getState, setState, commit } = useSession;
const signOutListeners = new Set();
const clients = new Map();
const tokenRequests = new Map();

export const nameOf = (user) => user.displayName || user.email;
export const isActive = (membership) => membership.status === "active";
const accountOf = ({ server, user }) => `${server} ${user?.id}`;

export const membershipOf = (session, orgId = session.orgId) =>
  session.memberships.find((membership) => membership.orgId === orgId && isActive(membership));

export const keepsCacheOf = (session, orgId) =>
  session.shared ? session.shared.orgId === orgId : !!membershipOf(session, orgId);

/** A shared device goes on syncing while it is locked. */
export const canSync = (session) => !!(session.shared || session.token);

/** The active membership of the organization on screen. */
export const useMembership = () => useSession((session) => membershipOf(session));

/** Which set of screens the session may see. An ended session keeps them while a form holds unsaved input. */
export function stageOf(session, hasUnsavedInput = false) {
  if (!session.token && !(session.ended && hasUnsavedInput)) return session.shared ? "locked" : "signedOut";
  if (!session.user.emailVerified) return "unverified";
  return membershipOf(session) ? "member" : "noOrganization";
}

/** A slow answer may be about a session that has since been replaced. */
async function onTokenRefused(refused) {
  const { token, orgTokens } = getState();
  if ([token, ...Object.values(orgTokens)].includes(refused)) await markEnded();
}

// A client serves one account for good, so that work begun by one user is never sent as the next.
function sessionClient(scope, getToken) {
  const session = getState();
  const account = accountOf(session);
  const key = `${account} ${scope}`;
  if (clients.has(key)) return clients.get(key);
  function ownToken() {
    if (accountOf(getState()) === account && getState().token) return getToken();
    throw new ApiError({ status: 401, code: "signed_out", message: "Sign in again." });
  }
  const connect = () => createClient({ server: session.server, getToken: ownToken, onTokenRefused });
  return clients.set(key, madeAtFirstCall(connect)).get(key);
}

/** For calls about the account itself. A 401 from this client, or from `clientFor`, ends the session. */
export const accountClient = () => sessionClient("account", () => getState().token);

export const clientFor = (orgId) => sessionClient(orgId, () => tokenFor(orgId));

async function requestToken(sessionToken, orgId) {
  const { token } = await fetchOrganizationToken(accountClient(), orgId);
  // The token works whether or not the device has room to remember it.
  if (getState().token === sessionToken) {
    ignoreFailure(setState(({ orgTokens }) => ({ orgTokens: { ...orgTokens, [orgId]: token } })));
  }
  return token;
}

/** An organization's bearer token, fetched when first needed and then kept in `orgTokens`. */
export async function tokenFor(orgId) {
  const { token, orgTokens } = getState();
  if (orgTokens[orgId]) return orgTokens[orgId];
  const key = `${token} ${orgId}`;
  if (!tokenRequests.has(key)) {
    tokenRequests.set(
      key,
      requestToken(token, orgId).finally(() => tokenRequests.delete(key)),
    );
  }
  return tokenRequests.get(key);
}

async function storeIfChanged(update) {
  const session = getState();
  const changes = Object.entries(update).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(session[key]),
  );
  if (changes.length) await setState(Object.fromEntries(changes));
}

function withMemberships(memberships) {
  const { orgId, orgTokens, departures, memberships: before } = getState();
  const isMember = (id) => !!membershipOf({ memberships }, id);
  const hasGone = (earlier) => !memberships.some((held) => held.orgId === earlier.orgId);
  return {
    memberships,
    departures: [...departures, ...before].filter(hasGone),
    orgId: isMember(orgId) ? orgId : null,
    orgTokens: Object.fromEntries(Object.entries(orgTokens).filter(([id]) => isMember(id))),
  };
}

let statusAsked = 0;
let statusApplied = 0;

/** Asks the server for the user and their memberships. */
export async function refreshStatus() {
  const { token, shared } = getState();
  // A clerk's token cannot ask. Each pull says who the clerks are.
  if (shared) return;
  const turn = ++statusAsked;
  const { user, memberships, mailDelivery, verificationMail = null } = await fetchStatus(accountClient());
  if (getState().token !== token || turn < statusApplied) return;
  statusApplied = turn;
  await storeIfChanged({ user, mailDelivery, verificationMail, ...withMemberships(memberships) });
}

/** Takes in news of one membership, such as the role and sections that a pull brought. */
export function updateMembership(orgId, fields) {
  const memberships = getState().memberships.map((held) => (held.orgId === orgId ? { ...held, ...fields } : held));
  return storeIfChanged(withMemberships(memberships));
}

const without = (orgId, memberships) => memberships.filter((membership) => membership.orgId !== orgId);

export const forgetDeparture = (orgId) => setState(({ departures }) => ({ departures: without(orgId, departures) }));

/** For a membership that the user has ended themselves, and so need not be told of. */
export function forgetMembership(orgId) {
  // An answer that is still on its way would bring the membership back.
  statusApplied = ++statusAsked;
  const update = withMemberships(without(orgId, getState().memberships));
  return setState({ ...update, departures: without(orgId, update.departures) });
}

/** Needs no connection. */
export const switchOrganization = (orgId) => commit({ orgId });

export const markEnded = () => storeIfChanged({ token: null, orgTokens: {}, ended: !!getState().user });

/** `listener(session)` is awaited while the session still names its user. */
export function onSignOut(listener) {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

/** Clears the caches, and leaves the device with nobody signed in and with any other `fields`. */
export async function forgetUser(fields) {
  for (const listener of signOutListeners) await listener(getState());
  await commit({ ...SIGNED_OUT, ...fields });
  sessionChannel.announce();
}

/** Opens the session that a sign-in or sign-up answered with, inside the organization `orgId` if that is given. */
export async function beginSession({ server, token, user, memberships = [] }, orgId) {
  if (getState().user && accountOf(getState()) !== accountOf({ server, user })) await forgetUser();
  await commit({
    server,
    token,
    user,
    ended: false,
    ...withMemberships(memberships),
    ...(orgId && { orgId }),
    orgTokens: {},
  });
  sessionChannel.announce();
}

export const endToken = (server, token) => ignoreFailure(endOnServer(createClient({ server, getToken: () => token })));

/** Works offline too: the device forgets the token, and the server's session then runs out unused. */
export async function signOut() {
  const { server, token } = getState();
  await forgetUser();
  if (token) endToken(server, token);
}

/** The client of the organization on screen. */
export const currentClient = () => clientFor(useSession.getState().orgId);
