import { v7 as uuid } from "uuid";
import { invalidField, Refusal } from "#domain/errors.js";
import { deleteOtherSessions, deleteSessions, findUser, lockUser, toUser } from "../database/queries/accounts.js";
import { inTransaction } from "../database/connection.js";
import { isDuplicate } from "../database/engine.js";
import { asOnlyWriter } from "../database/journal/commit.js";
import { ACCOUNTS } from "../database/journal/entries.js";
import { clearHits } from "../database/queries/limits.js";
import { deleteLinks, verificationMailOf } from "../database/queries/links.js";
import { membershipsOfUser } from "../database/queries/organizations.js";
import { attempt, EMAIL_COOLDOWN, WRONG_GUESSES } from "./limits.js";
import { mailResetLink, mailVerificationLink, useLink } from "./links.js";
import { recordNewName } from "./members.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import { startSession } from "./sessions.js";
import { forgiveAllGuesses, guessLimitOf, recognize, remember } from "./signInSources.js";

/** A reset may have ended every session while a password was being checked. */
const stillHasPassword = async (trx, { id, passwordHash }) => (await lockUser(trx, id)).passwordHash === passwordHash;

/** Creates an account and its first session. */
export async function createAccount(services, { email, passwordHash, displayName, emailVerified = false, ...source }) {
  const user = {
    id: uuid(),
    email,
    passwordHash,
    emailVerified: Number(emailVerified),
    displayName: displayName || email.split("@")[0].slice(0, 80),
    createdAt: Date.now(),
  };
  try {
    return await asOnlyWriter(services.db, ACCOUNTS, async ({ trx, save }) => {
      await save(["users", user]);
      await remember(trx, user, source);
      return { token: await startSession(services, trx, user.id), user: toUser(user) };
    });
  } catch (error) {
    throw isDuplicate(error) ? new Refusal("email_taken") : error;
  }
}

export async function sendVerification(services, userId) {
  const user = await findUser(services.db, "id", userId);
  await attempt(services.db, `verify:${user.email}`, EMAIL_COOLDOWN);
  if (!user.emailVerified) await mailVerificationLink(services, user);
}

export async function signUp(services, fields) {
  const account = await createAccount(services, { ...fields, passwordHash: await hashPassword(fields.password) });
  await sendVerification(services, account.user.id);
  return account;
}

export async function signIn(services, { email, password, ...source }) {
  const { db } = services;
  const limit = guessLimitOf(email, await recognize(db, email, source));
  await attempt(db, limit, WRONG_GUESSES);
  const user = await findUser(db, "email", email);
  if (!(await passwordMatches(password, user?.passwordHash))) throw new Refusal("wrong_credentials");
  const token = await inTransaction(db, async (trx) => {
    if (!(await stillHasPassword(trx, user))) throw new Refusal("wrong_credentials");
    await remember(trx, user, source);
    return startSession(services, trx, user.id);
  });
  await clearHits(db, [limit]);
  return { token, user: toUser(user) };
}

export async function accountStatus({ db, mailer }, userId) {
  const user = toUser(await findUser(db, "id", userId));
  return {
    user,
    memberships: await membershipsOfUser(db, userId),
    mailDelivery: mailer.delivery,
    verificationMail: user.emailVerified ? undefined : await verificationMailOf(db, userId),
  };
}

export const verifyEmail = ({ db }, { token }) =>
  asOnlyWriter(db, ACCOUNTS, async ({ trx, save }) =>
    save(["users", { id: await useLink(trx, "verify", token), emailVerified: 1 }]),
  );

export async function sendPasswordReset(services, { email }) {
  await attempt(services.db, `reset:${email}`, EMAIL_COOLDOWN);
  const user = await findUser(services.db, "email", email);
  if (user) await mailResetLink(services, user);
}

export async function resetPassword({ db }, { token, password }) {
  const passwordHash = await hashPassword(password);
  const { email } = await asOnlyWriter(db, ACCOUNTS, async ({ trx, save }) => {
    const userId = await useLink(trx, "reset", token);
    // The link came by mail, so it proves the address too.
    await save(["users", { id: userId, passwordHash, emailVerified: 1 }]);
    await deleteSessions(trx, "userId", userId);
    return findUser(trx, "id", userId);
  });
  await forgiveAllGuesses(db, email);
}

/** Ends the account's other sessions and its reset links. */
export async function changePassword({ db }, { userId, sessionId }, { currentPassword, password }) {
  const limit = `password:${sessionId}`;
  const wrongPassword = () => invalidField("currentPassword", "This is not your current password.");
  await attempt(db, limit, WRONG_GUESSES);
  const user = await findUser(db, "id", userId);
  const isTheirs = (given) => passwordMatches(given, user.passwordHash);
  if (!(await isTheirs(currentPassword))) {
    const refusal = wrongPassword();
    // When a change is repeated after a lost answer, the new password is already the current one.
    if (await isTheirs(password))
      refusal.details.password = "This is already your password. If you just tried to set it, that worked.";
    throw refusal;
  }
  const passwordHash = await hashPassword(password);
  await asOnlyWriter(db, ACCOUNTS, async ({ trx, save }) => {
    if (!(await stillHasPassword(trx, user))) throw wrongPassword();
    await save(["users", { id: userId, passwordHash }]);
    await deleteOtherSessions(trx, userId, sessionId);
    await deleteLinks(trx, userId, "reset");
  });
  await clearHits(db, [limit]);
  await forgiveAllGuesses(db, user.email);
}

export async function changeDisplayName(services, caller, { displayName }) {
  const { db } = services;
  if (displayName !== caller.displayName) {
    await recordNewName(services, caller, displayName);
    await asOnlyWriter(db, ACCOUNTS, ({ save }) => save(["users", { id: caller.userId, displayName }]));
  }
  return toUser(await findUser(db, "id", caller.userId));
}
