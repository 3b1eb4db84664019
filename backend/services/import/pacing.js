import { setImmediate as nextTurn } from "node:timers/promises";

const SLICE_LENGTH = 500;

/** Yields a long list in slices, and lets other requests run in between. */
export async function* inSlices(list) {
  for (let from = 0; from < list.length; from += SLICE_LENGTH) {
    yield list.slice(from, from + SLICE_LENGTH);
    await nextTurn();
  }
}

export async function forEachPaced(list, visit) {
  for await (const slice of inSlices(list)) slice.forEach(visit);
}
