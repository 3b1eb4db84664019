import { isUnserviceableLine } from "./custody.js";

const SIDES_OF_TRANSFER = { adjust: "transfer_out", receive: "transfer_in" };

/** The Undo of a report is posted as one of these, though nobody restocked, wrote off or lost anything. */
const UNDOES_REPORT = ["restock", "write_off", "lost"];

/** What people call a line of the ledger. A transfer is stored as an adjustment and a receipt, and is neither to them. */
export function shownTypeOf(line) {
  if (isUnserviceableLine(line)) return "unserviceable";
  if (line.undoes && UNDOES_REPORT.includes(line.type)) return "undo";
  return (line.transferId && SIDES_OF_TRANSFER[line.type]) || line.type;
}
