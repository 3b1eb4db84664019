/** SQLite has one writer for all organizations, so a long list of changes is committed in parts, with others between. */
import { giveWay } from "../../giveWay.js";

export const MOST_CHANGES = 250;
/** As a working set counts it. A part ends at this, and so does what is read ahead for it. */
export const MOST_WORK = 2000;

/**
 * Yields the results of each part. `commitFirst(some)` resolves to a result for each of the first few, or to none if it
 * was given too many. It always takes a lone one.
 */
export async function* inParts(list, commitFirst) {
  for (let from = 0, size = MOST_CHANGES; from < list.length;) {
    const some = list.slice(from, from + size);
    const results = await commitFirst(some);
    yield results;
    from += results.length;
    size = results.length ? Math.min(MOST_CHANGES, 2 * results.length) : Math.ceil(some.length / 4);
    if (from < list.length) await giveWay();
  }
}
