/** A job and a piece of equipment are each named by free text, and are not records. */
import { bareCode, foldForSearch } from "./search.js";
import { optionalText } from "./text.js";

export const referenceSchema = optionalText(60);

/**
 * What two spellings of one job or vehicle have in common: `WO-40` is `wo 40`, and is not `WO-40A`.
 * The server stores this, so a change to its form needs a migration.
 */
export const keyOfReference = (written) => (written && bareCode(foldForSearch(written))) || null;

export const isSameReference = (one, other) => !!keyOfReference(one) && keyOfReference(one) === keyOfReference(other);
