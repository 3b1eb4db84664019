import { found, Refusal } from "../errors.js";
import { idSchema } from "../text.js";
import { actionableItem, changeSchema } from "./shared.js";

export const deletePhoto = {
  schema: changeSchema({ photoId: idSchema }),

  check(context) {
    const photo = found(context.state.photo(context.change.photoId));
    if (photo.transactionId) throw new Refusal("forbidden", { message: "A transaction's photo is permanent." });
    actionableItem(context, photo.itemId, "removePhoto");
  },

  effect({ state, change, now }) {
    const photo = found(state.photo(change.photoId));
    return { photo: { ...photo, deletedAt: photo.deletedAt ?? now } };
  },
};
