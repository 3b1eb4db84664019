import { Semaphore } from "async-mutex";
import sharp from "sharp";
import { invalidField } from "#domain/errors.js";
import { LONG_EDGE, THUMBNAIL_SIDE } from "#domain/photos.js";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const QUALITY = 85;
const MAX_THUMBNAIL_BYTES = 20_000;
const THUMBNAIL_QUALITIES = [70, 40, 15, 1];

// sharp works in Node's four pooled threads, which sign-ins, compression and files need too.
const turns = new Semaphore(2);

// No image is worked on twice.
sharp.cache(false);

function refuseAsDamaged() {
  throw invalidField("file", "This JPEG is damaged or cut short.");
}

async function thumbnailOf(jpeg, { width, height }) {
  const side = Math.min(THUMBNAIL_SIDE, width, height);
  let thumbnail;
  for (const quality of THUMBNAIL_QUALITIES) {
    thumbnail = await sharp(jpeg).resize(side, side).jpeg({ quality }).toBuffer();
    if (thumbnail.length < MAX_THUMBNAIL_BYTES) break;
  }
  return thumbnail;
}

async function encodeAnew(upload) {
  const { data, info } = await sharp(upload)
    .autoOrient()
    .jpeg({ quality: QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  return { full: data, thumb: await thumbnailOf(data, info), width: info.width, height: info.height };
}

/**
 * Turns an upload into `{full, thumb, width, height}`. Only its pixels are kept, turned upright, so nothing that came
 * with them is ever served.
 */
export async function cleanImage(upload) {
  if (!upload.subarray(0, 3).equals(JPEG_SIGNATURE)) throw invalidField("file", "This file is not a JPEG.");
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
  if (Math.max(header.width, header.height) > LONG_EDGE) {
    throw invalidField("file", `A photo may be at most ${LONG_EDGE} pixels on its long edge.`);
  }
  return turns.runExclusive(() => encodeAnew(upload));
}
