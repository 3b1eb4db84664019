import { invalidField, Refusal } from "#domain/errors.js";
import { LISTS } from "#domain/records.js";
import { earlierMarkAt, entryAt } from "../../database/journal/entries.js";

const CURSOR = /^([\w-]+)\.(\d{1,15})\.(\d{1,15})\.(?:([ms]\w*)(?:\.(\w+)\.([\da-f-]+)?)?|\d{1,15})$/;

/**
 * A cursor is `epoch.version.start.mark`, and is the same for every member who has read as far:
 *
 * - `epoch` changes when the database is restored;
 * - `version` is how far the phone has read, and `mark` tells that version from one that a rolled-back server gives out;
 * - `start` is the version at which a first pull began, until it has been passed. History before it is left out.
 *
 * While a large change is being read in parts, `.list.key` follows. That is the `rest`: where its next part begins.
 */
export async function cursorAt(db, orgId, { epoch, version, start = 0, rest }) {
  const { mark } = await entryAt(db, orgId, version);
  const cursor = `${epoch}.${version}.${version < start || rest ? start : 0}.${mark || "s"}`;
  return rest ? `${cursor}.${rest.list}.${rest.after ?? ""}` : cursor;
}

/** Release 0.1.0's cursors end in two other numbers, and have no mark. */
export function readCursor(cursor, field = "since") {
  const [, epoch, version, start, mark, list, after] = cursor.match(CURSOR) ?? [];
  if (!epoch || (list && !LISTS.includes(list)))
    throw invalidField(field, "This is not a cursor that a pull gave out.");
  return { epoch, version: Number(version), start: Number(start), mark, rest: list && { list, after } };
}

/** Whether a cursor names a commit that the database has. `latest` is the organization's version. */
export async function isKnown(db, orgId, { version, mark }, latest) {
  if (version > latest) return false;
  if (!mark || !version) return true;
  return (
    mark === (mark[0] === "m" ? await earlierMarkAt(db, orgId, version) : (await entryAt(db, orgId, version)).mark)
  );
}

/** Resolves to a cursor's position, unless it is from before a restore or a rollback. The bare epoch stands for the start. */
export async function requireKnown({ db, epoch }, { member, organization }, cursor) {
  if (cursor.split(".", 1)[0] !== epoch) throw new Refusal("reset");
  const position = cursor === epoch ? { version: 0 } : readCursor(cursor, "cursor");
  if (!(await isKnown(db, member.orgId, position, organization.version))) throw new Refusal("reset");
  return position;
}
