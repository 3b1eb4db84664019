import * as v from "valibot";
import { canSomewhere } from "./permissions.js";
import { requiredText } from "./text.js";

export const PIN_LENGTH = 6;

export const deviceNameSchema = requiredText(80, "Give the device a name.");
export const pinSchema = v.pipe(v.string(), v.regex(/^\d{6}$/, "Enter six digits."));

/** Who may share a device, and settle what its other clerks have left on it. */
export const leadsDevice = (membership) => canSomewhere(membership, "settleReviews");
