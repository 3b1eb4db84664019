import * as v from "valibot";
import { idSchema, timeSchema } from "#domain/text.js";
import { summarize, totalsByDay } from "../services/summary.js";
import { reading } from "./answering.js";
import { summaryQuery, transactionFilters, wholeNumber, withCommas } from "./querySchemas.js";

const MOST_DAYS = 92;
const GIVE_STARTS = "Give the time at which each day starts, in order, with commas between.";

const dailyQuery = v.object(
  {
    starts: v.pipe(
      withCommas(timeSchema, MOST_DAYS, GIVE_STARTS, `Ask for at most ${MOST_DAYS} days.`),
      v.check((times) => times.every((start, day) => day === 0 || start > times[day - 1]), GIVE_STARTS),
    ),
    item: v.optional(idSchema),
    section: v.optional(transactionFilters.section),
    throughVersion: v.optional(wholeNumber(0, Number.MAX_SAFE_INTEGER)),
  },
  GIVE_STARTS,
);

export const figures = reading(summaryQuery, summarize);
export const daily = reading(dailyQuery, totalsByDay);
