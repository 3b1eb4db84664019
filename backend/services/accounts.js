import { v7 as uuid } from "uuid";
import { Refusal } from "#domain/errors.js";
import { deleteSessions, findUser, insertUser, stillHasPassword, toUser, updateUser } from "../database/accounts.js";
import { inTransaction } from "../database/connection.js";
import { isDuplicate } from "../database/engine.js";
import { clearHits } from "../database/limits.js";
import { membershipsOfUser } from "../database/organizations.js";
import { attempt, EMAIL_COOLDOWN, WRONG_GUESSES } from "./limits.js";
import { mailLink, useLink } from "./links.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import { startSession } from "./sessions.js";

const signInLimitOf = (email) => `signin:${email}`;

/** Creates an account and its first session. */
export async function createAccount(services, { email, password, displayName, emailVerified = false }) {
  const user = {
    id: uuid(),
    email,
    passwordHash: await hashPassword(password),
    emailVerified: Number(emailVerified),
    displayName: displayName || email.split("@")[0].slice(0, 80),
    createdAt: Date.now(),
  };
  try {
    return await inTransaction(services.db, async (trx) => {
      await insertUser(trx, user);
      return { token: await startSession(services, trx, user.id), user: toUser(user) };
    });
  } catch (error) {
    throw isDuplicate(error) ? new Refusal("email_taken") : error;
  }
}

export async function sendVerification(services, userId) {
  const user = await findUser(services.db, "id", userId);
  await attempt(services.db, `verify:${user.email}`, EMAIL_COOLDOWN);
  if (!user.emailVerified) await mailLink(services, "verify", user);
}

export async function signUp(services, fields) {
  const account = await createAccount(services, fields);
  await sendVerification(services, account.user.id);
  return account;
}

export async function signIn(services, { email, password }) {
  const { db } = services;
  await attempt(db, signInLimitOf(email), WRONG_GUESSES);
  const user = await findUser(db, "email", email);
  if (!(await passwordMatches(password, user?.passwordHash))) throw new Refusal("wrong_credentials");
  const token = await inTransaction(db, async (trx) => {
    // A reset may have ended every session while the old password was being checked.
    if (!(await stillHasPassword(trx, user))) throw new Refusal("wrong_credentials");
    return startSession(services, trx, user.id);
  });
  await clearHits(db, signInLimitOf(email));
  return { token, user: toUser(user) };
}

export const accountStatus = async ({ db, mailer }, userId) => ({
  user: toUser(await findUser(db, "id", userId)),
  memberships: await membershipsOfUser(db, userId),
  mailDelivery: mailer.delivery,
});

export const verifyEmail = ({ db }, { token }) =>
  inTransaction(db, async (trx) => updateUser(trx, await useLink(trx, "verify", token), { emailVerified: 1 }));

export async function sendPasswordReset(services, { email }) {
  await attempt(services.db, `reset:${email}`, EMAIL_COOLDOWN);
  const user = await findUser(services.db, "email", email);
  if (user) await mailLink(services, "reset", user);
}

export async function resetPassword({ db }, { token, password }) {
  const passwordHash = await hashPassword(password);
  const { email } = await inTransaction(db, async (trx) => {
    const userId = await useLink(trx, "reset", token);
    // The link came by mail, so it proves the address too.
    await updateUser(trx, userId, { passwordHash, emailVerified: 1 });
    await deleteSessions(trx, "userId", userId);
    return findUser(trx, "id", userId);
  });
  await clearHits(db, signInLimitOf(email));
}
