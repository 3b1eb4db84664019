import { describeHandover, describeLineOfList } from "../../utils/handovers";
import { PendingPill } from "../Inventory/ItemPills";
import { HandoverRow } from "./HandoverRow";

/** The transactions of one handover, as a row of the log. */
export const LoggedHandover = ({ handoverId, lines }) => (
  <HandoverRow
    handoverId={handoverId}
    {...describeHandover(lines)}
    texts={lines.map((line) => describeLineOfList(line, line))}
  >
    <PendingPill row={lines.find(({ pending }) => pending) ?? lines[0]} />
  </HandoverRow>
);
