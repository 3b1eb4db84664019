import sharp from "sharp";

/** What a phone's camera writes beside the pixels. */
export const CAMERA_EXIF = {
  IFD0: { Make: "Test camera" },
  IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1", GPSLongitudeRef: "W", GPSLongitude: "0/1 7/1 0/1" },
};

/**
 * A grey picture whose stored top left quarter is red, as a sharp pipeline. `grain` adds noise, which makes it as hard
 * to compress as a photograph.
 */
export function picture({ width = 80, height = 60, grain = 0 } = {}) {
  const noise = grain ? { type: "gaussian", mean: 128, sigma: grain } : undefined;
  const corner = { width: Math.ceil(width / 2), height: Math.ceil(height / 2), channels: 3, background: "red" };
  return sharp({ create: { width, height, channels: 3, background: "grey", noise } }).composite([
    { input: { create: corner }, left: 0, top: 0 },
  ]);
}

export const jpeg = (options) => picture(options).jpeg().toBuffer();

/** A JPEG with a camera's name, a location and an EXIF orientation. */
export const cameraJpeg = ({ orientation = 1, ...options } = {}) =>
  picture(options).withMetadata({ orientation }).withExifMerge(CAMERA_EXIF).jpeg({ quality: 92 }).toBuffer();

/** Which quarter of an image is red, as its pixels are stored. */
export async function redCorner(bytes) {
  const pixels = await sharp(bytes).resize(2, 2, { fit: "fill", kernel: "nearest" }).removeAlpha().raw().toBuffer();
  const redness = [0, 3, 6, 9].map((at) => pixels[at] - pixels[at + 1]);
  return ["top left", "top right", "bottom left", "bottom right"][redness.indexOf(Math.max(...redness))];
}

/** The kinds of metadata that an image carries. */
export async function metadataIn(bytes) {
  const metadata = await sharp(bytes).metadata();
  return ["exif", "xmp", "iptc", "icc", "orientation", "comments"].filter((kind) => metadata[kind]);
}
