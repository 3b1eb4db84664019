import * as v from "valibot";
import { invalidFields } from "./errors.js";

const STOP_AT_A_FIELDS_FIRST_FAULT = { abortPipeEarly: true };

/** The schema's output, or an `invalid` refusal that names each bad field. */
export function parse(schema, input) {
  const result = v.safeParse(schema, input ?? {}, STOP_AT_A_FIELDS_FIRST_FAULT);
  if (result.success) return result.output;
  const details = {};
  for (const { path, message, type, input: given } of result.issues) {
    const field = path?.[0].key ?? "body";
    const unworded = given === undefined ? `${field} is required.` : `${field} must be a JSON object.`;
    details[field] ??= type === "object" ? unworded : message;
  }
  throw invalidFields(details);
}
