import { invalidField } from "#domain/errors.js";
import { markOf } from "../../database/commitMarks.js";

/**
 * A cursor is `epoch.version.start.mark`, and is the same for every member who has read as far:
 *
 * - `epoch` changes when the database is restored;
 * - `version` is how far the phone has read, and `mark` tells that version from one that a rolled-back server gives out;
 * - `start` is the version at which a first pull began, until it has been passed. History before it is left out.
 */
export const cursorAt = async (db, orgId, { epoch, version, start = 0 }) =>
  `${epoch}.${version}.${version < start ? start : 0}.${await markOf(db, orgId, version)}`;

export const epochOf = (cursor) => cursor.split(".", 1)[0];

/** Release 0.1.0's cursors end in two other numbers, and have no mark. */
export function readCursor(cursor, field = "since") {
  const [, epoch, version, start, mark] = cursor.match(/^([\w-]+)\.(\d{1,15})\.(\d{1,15})\.(?:(m\w*)|\d{1,15})$/) ?? [];
  if (!epoch) throw invalidField(field, "This is not a cursor that a pull gave out.");
  return { epoch, version: Number(version), start: Number(start), mark };
}

/** Whether a cursor of this epoch names a commit that the database has. `latest` is the organization's version. */
export const isKnown = async (db, orgId, { version, mark }, latest) =>
  version <= latest && (!mark || mark === (await markOf(db, orgId, version)));
