import { styleText } from "node:util";
import { renderUnicodeCompact } from "uqr";

/** A QR code in text. Its blocks are the light squares, so a terminal with a light theme is given a dark ground. */
export const terminalCode = (text) =>
  renderUnicodeCompact(text, { border: 3 })
    .split("\n")
    .map((line) => (process.stdout.isTTY ? styleText(["whiteBright", "bgBlack"], line) : line))
    .join("\n");
