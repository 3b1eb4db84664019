import bwip from "bwip-js";
import sharp from "sharp";

/** A JPEG of a barcode on a grey bench, a little askew and soft. `symbology` is a name of bwip-js. */
export async function photoOfLabel(symbology, payload) {
  const scale = symbology === "datamatrix" ? 5 : 3;
  const label = await bwip.toBuffer({ bcid: symbology, text: payload, scale, padding: 16, backgroundcolor: "FFFFFF" });
  const bench = sharp({ create: { width: 1280, height: 720, channels: 3, background: "#999999" } });
  const scene = await bench
    .composite([{ input: label }])
    .png()
    .toBuffer();
  return sharp(scene).rotate(2, { background: "#999999" }).resize(1280, 720).blur(0.7).jpeg().toBuffer();
}
