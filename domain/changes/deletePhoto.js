import { found, Refusal } from "../errors.js";
import { idSchema } from "../text.js";
import { actionableItem, changeSchema } from "./shared.js";

export const deletePhoto = {
  name: "photo.delete",
  route: "DELETE /photos/:photoId",
  status: 204,
  movesNoStock: true,
  mayLackAnId: true,
  schema: changeSchema({ photoId: idSchema }),
  right: () => "removePhoto",
  reads: (state, { photoId }) => state.item(state.photo(photoId)?.itemId),
  subjects: (state, { photoId }) => [{ itemId: state.photo(photoId)?.itemId }],

  check(context, right) {
    const photo = found(context.state.photo(context.change.photoId));
    if (photo.transactionId) throw new Refusal("forbidden", { message: "A transaction's photo is permanent." });
    actionableItem(context, photo.itemId, right);
  },

  effect({ state, change, now }) {
    const photo = found(state.photo(change.photoId));
    return [["photo", { ...photo, deletedAt: photo.deletedAt ?? now }]];
  },
};
