/**
 * A person may remove a photo that their device has not yet seen arrive, and that must hold whichever request the server
 * gets first. So an upload carries a key, which takes the photo back. The device forgets the key soon after the upload is
 * confirmed, and from then on only the usual rights remove a photo.
 */
import { hash } from "node:crypto";
import { Refusal } from "#domain/errors.js";
import { asOnlyWriter } from "../../database/queries/counter.js";
import { findWithdrawal, saveWithdrawal } from "../../database/queries/photos.js";
import { photos } from "../../database/tables.js";

const hashOf = (key) => hash("sha256", key);

export async function refuseIfWithdrawn(db, member, { id }) {
  const withdrawal = await findWithdrawal(db, member, id);
  if (withdrawal?.withdrawnAt) throw new Refusal("withdrawn", { message: "This photo was removed before it arrived." });
}

export async function keepWithdrawalKey(trx, member, { id, withdrawalKey }) {
  if (withdrawalKey) await saveWithdrawal(trx, member, id, { keyHash: hashOf(withdrawalKey) });
}

export const withdrawPhoto = ({ db }, member, { id, withdrawalKey }) =>
  asOnlyWriter(db, member.orgId, async (trx, version) => {
    const keyHash = hashOf(withdrawalKey);
    const photo = await photos.byId(trx, member.orgId, id);
    if (!photo) return saveWithdrawal(trx, member, id, { keyHash, withdrawnAt: Date.now() });
    if (photo.createdBy !== member.userId || (await findWithdrawal(trx, member, id))?.keyHash !== keyHash) {
      throw new Refusal("forbidden", { message: "Only the device that sent a photo can take it back." });
    }
    if (!photo.deletedAt) await photos.save(trx, [{ ...photo, version, deletedAt: new Date().toISOString() }]);
  });
