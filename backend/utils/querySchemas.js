import * as v from "valibot";
import { TRANSACTION_TYPES } from "#domain/changes/transaction.js";
import { CATEGORIES } from "#domain/items.js";
import { idSchema, text, timeSchema } from "#domain/text.js";

/** A query's fields, each of which may be left out or left empty. */
export const querySchema = (fields) =>
  v.pipe(
    v.any(),
    v.transform((query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""))),
    v.object({ ...v.partial(v.object(fields)).entries, limit: v.optional(wholeNumber(1, 1000), "100") }),
  );

export function wholeNumber(min, max) {
  const message = `Give a whole number from ${min} to ${max}.`;
  return v.pipe(
    v.string(message),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

const oneOf = (options) => v.picklist(options, `Give one of ${options.join(", ")}.`);
const NOT_A_POSITION = "Pass the last page's next.";

export const itemsQuery = querySchema({
  updatedSince: timeSchema,
  q: text(200),
  category: oneOf(CATEGORIES),
  section: idSchema,
  low: v.pipe(
    oneOf(["true", "1", "false", "0"]),
    v.transform((value) => value === "true" || value === "1"),
  ),
  after: idSchema,
});

export const transactionFilters = {
  from: timeSchema,
  to: timeSchema,
  type: oneOf(TRANSACTION_TYPES),
  section: idSchema,
  user: idSchema,
  item: idSchema,
};

export const transactionsQuery = querySchema({
  ...transactionFilters,
  after: v.pipe(
    v.string(NOT_A_POSITION),
    v.regex(/^\d{1,15}\.\d{1,15}$/, NOT_A_POSITION),
    v.transform((position) => {
      const [milliseconds, version] = position.split(".").map(Number);
      return { occurredAt: new Date(milliseconds).toISOString(), version };
    }),
  ),
});

export const summaryQuery = querySchema({ section: idSchema });
export const memberEventsQuery = querySchema({ after: wholeNumber(0, Number.MAX_SAFE_INTEGER) });
