import { unzipSync } from "fflate";
import { tooLarge } from "../refusals.js";

const MAX_UNPACKED_MEGABYTES = 48;
const MAX_PARTS = 2000;
const PICTURE = /\.(png|jpe?g|gif|bmp|tiff?|emf|wmf|svg)$/i;

/**
 * The parts of a zipped workbook by name, without its pictures. The sizes that an archive declares can be false, but
 * fflate unpacks no part past its declared size, so their sum bounds the memory.
 */
export function unpack(bytes) {
  let unpacked = 0;
  let parts = 0;
  function filter({ name, size, originalSize }) {
    if (PICTURE.test(name)) return false;
    unpacked += Math.max(size, originalSize);
    if (unpacked > MAX_UNPACKED_MEGABYTES * 2 ** 20 || ++parts > MAX_PARTS) {
      throw tooLarge(`This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB.`);
    }
    return true;
  }
  const asBuffer = ([name, { buffer, byteOffset, length }]) => [name, Buffer.from(buffer, byteOffset, length)];
  return new Map(Object.entries(unzipSync(bytes, { filter })).map(asBuffer));
}
