import { Refusal } from "@benchstock/domain/errors.js";
import { AppState } from "react-native";
import { t } from "../i18n";
import { ignoreFailure } from "../platform/ignoreFailure";
import { onPageInput } from "../platform/pageKeys";
import { hashPin, pinMatches } from "../platform/pinHash";
import { fetchClerkToken } from "../services/accounts";
import { createClient } from "../services/client";
import { hideConfirmation } from "../stores/confirmation";
import { deviceIdFor } from "../stores/deviceId";
import { endToken, forgetUser, membershipOf, useSession } from "../stores/session";
import { canUnlock, changeClerk, changeShared, clerkOf, clerksOf, lockDevice, seatClerk } from "../stores/sharedDevice";
import { openAccount } from "./accounts";

export const MOST_WRONG_TRIES = 5;
export const IDLE_MS = 5 * 60_000;
const LOOK_FOR_IDLE_MS = 5000;

/** Trades an account's session for one that reaches only the inventory. */
async function enlist({ server, token, user }, { orgId, deviceId, deviceName }, pin) {
  const client = createClient({ server, getToken: () => token });
  const granted = await fetchClerkToken(client, { orgId, deviceId, deviceName });
  return { user, ...granted, pin: await hashPin(pin), wrongTries: 0 };
}

/** Makes this device a shared one for the organization on screen, with its user as the first clerk. */
export async function shareDevice({ deviceName, pin }) {
  const session = useSession.getState();
  const { orgId, orgName, unitCode } = membershipOf(session);
  const deviceId = await deviceIdFor(`${session.server} shared in ${orgId}`);
  const shared = { deviceId, deviceName, orgId, orgName, unitCode };
  await forgetUser({ orgId, shared: { ...shared, clerks: [await enlist(session, shared, pin)] } });
  endToken(session.server, session.token);
}

/** Also for a clerk who signs in again. The account's own token is never stored. */
export async function addClerk({ email, password, pin }) {
  const { server, shared } = useSession.getState();
  const account = await openAccount({ server, email, password });
  try {
    if (account.user.emailVerified && !membershipOf(account, shared.orgId)) {
      throw new Refusal("not_a_member", { message: t("shared.add.notAMember", { name: shared.orgName }) });
    }
    const clerk = await enlist(account, shared, pin);
    const others = clerksOf(useSession.getState()).filter(({ user }) => user.id !== clerk.user.id);
    await changeShared({ clerks: [...others, clerk] });
    takeSeat(clerk.user.id);
  } finally {
    endToken(server, account.token);
  }
}

/** Their unsent work stays, and goes when they are added again or a lead sends it to review. */
export async function removeClerk(userId) {
  const { server } = useSession.getState();
  const token = clerkOf(userId)?.token;
  await changeShared({ clerks: clerksOf(useSession.getState()).filter(({ user }) => user.id !== userId) });
  if (token) endToken(server, token);
}

/** Each clerk's unsent work then waits on this device for them to sign in. */
export async function stopSharing() {
  const session = useSession.getState();
  await forgetUser({ shared: null });
  for (const { token } of clerksOf(session)) if (token) endToken(session.server, token);
}

let lastInputAt = 0;

const isIdle = () => Math.abs(Date.now() - lastInputAt) >= IDLE_MS;
const lockIfIdle = () => isIdle() && lockDevice();

/** Timers stand still while a device sleeps, so the touch that wakes it must not count as the last clerk's. */
export function noteInput() {
  lockIfIdle();
  lastInputAt = Date.now();
}

function takeSeat(userId) {
  lastInputAt = Date.now();
  hideConfirmation();
  seatClerk(userId);
}

/** Resolves to whether the clerk is now at the screen. */
export async function unlock(userId, pin) {
  const isRight = canUnlock(clerkOf(userId)) && (await pinMatches(pin, clerkOf(userId).pin));
  // A pull or another tab may have had news of them meanwhile.
  const clerk = clerkOf(userId);
  if (!canUnlock(clerk)) return false;
  if (isRight) {
    ignoreFailure(changeClerk(userId, { wrongTries: 0 }));
    takeSeat(userId);
    return true;
  }
  const wrongTries = clerk.wrongTries + 1;
  await ignoreFailure(changeClerk(userId, { wrongTries, pin: wrongTries < MOST_WRONG_TRIES ? clerk.pin : null }));
  return false;
}

export function startLocking() {
  let timer;
  useSession.subscribe(({ shared, user }) => {
    if (shared && user) timer ??= setInterval(lockIfIdle, LOOK_FOR_IDLE_MS);
    else timer = clearInterval(timer);
  });
  AppState.addEventListener("change", lockIfIdle);
  onPageInput(noteInput);
}
