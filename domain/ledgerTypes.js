import { isUnserviceableLine } from "./custody.js";

const SIDES_OF_TRANSFER = { adjust: "transfer_out", receive: "transfer_in" };

/** What people call a line of the ledger. A transfer is stored as an adjustment and a receipt, and is neither to them. */
export function shownTypeOf(line) {
  if (isUnserviceableLine(line)) return "unserviceable";
  return (line.transferId && SIDES_OF_TRANSFER[line.type]) || line.type;
}
