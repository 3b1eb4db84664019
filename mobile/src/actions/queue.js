import { currentEngine } from "../stores/engines";
import { withRoomMade } from "./makeRoom";

/** Saves confirmed changes to the queue, all or none. Once this resolves, they are on screen and cannot be lost. */
export function submitChanges(changes) {
  const engine = currentEngine();
  const author = engine.author();
  return withRoomMade(() => engine.submitAs(author, changes));
}

export const submitChange = (change) => submitChanges([change]);

export const withdrawChange = (clientId) => currentEngine().withdraw(clientId);
export const sendLeftToReview = (userId) => currentEngine().sendLeftToReview(userId);
export const forgetRefusal = (clientId) => currentEngine().forget(clientId);
