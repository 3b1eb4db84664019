import { getDocumentAsync } from "expo-document-picker";
import { CameraType, launchCameraAsync } from "expo-image-picker";

/** The browser's twin of photoPicker.js. Its file input asks for the camera by itself. */
export const mayUseCamera = async () => true;

export const pickFromCamera = async () => (await launchCameraAsync({ cameraType: CameraType.back })).assets ?? [];

/** The image picker's web build gives up on a whole selection if one file is no image. */
export async function pickFromLibrary(most) {
  const { assets } = await getDocumentAsync({ type: "image/*", multiple: most > 1, base64: false });
  return (assets ?? []).map((asset) => ({ ...asset, fileName: asset.name }));
}

export const pickerOutlivesApp = false;
export const pickedWhileClosed = async () => [];
