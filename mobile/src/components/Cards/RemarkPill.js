import { useSnapshot } from "../../hooks/useSnapshot";
import { markedLine } from "../../queries/undo";
import { remarkOnLine } from "../../utils/ledgerLines";
import { Pill } from "../Common";

/** Marks a line of the ledger that was undone, is an Undo, or brought back a tool with no loan. */
export function RemarkPill({ transaction }) {
  const remark = useSnapshot(({ view }) => remarkOnLine(markedLine(view, transaction)));
  return remark && <Pill tone="quiet" label={remark} />;
}
