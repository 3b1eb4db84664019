import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { ignoreFailure } from "./ignoreFailure";

/** A tick that is felt through gloves. A device without one is no reason to fail a save. */
export const confirmByTouch = () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success));
export const tickByTouch = () => ignoreFailure(selectionAsync());
export const warnByTouch = () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error));
