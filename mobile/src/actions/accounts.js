import { ignoreFailure } from "../platform/ignoreFailure";
import * as accounts from "../services/accounts";
import { createClient } from "../services/client";
import { cooldownKey, sendWithCooldown, startCooldown } from "../stores/cooldowns";
import { deviceIdFor } from "../stores/deviceId";
import { accountClient, beginSession, isActive, refreshStatus, useSession } from "../stores/session";
import { readOwnUnsent } from "./unsentWork";

const guestClient = (server = useSession.getState().server) => createClient({ server });

// The call before it has already succeeded, and polling catches up if this one fails.
const catchUp = () => ignoreFailure(useSession.getState().token && refreshStatus());

/** Starts a session on the server, and resolves to its `token` with the account's status. */
export async function openAccount({ server, ...credentials }) {
  const { token } = await accounts.signIn(guestClient(server), { ...credentials, deviceId: await deviceIdFor(server) });
  const status = await accounts.fetchStatus(createClient({ server, getToken: () => token }));
  return { server, token, ...status };
}

/** A user's only organization, unless Org Select has news for them: a request, a departure, or work that is stranded. */
async function onlyOrganizationOf(account) {
  const { user, memberships, departures } = useSession.getState();
  const known = user?.id === account.user.id ? [...memberships, ...departures] : [];
  const unsent = (await readOwnUnsent(account)).map(({ scope }) => scope);
  const orgIds = new Set([...account.memberships, ...known, ...unsent].map(({ orgId }) => orgId));
  return orgIds.size === 1 ? account.memberships.find(isActive)?.orgId : undefined;
}

export async function signIn(fields) {
  const account = await openAccount(fields);
  await beginSession(account, await ignoreFailure(onlyOrganizationOf(account)));
}

export async function signUp({ server, ...account }) {
  const { token, user } = await accounts.signUp(guestClient(server), {
    ...account,
    deviceId: await deviceIdFor(server),
  });
  await startCooldown(cooldownKey("verify", user.email));
  await beginSession({ server, token, user });
}

export async function resendVerification() {
  const key = cooldownKey("verify", useSession.getState().user.email);
  await sendWithCooldown(key, () => accounts.resendVerification(accountClient()));
  await ignoreFailure(useSession.setState({ verificationMail: "sending" }));
  await catchUp();
}

export const requestPasswordReset = ({ server, email }) =>
  sendWithCooldown(cooldownKey("reset", email), () => accounts.requestPasswordReset(guestClient(server), email));

export async function verifyEmail(token) {
  await accounts.verifyEmail(guestClient(), token);
  await catchUp();
}

export async function resetPassword(reset) {
  await accounts.resetPassword(guestClient(), reset);
  await catchUp();
}

export const checkLink = (link) => accounts.checkLink(guestClient(), link);

export const changePassword = (passwords) => accounts.changePassword(accountClient(), passwords);

export async function changeDisplayName(fields) {
  await accounts.updateProfile(accountClient(), fields);
  await catchUp();
}
