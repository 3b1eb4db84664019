import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";

// At full quality the picker hands the file over as it is, so a photo is compressed only once.
const OPTIONS = { mediaTypes: ["images"], quality: 1 };

/** Asks the person if the system still may. */
export const mayUseCamera = async () => (await requestCameraPermissionsAsync()).granted;

/** These resolve to the picked images: none if the person backed out. */
export const pickFromCamera = async () =>
  (await launchCameraAsync({ ...OPTIONS, cameraType: CameraType.back })).assets ?? [];

export const pickFromLibrary = async (most) =>
  (await launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: most > 1, selectionLimit: most })).assets ?? [];

/** Android may close the app to free memory while the camera is in front, and hands over the photo at the next start. */
export const pickerOutlivesApp = Platform.OS === "android";
export const pickedWhileClosed = async () => (await getPendingResultAsync())?.assets ?? [];
