import { bestPayload } from "@benchstock/domain/barcodes.js";
import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm";

const BETWEEN_FRAMES_MS = 100;
const CAMERA = { video: { facingMode: "environment", width: { ideal: 1920 } } };
const READING = { formats: ["Code39", "Code128", "PDF417", "DataMatrix", "QRCode"], textMode: "Plain" };
// Left to itself, the decoder fetches its WebAssembly from a CDN.
const FROM_OUR_SERVER = { locateFile: () => wasmUrl };

function frameOf(video) {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/** Shows the camera in a video element until `signal` aborts, and calls `onScan` for each frame with a barcode. */
export async function scanFromVideo(video, signal, onScan) {
  // Loaded only now, so that it is no part of the app's start.
  const { prepareZXingModule, readBarcodes } = await import("zxing-wasm/reader");
  prepareZXingModule({ overrides: FROM_OUR_SERVER });
  const stream = await navigator.mediaDevices.getUserMedia(CAMERA);
  try {
    video.srcObject = stream;
    if (!signal.aborted) await video.play();
    while (!signal.aborted) {
      const barcodes = video.videoWidth ? await readBarcodes(frameOf(video), READING) : [];
      if (barcodes.length && !signal.aborted) onScan(bestPayload(barcodes.map(({ text }) => text)));
      await new Promise((resolve) => setTimeout(resolve, BETWEEN_FRAMES_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}
