import { prepare } from "./steps/prepare.js";

await prepare();
const { takePictures } = await import("./manual/takePictures.js");
const { printMechanicsSheet } = await import("./manual/mechanicsSheet.js");
await takePictures();
await printMechanicsSheet();
