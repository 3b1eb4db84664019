import sharp from "sharp";
import { photoOfLabel } from "../../../../e2e/support/labels.js";
import { decodeBarcode } from "../barcodeDecoder.js";

const LABEL = "[)>\x1e06\x1dN5120012345678\x1d17V1TEST\x1dS4471\x1e\x04";

test.each([
  ["code39", "5120012345678"],
  ["code128", "5120012345678"],
  ["code128", "BIN-A4"],
  ["pdf417", LABEL],
  ["datamatrix", LABEL],
  ["qrcode", LABEL],
  ["qrcode", "BSIC132A86C01A2EB16E17977E6BF7450ADDAD7C82C"],
])("Android's decoder reads a photo of %s, level or upright", async (symbology, payload) => {
  const photo = await photoOfLabel(symbology, payload);
  expect(decodeBarcode(photo)).toBe(payload);
  expect(decodeBarcode(await sharp(photo).rotate(90).toBuffer())).toBe(payload);
});

test("a photo with no barcode of ours gives nothing", async () => {
  expect(decodeBarcode(await photoOfLabel("azteccode", "test"))).toBeNull();
});
