import { Directory, File, Paths } from "expo-file-system";
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { ignoreFailure } from "./ignoreFailure";

// At full quality the picker hands the file over as it is, so a photo is compressed only once.
const OPTIONS = { mediaTypes: ["images"], quality: 1 };

/** Asks the person if the system still may. */
export const mayUseCamera = async () => (await requestCameraPermissionsAsync()).granted;

/** These resolve to the picked images: none if the person backed out. */
export const pickFromCamera = async () =>
  (await launchCameraAsync({ ...OPTIONS, cameraType: CameraType.back })).assets ?? [];

export const pickFromLibrary = async (most) =>
  (await launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: most > 1, selectionLimit: most })).assets ?? [];

/** Android may close the app to free memory while the camera is in front. */
export const pickerOutlivesApp = Platform.OS === "android";

// Some file systems round a file's time down to two seconds.
const FILE_TIME_SLACK_MS = 2000;

/**
 * The images that a picker launched at `launchedAt` left for an app that was closed meanwhile. Expo hands them over only
 * after an orderly close. After a kill they are found in its cache folder, whose other files are deleted: an original
 * still holds its location.
 */
export async function pickedWhileClosed(launchedAt) {
  const handedOver = (await ignoreFailure(getPendingResultAsync()))?.assets;
  if (handedOver?.length) return handedOver;
  const folder = new Directory(Paths.cache, "ImagePicker");
  const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  // The camera's file is made at launch, and stays empty if no photo was taken.
  const taken = files.filter(({ size, lastModified }) => size > 0 && lastModified >= launchedAt - FILE_TIME_SLACK_MS);
  for (const file of files) if (!taken.includes(file)) file.delete();
  return taken.sort((a, b) => a.lastModified - b.lastModified).map(({ uri }) => ({ uri }));
}
