import { invalidField } from "#domain/errors.js";

/**
 * A cursor is `epoch.version.rights.floor`:
 *
 * - `epoch` changes when the database is restored;
 * - `version` is how far the phone has read;
 * - `rights` is the version of the membership that it read with;
 * - `floor` keeps a first pull from reading the ledger's older part.
 */
export const writeCursor = ({ epoch, version, rights, floor }) => `${epoch}.${version}.${rights}.${floor}`;

export const epochOf = (cursor) => cursor.split(".", 1)[0];

export function readCursor(cursor) {
  const parts = cursor.match(/^([\w-]+)\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/);
  if (!parts) throw invalidField("since", "This is not a cursor that a pull gave out.");
  const [version, rights, floor] = parts.slice(2).map(Number);
  return { epoch: parts[1], version, rights, floor };
}
