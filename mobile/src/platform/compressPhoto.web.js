import { fitWithin, JPEG_QUALITY } from "@benchstock/domain/photos.js";

export const releasePicked = ({ uri }) => URL.revokeObjectURL(uri);

/**
 * The browser's twin of compressPhoto.js. It draws on the canvas itself, because expo-image-manipulator's web build
 * resamples a full-size copy in JavaScript, which freezes the page.
 */
export async function compressPhoto({ file }) {
  const bitmap = await createImageBitmap(file);
  try {
    const { width, height } = fitWithin(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d");
    // JPEG has no transparency, and would show it as black.
    Object.assign(context, { fillStyle: "white", imageSmoothingQuality: "high" });
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  } finally {
    bitmap.close();
  }
}
