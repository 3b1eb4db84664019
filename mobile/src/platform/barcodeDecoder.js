import * as zxing from "@zxing/library";
import decodeJpeg from "jpeg-js/lib/decoder.js";

const { BinaryBitmap, HybridBinarizer, RGBLuminanceSource, DecodeHintType } = zxing;
const READERS = [
  zxing.DataMatrixReader,
  zxing.PDF417Reader,
  zxing.QRCodeReader,
  zxing.Code39Reader,
  zxing.Code128Reader,
];
const HINTS = new Map([[DecodeHintType.TRY_HARDER, true]]);
// The library would ask TextDecoder for Latin-1, and the phone's knows only UTF-8.
zxing.ZXingStringEncoding.customDecoder = (bytes) => String.fromCharCode(...bytes);

/** The payload of the barcode in a JPEG's bytes, or null. It is plain JavaScript, since Hermes has no WebAssembly. */
export function decodeBarcode(jpeg) {
  const { width, height, data } = decodeJpeg(jpeg, { useTArray: true });
  // Green stands in for brightness.
  const brightness = new Uint8ClampedArray(width * height).map((_, pixel) => data[pixel * 4 + 1]);
  const picture = new BinaryBitmap(new HybridBinarizer(new RGBLuminanceSource(brightness, width, height)));
  for (const Reader of READERS) {
    try {
      return new Reader().decode(picture, HINTS).getText();
    } catch {
      // A reader throws when the picture has no barcode of its kind.
    }
  }
  return null;
}
