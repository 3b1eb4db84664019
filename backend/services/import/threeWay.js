import { digestOf, readBase, writeBase } from "#domain/importBase.js";
import { comparable } from "#domain/text.js";
import { unitCodeOf } from "#domain/units.js";
import { codeKeyOf } from "./identity.js";

// No value has this digest, so a difference in such a field is always asked about.
const UNSETTLED = "?";

/** What a file says of an item or a serial, held against the `stored` record and the base that they share. */
export class Comparison {
  /** `carried` is the base in an export's own row. It stands until that export has been imported. */
  constructor(written, stored = {}, { exportId, carried }) {
    const last = readBase(exportId ? stored.exportBase : stored.listBase);
    const base = exportId && !(carried && last?.exportedAt === carried.exportedAt) ? carried : last;
    Object.assign(this, { written, stored, carried, base, isExport: !!exportId });
  }

  #digest(field, value) {
    if (this.isExport || typeof value !== "string") return digestOf(value);
    return digestOf(field === "unitOfIssue" ? unitCodeOf(value) : comparable(value));
  }

  isChangedInFile(field) {
    const value = this.written[field];
    return value !== undefined && this.#digest(field, value) !== this.base?.[field];
  }

  /** Whether the app has a value of its own here. A second copy of an export must not undo the first one's edit. */
  isConflict(field, stored) {
    const isAsExported = this.#digest(field, this.written[field]) === this.carried?.[field];
    return isAsExported || this.#digest(field, stored) !== this.base?.[field];
  }

  /** Whether the file says what is stored, allowing for what a spreadsheet or a typist does to it. */
  agrees(field, stored) {
    const value = this.written[field];
    const hasLostZeros = /^[\d.,]+$/.test(stored) && value?.length < stored.length;
    if (hasLostZeros && codeKeyOf(value) === codeKeyOf(stored)) return true;
    return this.#digest(field, value) === this.#digest(field, stored);
  }

  /** The record's bases once the file is in, as a list of one, or of none if they stay as they are. */
  toSave(newId, unwritten, facts, place) {
    const { written, stored, base, isExport } = this;
    const next = Object.assign({}, base, facts);
    for (const field in written) if (written[field] !== undefined) next[field] = this.#digest(field, written[field]);
    for (const change of unwritten) if (change.stored === stored) next[change.edit] = UNSETTLED;
    const text = writeBase(next);
    const { rowId, listedIn } = place ?? stored;
    if (base ? rowId === stored.rowId && text === writeBase(base) : isExport && !place) return [];
    const [listBase, exportBase] = isExport ? [stored.listBase, text] : [text, stored.exportBase];
    return [{ id: stored.id ?? newId, rowId, listedIn, listBase, exportBase }];
  }
}
