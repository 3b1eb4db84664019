const MONTHS = "january february march april may june july august september october november december".split(" ");
const TIME_OF_DAY = /[t ,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
// A spreadsheet's count of days, from the year 2000 to 2099, as a date shows once it has lost its format.
const DAY_NUMBERS = { first: 36_526, last: 73_050, of1970: 25_569 };
const DAY_MS = 86_400_000;

/** The ISO day, if there is such a day. */
export function dayFrom(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = year >= 1950 && year < 2200 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal ? date.toISOString().slice(0, 10) : undefined;
}

const monthNamed = (word) => (word.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(word)) + 1);
const yearOf = (part) => (part.length === 2 ? 2000 + Number(part) : Number(part));
const monthOf = (part) => Number(part) || monthNamed(part);
const dayOf = (year, month, day) => dayFrom(yearOf(year), monthOf(month), Number(day));
const isYear = (part) => /^\d{4}$/.test(part);
const isWord = (part) => /^[a-z]/.test(part);

function readOnePart(digits) {
  if (digits.length === 8) return { day: dayOf(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)) };
  if (!(digits >= DAY_NUMBERS.first && digits <= DAY_NUMBERS.last)) return {};
  return { day: new Date((digits - DAY_NUMBERS.of1970) * DAY_MS).toISOString().slice(0, 10) };
}

function readMonth([first, second]) {
  const [year, month] = isYear(first) ? [first, second] : [second, first];
  if (!isYear(year)) return {};
  const days = new Date(Date.UTC(year, monthOf(month), 0)).getUTCDate();
  return { day: dayOf(year, month, days), isWholeMonth: true };
}

/**
 * What a typed date can mean: `{day}`, with `isWholeMonth` if that is the last day of a month given alone; or, for
 * three numbers that end in the year, `{monthFirst, dayFirst}`, each if there is such a day.
 */
export function readingsOfDate(written) {
  if (written.length > 60) return {};
  const date = written.toLowerCase().replace(TIME_OF_DAY, "").replace(WEEKDAY, "");
  const parts = date.replace(/(?<=\d)(st|nd|rd|th)\b( of\b)?/, " ").match(/\d+|[a-z]+/g) ?? [];
  if (parts.length === 1) return readOnePart(parts[0]);
  if (parts.length === 2) return readMonth(parts);
  if (parts.length !== 3) return {};
  const [first, second, last] = parts;
  if (isYear(first)) return { day: dayOf(first, second, last) };
  if (isWord(first)) return { day: dayOf(last, first, second) };
  if (isWord(second)) return { day: dayOf(last, second, first) };
  return { monthFirst: dayOf(last, first, second), dayFirst: dayOf(last, second, first) };
}

export const isDate = (written) => Object.values(readingsOfDate(written)).some((day) => typeof day === "string");

/** `monthFirst` or `dayFirst`, if the dates that can be read only one way agree on it. */
export function dateOrderOf(dates) {
  const shown = new Set();
  for (const { monthFirst, dayFirst } of dates.map(readingsOfDate)) {
    if (!monthFirst !== !dayFirst) shown.add(monthFirst ? "monthFirst" : "dayFirst");
  }
  return shown.size === 1 ? [...shown][0] : undefined;
}
