import { ignoreFailure } from "../platform/ignoreFailure";
import * as accounts from "../services/accounts";
import { createClient } from "../services/client";
import { cooldownKey, sendWithCooldown, startCooldown } from "../stores/cooldowns";
import { accountClient, beginSession, refreshStatus, useSession } from "../stores/session";

const guestClient = (server = useSession.getState().server) => createClient({ server });

// The call before it has already succeeded, and polling catches up if this one fails.
const catchUp = () => ignoreFailure(useSession.getState().token && refreshStatus());

export async function signIn({ server, ...credentials }) {
  const { token } = await accounts.signIn(guestClient(server), credentials);
  const status = await accounts.fetchStatus(createClient({ server, getToken: () => token }));
  await beginSession({ server, token, ...status });
}

export async function signUp({ server, ...account }) {
  const { token, user } = await accounts.signUp(guestClient(server), account);
  await startCooldown(cooldownKey("verify", user.email));
  await beginSession({ server, token, user });
}

export const resendVerification = () =>
  sendWithCooldown(cooldownKey("verify", useSession.getState().user.email), () =>
    accounts.resendVerification(accountClient()),
  );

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
