import * as v from "valibot";
import { listOf } from "#domain/lists.js";
import { parse } from "#domain/parse.js";
import { text } from "#domain/text.js";
import * as devices from "../services/journal/devices.js";
import { answering } from "./answering.js";
import { wholeNumber } from "./querySchemas.js";

const cursorSchema = text(200, "Give the cursor as text.");
const readSchema = v.object({ after: wholeNumber(0, Number.MAX_SAFE_INTEGER), cursor: cursorSchema });
const handInSchema = v.object({
  cursor: v.nullish(cursorSchema),
  bundles: listOf(v.string("Give each as text."), 2000, "Give a list of bundles.", "Send at most 2,000 at a time."),
});

export const read = answering(200, ({ services, caller, query }) =>
  devices.readJournal(services, caller, parse(readSchema, query)),
);
export const handIn = answering(200, ({ services, caller, body }) =>
  devices.handIn(services, caller, parse(handInSchema, body)),
);
export const goOn = answering(204, ({ services, member }) => devices.goOnPastGaps(services, member));
export const seal = answering(200, ({ services, member }) => devices.latestSeal(services, member));
