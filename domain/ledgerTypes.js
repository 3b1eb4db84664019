const SIDES_OF_TRANSFER = { adjust: "transfer_out", receive: "transfer_in" };

/** What people call a line of the ledger. A transfer is stored as an adjustment and a receipt, and is neither to them. */
export const shownTypeOf = ({ type, transferId }) => (transferId && SIDES_OF_TRANSFER[type]) || type;
