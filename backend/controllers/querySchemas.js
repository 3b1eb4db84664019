import * as v from "valibot";
import { TRANSACTION_TYPES } from "#domain/changes/transaction.js";
import { isoTime } from "#domain/clock.js";
import { daySchema } from "#domain/dueDates.js";
import { CATEGORIES } from "#domain/items.js";
import { listOf } from "#domain/lists.js";
import { MAX_SECTIONS } from "#domain/organizations.js";
import { idSchema, text, timeSchema } from "#domain/text.js";

const MOST_ROWS = 1000;

/** A query's fields, each of which may be left out or left empty. */
export const querySchema = (fields, usualLimit = 100) =>
  v.pipe(
    v.any(),
    v.transform((query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""))),
    v.object({
      ...v.partial(v.object(fields)).entries,
      limit: v.optional(wholeNumber(1, Math.max(MOST_ROWS, usualLimit)), String(usualLimit)),
    }),
  );

function isTimeZone(timeZone) {
  try {
    return !!new Intl.DateTimeFormat("en-US", { timeZone });
  } catch {
    return false;
  }
}

export const timeZoneSchema = v.pipe(text(60), v.check(isTimeZone, "Give a time zone, such as America/Chicago."));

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

export const withCommas = (element, most, notAList, tooLong) =>
  v.pipe(
    v.string(notAList),
    v.transform((list) => list.split(",")),
    listOf(element, most, notAList, tooLong),
  );

const oneOf = (options) => v.picklist(options, `Give one of ${options.join(", ")}.`);
const yesOrNo = v.pipe(
  oneOf(["true", "1", "false", "0"]),
  v.transform((value) => value === "true" || value === "1"),
);
const NOT_A_POSITION = "Use the value of next from the previous page.";
export const position = (pattern, read) =>
  v.pipe(
    v.string(NOT_A_POSITION),
    v.regex(pattern, NOT_A_POSITION),
    v.transform((next) => read(...next.match(pattern).slice(1))),
  );

/** The position in a list that is in the order of a time `field`, and then of id. */
export const positionByTime = (field) =>
  position(/^(\d{1,15})\.([\da-f-]{36})$/, (milliseconds, id) => ({ [field]: isoTime(Number(milliseconds)), id }));

export const itemsQuery = querySchema({
  updatedSince: timeSchema,
  q: text(200),
  category: oneOf(CATEGORIES),
  section: idSchema,
  low: yesOrNo,
  after: position(/^(\d{1,15})\.([\da-f-]{36})(?:\.([\w-]+))?$/, (number, id, key = "") => ({
    number: Number(number),
    id,
    key: Buffer.from(key, "base64url").toString(),
  })),
});

export const transactionFilters = {
  q: text(200),
  from: timeSchema,
  to: timeSchema,
  type: oneOf(TRANSACTION_TYPES),
  section: withCommas(idSchema, MAX_SECTIONS, "Give section ids, with commas between.", "That is too many sections."),
  user: idSchema,
  item: idSchema,
  job: text(60),
  equipment: text(60),
};

export const transactionsQuery = querySchema({
  ...transactionFilters,
  totals: yesOrNo,
  after: position(/^(\d{1,15})\.(\d{1,15})(?:\.(\d{1,9}))?$/, (milliseconds, version, line = 0) => ({
    occurredAt: new Date(Number(milliseconds)).toISOString(),
    version: Number(version),
    line: Number(line),
  })),
});

// Release 0.1.0 gave these lists whole, so their pages are as long as a page may be.
export const pageByIdQuery = querySchema({ after: position(/^([\da-f-]{36})$/, String) }, MOST_ROWS);
export const itemQuery = querySchema(
  { after: position(/^([\w-]{1,700})$/, (key) => Buffer.from(key, "base64url").toString()) },
  MOST_ROWS,
);

export const summaryQuery = querySchema({ section: idSchema, today: daySchema });
export const memberEventsQuery = querySchema({ after: wholeNumber(0, Number.MAX_SAFE_INTEGER) });
