import { fitWithin, JPEG_QUALITY } from "@benchstock/domain/photos.js";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Deletes the picker's copy, which still holds the location. An original in the library is never touched. */
export function releasePicked({ uri }) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The bytes of a picked image as an upright JPEG within the size limit. Only its pixels are carried over. */
export async function compressPhoto({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  const held = [context];
  async function render() {
    held.push(await context.renderAsync());
    return held.at(-1);
  }
  try {
    // The picker's own figures may be missing, or be those from before the photo is turned upright.
    context.resize(fitWithin(await render()));
    const saved = await (await render()).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await new File(saved.uri).bytes().finally(() => releasePicked(saved));
  } finally {
    // A 48-megapixel bitmap is 190 MB, too much to leave to the garbage collector.
    for (const object of held) object.release();
  }
}
