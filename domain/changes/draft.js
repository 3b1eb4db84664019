import { RECORDS } from "../records.js";
import { layOver } from "../rowSet.js";

/** An effect that is built in steps. It is a context too, whose state shows the `rows` that have been added so far. */
export function draftOf(context, first = []) {
  const { laid, state } = layOver(context.state.source);
  const rows = [];
  function add(more) {
    for (const [record, row] of more) {
      rows.push([record, row]);
      // A transaction has no id until the effect is whole.
      if (record !== "transaction") laid[RECORDS[record].list].put(row);
    }
  }
  add(first);
  return { ...context, state, rows, add };
}
