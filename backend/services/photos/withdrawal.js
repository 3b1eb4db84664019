/**
 * A person may remove a photo that their device has not yet seen arrive, and that must hold whichever request the server
 * gets first. So an upload carries a key, which takes the photo back. The device forgets the key soon after the upload is
 * confirmed, and from then on only the usual rights remove a photo.
 */
import { hash } from "node:crypto";
import { Refusal } from "#domain/errors.js";
import { asOnlyWriter } from "../../database/journal/commit.js";
import { findWithdrawal } from "../../database/queries/photos.js";
import { photos } from "../../database/tables.js";

const hashOf = (key) => hash("sha256", key);

export async function refuseIfWithdrawn(db, member, { id }) {
  const withdrawal = await findWithdrawal(db, member, id);
  if (withdrawal?.withdrawnAt) throw new Refusal("withdrawn", { message: "This photo was removed before it arrived." });
}

/** The row that lets a member take an upload back. */
export const withdrawalOf = ({ orgId, userId }, { id, withdrawalKey }, fields) => [
  "photoWithdrawals",
  { orgId, photoId: id, userId, keyHash: hashOf(withdrawalKey), ...fields },
];

export const withdrawPhoto = ({ db }, member, request) =>
  asOnlyWriter(db, member.orgId, async ({ trx, version, now, save }) => {
    const photo = await photos.byId(trx, member.orgId, request.id);
    if (!photo) return save(withdrawalOf(member, request, { withdrawnAt: Date.parse(now) }));
    const kept = photo.createdBy === member.userId && (await findWithdrawal(trx, member, request.id));
    if (kept?.keyHash !== hashOf(request.withdrawalKey)) {
      throw new Refusal("forbidden", { message: "Only the device that sent a photo can take it back." });
    }
    if (!photo.deletedAt) await save(["photos", { ...photo, version, deletedAt: now }]);
  });
