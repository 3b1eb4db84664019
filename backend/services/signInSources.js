/**
 * A sign-in's source is `{deviceId?, address?}`. One that has signed in to the account before is limited on its own, so
 * that nobody else's guesses or calls can lock it out. Only hashes are stored, and they differ from account to account.
 */
import { hash } from "node:crypto";
import { knownSourcesOf, rememberSource } from "../database/queries/knownSources.js";
import { clearHits } from "../database/queries/limits.js";

const marksOf = (email, { deviceId, address }) =>
  Object.entries({ device: deviceId, address })
    .filter(([, value]) => value)
    .map(([kind, value]) => ({ kind, hash: hash("sha256", `${email} ${kind} ${value}`) }));

/** Resolves to `{kind, hash}` of the device if that is known, or else of the address if that is. */
export async function recognize(db, email, source) {
  const known = await knownSourcesOf(db, email);
  return marksOf(email, source).find((mark) => known.includes(mark.hash));
}

export async function remember(trx, user, source) {
  for (const mark of marksOf(user.email, source)) await rememberSource(trx, user.id, mark);
}

/** The count of wrong passwords for a known source, or the one that all strangers to the account share. */
export const guessLimitOf = (email, known) => `signin:${known?.hash ?? email}`;

export async function forgiveAllGuesses(db, email) {
  const known = (await knownSourcesOf(db, email)).map((hash) => guessLimitOf(email, { hash }));
  await clearHits(db, [guessLimitOf(email), ...known]);
}
