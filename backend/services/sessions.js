import jwt from "jsonwebtoken";
import { LRUCache } from "lru-cache";
import { v4 as uuid } from "uuid";
import { Refusal } from "#domain/errors.js";
import {
  deleteSessions,
  deleteUnusedSessions,
  findCaller,
  insertSession,
  touchSession,
} from "../database/queries/accounts.js";
import { inTransaction } from "../database/connection.js";
import { deleteEndedWindows } from "../database/queries/limits.js";
import { liveSections } from "../database/queries/organizations.js";
import { ignoreFailure } from "../ignoreFailure.js";
import { deleteDeadLinks } from "./links.js";

export const SESSION_MS = 30 * 24 * 3600 * 1000;
const NOTE_USE_EVERY_MS = 3600 * 1000;
// Admin shows this as the time that a shared device last synced.
const NOTE_SHARED_USE_EVERY_MS = 60_000;

/** A token names a session row and at most one organization. It has no life of its own. */
const tokenFor = ({ signingKey }, sid, org) => jwt.sign({ sid, org }, signingKey, { noTimestamp: true });

/** A session that is `sharedIn` an organization reaches only the inventory there. */
export async function startSession(services, trx, userId, { sharedIn, deviceId } = {}) {
  const id = uuid();
  await insertSession(trx, { id, userId, sharedIn, deviceId, lastUsedAt: Date.now() });
  return tokenFor(services, id, sharedIn);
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

/** On a shared device an admin is a lead of every section. */
export async function asClerk(db, member) {
  if (member?.role !== "admin") return member;
  return { ...member, role: "lead", sectionIds: (await liveSections(db, member.orgId)).map(({ id }) => id) };
}

/** A session's holder, with the rights that this session gives them. */
export async function readCaller(db, sessionId, orgId) {
  const caller = await findCaller(db, sessionId, orgId);
  return caller?.isShared ? { ...caller, member: await asClerk(db, caller.member) } : caller;
}

/** Who holds a token, with their membership as it is now. */
export async function callerOf(services, token) {
  const { db, log } = services;
  const { sid, org } = claimsOf(services, token);
  const caller = await readCaller(db, sid, org);
  const now = Date.now();
  if (!caller || now - caller.lastUsedAt > SESSION_MS) throw new Refusal("signed_out");
  if (Math.abs(now - caller.lastUsedAt) > (caller.isShared ? NOTE_SHARED_USE_EVERY_MS : NOTE_USE_EVERY_MS)) {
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
