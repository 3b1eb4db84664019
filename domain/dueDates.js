/** A due date is a calendar day such as `2027-03-31`, never a time, so it reads the same in every time zone. */
import * as v from "valibot";

export const DUE_REASONS = ["calibration", "inspection", "shelf_life"];
export const DUE_SOON_DAYS = 30;

/** The day that stands in for a caller's own, if they do not say it. */
export const dayInUtc = (time = new Date().toISOString()) => time.slice(0, 10);

export function addDays(day, days) {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
}

const NOT_A_DAY = "Enter a real day, such as 2027-03-31.";

export const daySchema = v.pipe(
  v.string(NOT_A_DAY),
  v.regex(/^[12]\d{3}-\d\d-\d\d$/, NOT_A_DAY),
  v.check((day) => !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day, NOT_A_DAY),
);

/** The same on an item and on a serial. */
export const dueFields = {
  dueOn: v.nullish(daySchema),
  dueFor: v.nullish(v.picklist(DUE_REASONS, "Choose calibration, inspection or shelf_life.")),
};

/** Overdue begins the day after. `today` is the reader's own calendar day. */
export const isPastDue = ({ dueOn }, today) => !!dueOn && dueOn < today;

/** The earlier of two days, either of which may be missing. */
export const earlierDay = (one, other) => (one && !(other < one) ? one : (other ?? one));

/** What is overdue is due soon too. */
export const lastDayDueSoon = (today) => addDays(today, DUE_SOON_DAYS);

/** A serial that is lost or has left the unit needs no calibration. */
export const GONE_STATUSES = ["lost", "turned_in"];
