import { markedLine } from "./undo.js";

/**
 * Some rows with each handover's gathered where its first one stood, as `{id, handoverId, lines}`. A handover of one
 * row stays a row.
 */
export function groupHandovers(rows, handoverIdOf = (row) => row.handoverId) {
  const groups = new Map();
  for (const row of rows) {
    const key = handoverIdOf(row) ?? row;
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return [...groups].map(([id, lines]) => (lines.length > 1 ? { id, handoverId: id, lines } : lines[0]));
}

/**
 * The lines of a handover that were refused, as reviews. One that was corrected since counts only if it was signed for.
 * One that was signed for, and whose review is not this member's to read, is only `{id}`.
 */
function refusedLines(view, id, lines, signedIds, isWhole) {
  const reviews = view
    .all("reviews")
    .filter(
      (review) => review.change.handoverId === id && (review.state !== "replaced" || signedIds.includes(review.id)),
    );
  const toBeRefused = view.pending
    .filter(({ change, expectedRefusal }) => change.handoverId === id && expectedRefusal)
    .map(({ change, subjects, expectedRefusal }) => ({
      id: change.clientId,
      change,
      subjects,
      message: expectedRefusal.message,
    }));
  const known = new Set([...lines, ...reviews, ...toBeRefused].map((row) => row.id));
  const unread = isWhole ? signedIds.filter((lineId) => !known.has(lineId)) : [];
  return [...reviews, ...toBeRefused, ...unread.map((lineId) => ({ id: lineId }))];
}

/** A handover as far as it is known, from the device and from any answer of the server. */
export function handoverWithId(view, id, fromServer) {
  const known = [...(fromServer?.transactions ?? []), ...view.state.linesOfHandover(id)];
  const lines = [...new Map(known.map((line) => [line.id, markedLine(view, line)])).values()];
  const signature = view.state.signature(id) ?? fromServer?.signature;
  // A device keeps the latest lines, so one that has any of a handover has all that the server took.
  const isWhole = !!fromServer || lines.length > 0;
  return { lines, signature, refused: refusedLines(view, id, lines, signature?.lineIds ?? [], isWhole) };
}
