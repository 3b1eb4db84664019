const MONTHS = "january february march april may june july august september october november december".split(" ");
const TIME_OF_DAY = /[t ,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d\d:?\d\d)?"?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
const MOST_YEARS_AHEAD = 15;
const THIS_YEAR = new Date().getUTCFullYear();

/** The latest year that ends in these digits and is not far ahead. */
function yearOf(digits) {
  if (digits.length === 4) return Number(digits);
  const latest = THIS_YEAR + (digits.length === 1 ? 5 : MOST_YEARS_AHEAD);
  return latest - ((latest - digits) % 10 ** digits.length);
}

const monthOf = (part) => Number(part) || MONTHS.findIndex((name) => name.startsWith(part)) + 1;
const isoDay = (...parts) => new Date(Date.UTC(...parts)).toISOString().slice(0, 10);

/** The ISO day, if there is such a day. With no `day`, the last of the month. */
export function dayFrom(year, month, day) {
  if (!(year >= 1950 && year < 2200 && month >= 1 && month <= 12)) return undefined;
  const last = isoDay(year, month, 0);
  if (day === undefined) return last;
  return day >= 1 && day <= last.slice(8) ? isoDay(year, month - 1, day) : undefined;
}

const dayOf = (year, month, day) => dayFrom(yearOf(year), monthOf(month), day && Number(day));
const inThisYear = (month, day) => dayOf(String(THIS_YEAR), month, day);
// The fiscal year starts in October.
const quarterEnd = (year, quarter, isFiscal) => isoDay(yearOf(year), 3 * quarter - (isFiscal ? 3 : 0), 0);
// A spreadsheet's count of days, from the year 2000 to 2099, as a date shows once it has lost its format.
const countedDay = (days) => days >= 36_526 && days <= 73_050 && isoDay(1899, 11, 30 + Number(days));

function julianDay(year, days) {
  const day = isoDay(yearOf(year), 0, Number(days));
  return yearOf(year) >= THIS_YEAR - 30 && yearOf(year) < 2200 && day.startsWith(yearOf(year)) && day;
}

const [Y, M, D, WORD] = ["(\\d\\d|\\d{4})", "(\\d\\d?|[a-z]{3,})", "(\\d\\d?)", "([a-z]{3,})"];
const QUARTER = "(?:([1-4]) q|q ([1-4]))";

/** The forms of a date, with a space between its parts. Each gives its readings, the likeliest first. */
const FORMS = [
  [`(\\d{4}) ${M} ${D}`, (year, month, day) => ({ day: dayOf(year, month, day) })],
  ["(\\d{4})(\\d\\d)(\\d\\d)", (year, month, day) => ({ day: dayOf(year, month, day) })],
  [`${QUARTER} (fy )?${Y}`, (before, after, fy, year) => ({ quarter: quarterEnd(year, before ?? after, fy) })],
  [`(fy )?${Y} ${QUARTER}`, (fy, year, before, after) => ({ quarter: quarterEnd(year, before ?? after, fy) })],
  [`${WORD} ${D} ${Y}`, (month, day, year) => ({ day: dayOf(year, month, day) })],
  [`${D} ${WORD} ${Y}`, (day, month, year) => ({ day: dayOf(year, month, day) })],
  [`${D} ${D} ${Y}`, (a, b, year) => ({ monthFirst: dayOf(year, a, b), dayFirst: dayOf(year, b, a) })],
  [`(\\d{4}) ${M}`, (year, month) => ({ month: dayOf(year, month) })],
  [`${M} ${Y}`, (month, year) => ({ month: dayOf(year, month), thisYear: inThisYear(month, year) })],
  [`(\\d\\d) ${WORD}`, (year, month) => ({ month: dayOf(year, month), thisYear: inThisYear(month, year) })],
  ["(2)(0[2-4]\\d)", (year, days) => ({ year: dayOf(year + days, "12"), julian: julianDay(year, days) })],
  [`(\\d|\\d\\d|\\d{4}) ?(\\d{3})`, (year, days) => ({ day: countedDay(year + days), julian: julianDay(year, days) })],
].map(([form, read]) => [new RegExp(`^${form}$`), read]);

/** The ISO days that a typed date can mean, by the name of each reading. A month or a quarter means its last day. */
export function readingsOfDate(written) {
  const date = written.slice(0, 60).toLowerCase().replace(TIME_OF_DAY, "").replace(WEEKDAY, "");
  const parts = date.replace(/(?<=\d)(st|nd|rd|th)\b( of\b)?/, " ").replace(/q(tr|uarter)?/, "q ");
  const spaced = parts.match(/\d+|[a-z]+/g)?.join(" ") ?? "";
  const [form, read] = FORMS.find(([form]) => form.test(spaced)) ?? [];
  return Object.fromEntries(Object.entries(read?.(...form.exec(spaced).slice(1)) ?? {}).filter(([, day]) => day));
}

export const isDate = (written) => Object.keys(readingsOfDate(written)).length > 0;
