import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";
import { v4 as uuid } from "uuid";
import { Refusal } from "#domain/errors.js";
import { deleteSessions, deleteUnusedSessions, findCaller, insertSession, touchSession } from "../database/queries/accounts.js";
import { inTransaction } from "../database/connection.js";
import { deleteEndedWindows } from "../database/queries/limits.js";
import { ignoreFailure } from "../ignoreFailure.js";
import { deleteDeadLinks } from "./links.js";

const SESSION_MS = 30 * 24 * 3600 * 1000;
const NOTE_USE_EVERY_MS = 3600 * 1000;

/** A token names a session row and at most one organization. It has no life of its own. */
const tokenFor = ({ signingKey }, sid, org) => jwt.sign({ sid, org }, signingKey, { noTimestamp: true });

export async function startSession(services, trx, userId) {
  const id = uuid();
  await insertSession(trx, { id, userId, lastUsedAt: Date.now() });
  return tokenFor(services, id);
}

export const endSession = ({ db }, sessionId) => inTransaction(db, (trx) => deleteSessions(trx, "id", sessionId));

/** A token's signature is checked once. Its session is still read on every request. */
export const createClaimsCache = (signingKey) =>
  new LRUCache({ max: 10_000, memoMethod: (token) => jwt.verify(token, signingKey, { algorithms: ["HS256"] }) });

function claimsOf({ claims }, token = "") {
  try {
    return claims.memo(token);
  } catch {
    throw new Refusal("signed_out");
  }
}

/** Who holds a token, with their membership as it is now. */
export async function callerOf(services, token) {
  const { db, log } = services;
  const { sid, org } = claimsOf(services, token);
  const caller = await findCaller(db, sid, org);
  const now = Date.now();
  if (!caller || now - caller.lastUsedAt > SESSION_MS) throw new Refusal("signed_out");
  if (Math.abs(now - caller.lastUsedAt) > NOTE_USE_EVERY_MS) {
    // Reading still works on a full disk.
    await ignoreFailure(touchSession(db, sid, now), log, "a session's use was not recorded");
  }
  return caller;
}

export function requireActiveMember(caller) {
  if (caller?.member?.status !== "active") throw new Refusal("not_a_member");
}

export async function organizationToken(services, sessionId, orgId) {
  requireActiveMember(await findCaller(services.db, sessionId, orgId));
  return tokenFor(services, sessionId, orgId);
}

export const sweepExpired = ({ db }) =>
  inTransaction(db, async (trx) => {
    const now = Date.now();
    await deleteEndedWindows(trx);
    await deleteDeadLinks(trx);
    await deleteUnusedSessions(trx, { now, unusedSince: now - SESSION_MS });
  });
