import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

/** A tick that is felt through gloves. A device without one is no reason to fail a save. */
export const confirmByTouch = () => Promise.allSettled([notificationAsync(NotificationFeedbackType.Success)]);
