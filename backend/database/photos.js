import { photosOfItem } from "./inventory.js";
import { photos } from "./tables.js";

export const photosOfParent = (db, orgId, { itemId, transactionId }) =>
  transactionId
    ? photos.where(db, orgId, "itemId = ? and transactionId = ?", [itemId, transactionId])
    : photosOfItem(db, orgId, itemId);
