import { idSchema } from "#domain/text.js";
import * as custody from "../services/custody.js";
import { reading } from "./answering.js";
import { positionByTime, querySchema, wholeNumber } from "./querySchemas.js";

// Release 0.1.0 gave every holding at once, so programs written for it ask for no second page.
const HOLDINGS_PER_PAGE = 10_000;

const byAge = { after: positionByTime("since") };

export const signedOut = reading(querySchema(byAge, HOLDINGS_PER_PAGE), custody.listSignedOut);
export const incidents = reading(querySchema(byAge), custody.listIncidents);
export const people = reading(querySchema({ after: idSchema }), custody.listPeople);
export const loansOfPerson = reading(querySchema(byAge), custody.listLoansOfPerson);
export const edits = reading(querySchema({ after: wholeNumber(0, Number.MAX_SAFE_INTEGER) }), custody.listEdits);
