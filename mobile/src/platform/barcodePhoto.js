import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";

// Enough for a barcode that fills the picture; decoding time grows with the pixels.
const LONG_EDGE = 1280;

/** Takes a photo and reads its barcode. Resolves to `{payload}`, `{problem}`, or neither if the person backed out. */
export async function scanFromPhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) return { problem: "denied" };
  const [photo] = (await launchCameraAsync()).assets ?? [];
  if (!photo) return {};
  const size = photo.width > photo.height ? { width: LONG_EDGE } : { height: LONG_EDGE };
  const image = await ImageManipulator.manipulate(photo.uri).resize(size).renderAsync();
  const small = new File((await image.saveAsync({ compress: 0.9 })).uri);
  const bytes = await small.bytes();
  for (const file of [small, new File(photo.uri)]) file.delete();
  // Loaded only now, so that it is no part of the app's start.
  const { decodeBarcode } = require("./barcodeDecoder");
  const payload = decodeBarcode(bytes);
  return payload ? { payload } : { problem: "noBarcode" };
}
