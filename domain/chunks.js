/** Yields a list in parts of at most `length`. */
export function* inChunks(list, length = 1000) {
  for (let from = 0; from < list.length; from += length) yield list.slice(from, from + length);
}
