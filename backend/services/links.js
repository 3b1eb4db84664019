import { hash, randomBytes } from "node:crypto";
import { v7 as uuid } from "uuid";
import { invalidField } from "#domain/errors.js";
import { inTransaction } from "../database/connection.js";
import { CLOCKS_DIFFER_MS } from "../database/queries/limits.js";
import {
  deleteLinks,
  deleteLinksExpiringOutside,
  findLink,
  insertLink,
  noteMailEnded,
  noteMailStarted,
} from "../database/queries/links.js";
import { ignoreFailure } from "../ignoreFailure.js";

const HOUR_MS = 3_600_000;
const KINDS = {
  verify: {
    lifeMs: 24 * HOUR_MS,
    subject: "Verify your Benchstock email",
    lines: ["Open this link to verify your email address.", "It works once, within 24 hours."],
  },
  reset: {
    lifeMs: HOUR_MS,
    subject: "Reset your Benchstock password",
    lines: ["Open this link to choose a new password.", "It works once, within an hour."],
  },
};

const hashOf = (token) => hash("sha256", token);
const deadLink = () => invalidField("token", "This link has expired or was already used. Ask for a new one.");

/** When a live link may expire. One that expires later was made while the clock ran ahead, and is of unknown age. */
const liveExpiries = (kind) => ({ from: Date.now(), to: Date.now() + KINDS[kind].lifeMs + CLOCKS_DIFFER_MS });

/** Stores a new link of the kind "verify" or "reset", and resolves to its address. */
export async function createLink({ db, settings }, kind, user) {
  const token = randomBytes(16).toString("base64url");
  const stored = { tokenHash: hashOf(token), userId: user.id, kind, expiresAt: Date.now() + KINDS[kind].lifeMs };
  await inTransaction(db, (trx) => insertLink(trx, stored));
  return `${settings.publicUrl}/${kind}?token=${token}`;
}

async function mailLink(services, kind, user, onOutcome) {
  const { subject, lines } = KINDS[kind];
  const link = await createLink(services, kind, user);
  const text = [...lines, "", link, "", "If you did not ask for this, ignore it.", ""].join("\n");
  await services.mailer.send({ from: services.settings.mailFrom, to: user.email, subject, text }, link, onOutcome);
}

export const mailResetLink = (services, user) => mailLink(services, "reset", user, () => {});

/** The outcome is stored, since the answer does not wait for the mail server. The account's status shows it. */
export async function mailVerificationLink(services, user) {
  const { db, log } = services;
  const mailId = uuid();
  await inTransaction(db, (trx) => noteMailStarted(trx, user.id, mailId));
  await mailLink(services, "verify", user, (state) => {
    const storing = inTransaction(db, (trx) => noteMailEnded(trx, user.id, mailId, state));
    return ignoreFailure(storing, log, "a mail's outcome was not stored");
  });
}

/** Resolves to the id of a live link's user. */
export async function checkLink(db, kind, token) {
  const link = await findLink(db, hashOf(token));
  const { from, to } = liveExpiries(kind);
  if (link?.kind !== kind || link.expiresAt <= from || link.expiresAt > to) throw deadLink();
  return link.userId;
}

/** Uses up a link, and with it the user's others of that kind. Resolves to the user's id. */
export async function useLink(trx, kind, token) {
  const userId = await checkLink(trx, kind, token);
  if (!(await deleteLinks(trx, userId, kind))) throw deadLink();
  return userId;
}

export async function deleteDeadLinks(trx) {
  for (const kind of Object.keys(KINDS)) await deleteLinksExpiringOutside(trx, kind, liveExpiries(kind));
}
