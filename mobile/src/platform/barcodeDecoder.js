import { readBarcode } from "@benchstock/domain/barcodes.js";
import * as zxing from "@zxing/library";
import decodeJpeg from "jpeg-js/lib/decoder.js";
import decodeQr from "qr/decode.js";

const { BinaryBitmap, HybridBinarizer, RGBLuminanceSource, DecodeHintType } = zxing;
const { Code128Reader, Code39Reader, DataMatrixReader, PDF417Reader } = zxing;

const QUICKLY = new Map();
const THOROUGHLY = new Map([[DecodeHintType.TRY_HARDER, true]]);
const BARS = [Code39Reader, Code128Reader];
/**
 * Square codes say the most and read at any angle, so they lead. The rest go from cheap to costly, and read only
 * lying down or upside down.
 */
const ATTEMPTS = [
  { readers: [DataMatrixReader], hints: THOROUGHLY, sides: ["asTaken"] },
  { readers: BARS, hints: QUICKLY, sides: ["asTaken", "turned"] },
  { readers: [PDF417Reader, ...BARS], hints: THOROUGHLY, sides: ["asTaken", "turned"] },
];
// The library would ask TextDecoder for Latin-1, and the phone's knows only UTF-8.
zxing.ZXingStringEncoding.customDecoder = (bytes) => String.fromCharCode(...bytes);

/** The picture in black and white, as taken or turned a quarter. Green stands in for brightness. */
function bitmapOf({ width, height, data }, isTurned) {
  const [across, down] = isTurned ? [height, width] : [width, height];
  const [first, toNextColumn, toNextRow] = isTurned ? [(height - 1) * width, -width, 1] : [0, 1, width];
  const brightness = new Uint8ClampedArray(across * down);
  for (let row = 0, at = 0; row < down; row++) {
    let pixel = first + row * toNextRow;
    for (const end = at + across; at < end; at++, pixel += toNextColumn) brightness[at] = data[pixel * 4 + 1];
  }
  return new BinaryBitmap(new HybridBinarizer(new RGBLuminanceSource(brightness, across, down)));
}

function read(Reader, bitmap, hints) {
  try {
    return new Reader().decode(bitmap, hints).getText();
  } catch {
    // A reader throws when the picture has no barcode of its kind.
    return null;
  }
}

// ZXing's reader misses up to one in ten QR codes, however sharp, and always the same ones.
function readQrCode(picture) {
  try {
    return decodeQr(picture);
  } catch {
    return null;
  }
}

/** The payload of the barcode in a JPEG's bytes, or null. It is plain JavaScript, since Hermes has no WebAssembly. */
export function decodeBarcode(jpeg) {
  const picture = decodeJpeg(jpeg, { useTArray: true });
  const qrPayload = readQrCode(picture);
  if (qrPayload) return qrPayload;
  const bitmaps = {};
  let otherBars = null;
  for (const { readers, hints, sides } of ATTEMPTS) {
    for (const side of sides) {
      bitmaps[side] ??= bitmapOf(picture, side === "turned");
      for (const Reader of readers) {
        const payload = read(Reader, bitmaps[side], hints);
        // A label's other bars, such as its contract number, must not hide its stock number.
        if (payload && (!BARS.includes(Reader) || readBarcode(payload))) return payload;
        otherBars ??= payload;
      }
    }
  }
  return otherBars;
}
