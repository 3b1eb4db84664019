import { invalidField } from "#domain/errors.js";

/**
 * A cursor is `epoch.version.rights.start`:
 *
 * - `epoch` changes when the database is restored;
 * - `version` is how far the phone has read;
 * - `rights` is the version of the membership that it read with;
 * - `start` is the version at which its first pull began, which leaves out the history before that.
 */
export const writeCursor = ({ epoch, version, rights, start }) => `${epoch}.${version}.${rights}.${start}`;

export const epochOf = (cursor) => cursor.split(".", 1)[0];

export function readCursor(cursor) {
  const parts = cursor.match(/^([\w-]+)\.(\d{1,15})\.(\d{1,15})\.(\d{1,15})$/);
  if (!parts) throw invalidField("since", "This is not a cursor that a pull gave out.");
  const [version, rights, start] = parts.slice(2).map(Number);
  return { epoch: parts[1], version, rights, start };
}
