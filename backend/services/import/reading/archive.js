import { unzipSync } from "fflate";
import { requireRoom } from "../refusals.js";

const MAX_PARTS = 2000;
// Not pictures, and not an archive inside this one, which SheetJS would unpack with no limit.
const WANTED = /\.(xml|rels|bin|vml)$/i;

/**
 * The parts of a zipped workbook by name, without its pictures. The sizes that an archive declares can be false, but
 * fflate unpacks no part past its declared size, so their sum bounds the memory.
 */
export function unpack(bytes) {
  let unpacked = 0;
  let parts = 0;
  function filter({ name, size, originalSize }) {
    if (!WANTED.test(name)) return false;
    unpacked += Math.max(size, originalSize);
    requireRoom(++parts > MAX_PARTS ? Infinity : unpacked);
    return true;
  }
  const asBuffer = ([name, { buffer, byteOffset, length }]) => [name, Buffer.from(buffer, byteOffset, length)];
  return new Map(Object.entries(unzipSync(bytes, { filter })).map(asBuffer));
}
