import { hash, randomBytes } from "node:crypto";
import { invalidField } from "#domain/errors.js";
import { insertLink, redeemLink } from "../database/accounts.js";
import { inTransaction } from "../database/connection.js";

const KINDS = {
  verify: {
    hours: 24,
    subject: "Verify your Benchstock email",
    lines: ["Open this link to verify your email address.", "It works once, within 24 hours."],
  },
  reset: {
    hours: 1,
    subject: "Reset your Benchstock password",
    lines: ["Open this link to choose a new password.", "It works once, within an hour."],
  },
};

const hashOf = (token) => hash("sha256", token);

export async function mailLink({ db, mailer, settings }, kind, user) {
  const { hours, subject, lines } = KINDS[kind];
  const token = randomBytes(16).toString("base64url");
  const stored = { tokenHash: hashOf(token), userId: user.id, kind, expiresAt: Date.now() + hours * 3_600_000 };
  await inTransaction(db, (trx) => insertLink(trx, stored));
  const link = `${settings.publicUrl}/${kind}?token=${token}`;
  const text = [...lines, "", link, "", "If you did not ask for this, ignore it.", ""].join("\n");
  await mailer.send({ from: settings.mailFrom, to: user.email, subject, text }, link);
}

/** Uses up a link, and resolves to the id of its user. */
export async function useLink(trx, kind, token) {
  const userId = await redeemLink(trx, kind, hashOf(token));
  if (!userId) throw invalidField("token", "This link has expired or was already used. Ask for a new one.");
  return userId;
}
