import { hideConfirmation } from "../stores/confirmation";
import { currentEngine } from "../stores/engines";
import { withRoomMade } from "./makeRoom";

/** Saves confirmed changes to the queue, all or none. Once this resolves, they are on screen and cannot be lost. */
export async function submitChanges(changes) {
  const engine = currentEngine();
  const author = engine.author();
  const saved = await withRoomMade(() => engine.submitAs(author, changes));
  // Its Undo would seem to be of what has just been saved.
  hideConfirmation();
  return saved;
}

export const submitChange = (change) => submitChanges([change]);

export const withdrawChange = (clientId) => currentEngine().withdraw(clientId);
export const sendLeftToReview = (userId) => currentEngine().sendLeftToReview(userId);
export const forgetRefusal = (clientId) => currentEngine().forget(clientId);
