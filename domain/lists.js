import * as v from "valibot";

/**
 * The schema of every list in a request. Its length is checked before any element, and only the first bad element is
 * described, since a complaint about each would take far more memory than the request did.
 */
export const listOf = (element, most, notAList, tooLong) =>
  v.pipe(
    v.custom(Array.isArray, notAList),
    v.maxLength(most, tooLong),
    v.config(v.array(element), { abortEarly: true }),
  );
