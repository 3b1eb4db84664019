import { ignoreFailure } from "../platform/ignoreFailure";
import * as accounts from "../services/accounts";
import { createClient } from "../services/client";
import { cooldownKey, sendWithCooldown, startCooldown } from "../stores/cooldowns";
import { deviceIdFor } from "../stores/deviceId";
import { accountClient, beginSession, refreshStatus, useSession } from "../stores/session";

const guestClient = (server = useSession.getState().server) => createClient({ server });

// The call before it has already succeeded, and polling catches up if this one fails.
const catchUp = () => ignoreFailure(useSession.getState().token && refreshStatus());

/** Starts a session on the server, and resolves to its `token` with the account's status. */
export async function openAccount({ server, ...credentials }) {
  const { token } = await accounts.signIn(guestClient(server), { ...credentials, deviceId: await deviceIdFor(server) });
  const status = await accounts.fetchStatus(createClient({ server, getToken: () => token }));
  return { server, token, ...status };
}

export const signIn = async (fields) => beginSession(await openAccount(fields));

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
