/**
 * A write-off takes all that the record has of a lot. If some of that had left already, on a phone that had not synced,
 * the late line takes it a second time, from another lot. Only a count can square that, so the item asks for one.
 * The item's `countState.lotsWrittenOff` remembers the latest write-offs, as `{lot, dueOn, at}`.
 */
import { isPastDue } from "../dueDates.js";
import { isSameLot } from "../lots.js";
import { inDoubt, withCountState } from "./recount.js";
import { dayOf } from "./shared.js";

const WRITE_OFFS_KEPT = 12;

const isWriteOff = ({ change }, { type, delta, undoes, explainedBy, transferId }) =>
  !!change.lot && type === "adjust" && delta < 0 && !undoes && !explainedBy && !transferId;

/** Whether a line that names no lot would have taken from this one, had it come in time, goes by the lot's date. */
function mayBeOf({ change }, line, writeOff) {
  if (line.delta >= 0 || line.explainedBy || line.basis || change.withoutLot) return false;
  if (line.occurredAt >= writeOff.at) return false;
  return change.lot ? isSameLot(change.lot, writeOff.lot) : !isPastDue(writeOff, dayOf(change, line.occurredAt));
}

/** The item after some of its lines, which have their `lots`. */
export function afterWriteOffs(context, item, lines) {
  const known = item.countState?.lotsWrittenOff ?? [];
  const writeOff = lines.find((line) => isWriteOff(context, line));
  if (writeOff?.lots) {
    const [{ lot, dueOn }] = writeOff.lots;
    const lotsWrittenOff = [...known, { lot, dueOn, at: writeOff.occurredAt }].slice(-WRITE_OFFS_KEPT);
    return withCountState(item, { lotsWrittenOff });
  }
  const uncounted = known.filter(({ at }) => !(item.countedAt > at));
  return uncounted.some((each) => lines.some((line) => mayBeOf(context, line, each))) ? inDoubt(item) : item;
}
