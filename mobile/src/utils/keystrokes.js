import { GROUP_SEPARATOR, MAX_PAYLOAD, RECORD_SEPARATOR } from "@benchstock/domain/barcodes.js";
import { CODE_PATTERN } from "@benchstock/domain/labelCodes.js";

/** A handheld scanner types a label's control characters as Ctrl and a key, which a browser would drop or act on. */
export const CONTROL_KEYS = { "]": GROUP_SEPARATOR, "^": RECORD_SEPARATOR, 6: RECORD_SEPARATOR, d: "" };

/** No person keeps this pace for a whole number and the Enter after it. */
export const SCANNER_GAP_MS = 60;
const SHORTEST_SCAN = 4;
// A scanner may put its symbology's code first.
const LABEL_AT_END = new RegExp(`(?:\\][a-z][\\da-z])?(${CODE_PATTERN})$`, "i");

const textOf = (strokes) => strokes.map(({ text }) => text).join("");

/** Tells a handheld scanner's typing from a person's. A stroke is `{text, at, before}`: `before` is its field's text. */
export function createKeystrokeLog() {
  let strokes = [];

  function labelAtEnd() {
    const [written, code] = textOf(strokes).match(LABEL_AT_END) ?? [];
    if (!code) return null;
    let from = strokes.length;
    for (let length = 0; length < written.length;) length += strokes[--from].text.length;
    return { payload: code, before: strokes[from].before };
  }

  function burstUntil(time, gap) {
    let from = strokes.length;
    while (from > 0 && (strokes[from]?.at ?? time) - strokes[from - 1].at <= gap) from--;
    return strokes.slice(from);
  }

  return {
    note(stroke) {
      if (strokes.push(stroke) > MAX_PAYLOAD) strokes.shift();
    },

    /** What has come at a scanner's pace up to this time. */
    textUntil: (time, gap) => textOf(burstUntil(time, gap)),

    /** At Enter: `{payload, before}` if a scan has just ended. Our own labels are known at any pace. */
    end(time, gap = SCANNER_GAP_MS) {
      const burst = burstUntil(time, gap);
      const payload = textOf(burst);
      const scan = labelAtEnd() ?? (payload.length >= SHORTEST_SCAN ? { payload, before: burst[0].before } : null);
      strokes = [];
      return scan;
    },
  };
}
