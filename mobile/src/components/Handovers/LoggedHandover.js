import { useView } from "../../hooks/useSnapshot";
import { markedLine } from "../../queries/undo";
import { describeHandover, describeLineOfList } from "../../utils/handovers";
import { remarkOnLine } from "../../utils/ledgerLines";
import { joinFacts } from "../../utils/quantities";
import { PendingPill } from "../Inventory/ItemPills";
import { HandoverRow } from "./HandoverRow";

/** The transactions of one handover, as a row of the log. */
export function LoggedHandover({ handoverId, lines }) {
  const view = useView();
  const textOf = (line) => joinFacts(describeLineOfList(line, line), remarkOnLine(markedLine(view, line)));
  return (
    <HandoverRow handoverId={handoverId} {...describeHandover(lines)} texts={lines.map(textOf)}>
      <PendingPill row={lines.find(({ pending }) => pending) ?? lines[0]} />
    </HandoverRow>
  );
}
