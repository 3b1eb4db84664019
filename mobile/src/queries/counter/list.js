/**
 * The Counter's unconfirmed list. Every function gives a new list.
 *
 * A line is `{id, itemId, serialId?, loanId?, amount, inPieces?, isKept?, cause?, note?, lotId?, pastDueOn?, wayBack?, kit?, seen?}`,
 * and its `id` becomes its change's. `amount` is text, as typed. A line that `isKept` is unticked. A scan that could mean several
 * things waits as `{id, among}`, and one that could add nothing is among the `misses`. The newest line comes first.
 * A line that was listed with all that a person holds counts in `seen` how many of it have been scanned since.
 * `takes` counts the scans and picks so far. `holderId` is whoever a return last asked about.
 * An issued line may have a `fate`, and if it `exchanges` the old part's `serialNumber` and `fault`. See also `loose.js`.
 * `equipment` is null while it follows the job. `agreedName` is the answer to a question about the person's name.
 */
import { addQuantities, typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";

export const emptyList = (mode) => ({
  mode,
  name: "",
  jobRef: "",
  equipment: null,
  due: null,
  holderId: null,
  lines: [],
  misses: [],
  takes: 0,
});

export const isQuestion = (line) => !!line.among;

/** The lines that Confirm will store. */
export const tickedLines = ({ lines }) => lines.filter((line) => !isQuestion(line) && !line.isKept);

export function amountOn(line) {
  const { success, output } = v.safeParse(typedQuantitySchema, line.amount);
  return success && !line.isKept ? output : 0;
}

export const withLine = (list, line) => ({ ...list, lines: [line, ...list.lines.filter(({ id }) => id !== line.id)] });

export const withoutLine = (list, id) => ({ ...list, lines: list.lines.filter((line) => line.id !== id) });

export const withLineChanged = (list, id, fields) => ({
  ...list,
  lines: list.lines.map((line) => (line.id === id ? { ...line, ...fields } : line)),
});

export function withOneMore(list, line) {
  const amount = addQuantities(amountOn(line), 1);
  return withLine(list, { ...line, isKept: false, amount: String(amount), ...("seen" in line && { seen: amount }) });
}

const MISSES_KEPT = 5;

export const withoutMiss = (list, { reason, name }) => ({
  ...list,
  misses: list.misses.filter((miss) => miss.reason !== reason || miss.name !== name),
});

/** A miss is `{reason, name}`, with any ids that its remedy needs. */
export const withMiss = (list, miss) => ({
  ...list,
  misses: [miss, ...withoutMiss(list, miss).misses].slice(0, MISSES_KEPT),
});

/** Marks one of a returning line as broken or lost. The rest stay on a line of their own. */
export function withOneMarked(list, id, { cause, newId }) {
  const at = list.lines.findIndex((line) => line.id === id);
  const line = list.lines[at];
  if (amountOn(line) <= 1) return withLineChanged(list, id, { cause, isKept: false, amount: "1" });
  const lines = [...list.lines];
  lines.splice(at, 1, { ...line, amount: String(amountOn(line) - 1) }, { ...line, id: newId(), amount: "1", cause });
  return { ...list, lines };
}

/** The list once its saved lines are gone. The app may have died, or another tab confirmed, before it was cleared. */
export function withoutSaved(view, list) {
  const queued = new Set([...view.pending, ...view.refusedHereOnly].map(({ change }) => change.clientId));
  const lines = list.lines.filter(({ id }) => !(queued.has(id) || view.state.transaction(id) || view.review(id)));
  if (lines.length === list.lines.length) return list;
  return lines.some(({ isKept }) => !isKept) ? { ...list, lines } : emptyList(list.mode);
}
