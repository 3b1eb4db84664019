/** How each row that is not written by a change is stored, the first time and in a replay alike. */
import { findUser, insertUser, updateUser } from "../queries/accounts.js";
import { saveImportBases } from "../queries/imports.js";
import { insertOrganization, recountPendingMembers, updateOrganization } from "../queries/organizations.js";
import { saveWithdrawal } from "../queries/photos.js";
import { saveDevice } from "../queries/sharedDevices.js";
import { memberEvents, memberships, outcomes, photos, sections } from "../tables.js";
import { takenIn } from "./entries.js";

const saving = (table) => (trx, row) => table.save(trx, [row]);

const STORE = {
  // A row with `createdAt` is whole. Any other has only the fields that changed.
  async users(trx, row) {
    if (await findUser(trx, "id", row.id)) await updateUser(trx, row.id, row);
    else if (row.createdAt) await insertUser(trx, row);
  },
  organizations: (trx, row) => (row.createdAt ? insertOrganization(trx, row) : updateOrganization(trx, row.id, row)),

  // An account that was lost with the backups comes back without its password.
  async newcomers(trx, user) {
    const isKnown = (await findUser(trx, "id", user.id)) || (await findUser(trx, "email", user.email));
    if (!isKnown) await insertUser(trx, { ...user, emailVerified: 1, passwordHash: "" });
  },
  async memberships(trx, member) {
    if (await findUser(trx, "id", member.userId)) await memberships.save(trx, [member]);
    await recountPendingMembers(trx, member.orgId);
  },
  memberEvents: saving(memberEvents),
  sections: saving(sections),
  photos: saving(photos),
  photoWithdrawals: saveWithdrawal,
  importBases: saveImportBases,
  sharedDevices: saveDevice,
  outcomes: saving(outcomes),
  takenIn: saving(takenIn),
};

/** Takes a list of `[table, row]`. */
export async function storeRows(trx, rows) {
  for (const [table, row] of rows) await STORE[table](trx, row);
}
