/**
 * An Undo is a line of its own, and the line that it names stays as it was. For reading, that line is given `undone`:
 * how much of it never happened. That is less than all where some of an issue had already been turned in.
 */
import { isUnrecordedLine } from "./custody.js";
import { addQuantities } from "./quantity.js";

export const quantityUndoneBy = (undos) => undos.reduce((sum, undo) => addQuantities(sum, Math.abs(undo.quantity)), 0);

export function withUndone(line, undos) {
  const undone = quantityUndoneBy(undos);
  return undone > (line.undone ?? 0) ? { ...line, undone } : line;
}

export const isWhollyUndone = ({ quantity, undone }) => undone > 0 && undone >= Math.abs(quantity);

/** What really happened among some lines: an Undo and what it undid count as nothing. */
export const linesThatCount = (lines) =>
  lines
    .filter((line) => !line.undoes && !isWhollyUndone(line))
    .map((line) =>
      line.undone ? { ...line, quantity: addQuantities(line.quantity, -line.undone), undone: undefined } : line,
    );

/** What sets a line apart from an ordinary one, or null. Screens, exports and prints all mark it by this. */
export function remarkOf(line) {
  if (line.undone) return isWhollyUndone(line) ? "undone" : "partlyUndone";
  if (line.explainedBy) return "explained";
  if (line.basis === "found" || line.basis === "extra") return line.basis;
  if (line.undoes) return "undo";
  return isUnrecordedLine(line) ? "unrecorded" : null;
}
