/** A handover is the changes that were confirmed together. They share a `handoverId`, and are decided one by one. */
import * as v from "valibot";

export const MAX_HANDOVER_LINES = 200;

/** A signature is an SVG path of straight lines between whole points of this grid. */
export const SIGNATURE_GRID = { width: 600, height: 260 };
export const LONGEST_SIGNATURE = 12_000;

const NOT_A_SIGNATURE = "Give a path of M and L steps, such as M10 20L30 40.";

export const signaturePathSchema = v.pipe(
  v.string(NOT_A_SIGNATURE),
  v.maxLength(LONGEST_SIGNATURE, "That signature is too long. Clear it and sign again."),
  v.regex(/^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})+$/, NOT_A_SIGNATURE),
);
