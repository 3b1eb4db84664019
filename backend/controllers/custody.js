import { parse } from "#domain/parse.js";
import { idSchema } from "#domain/text.js";
import * as custody from "../services/custody.js";
import { answering } from "./answering.js";
import { position, querySchema, wholeNumber } from "./querySchemas.js";

// Release 0.1.0 gave every holding at once, so programs written for it ask for no second page.
const HOLDINGS_PER_PAGE = 10_000;

const byAge = {
  after: position(/^(\d{1,15})\.([\da-f-]{36})$/, (milliseconds, id) => ({
    since: new Date(Number(milliseconds)).toISOString(),
    id,
  })),
};

const paged = (list, schema) =>
  answering(200, ({ services, member, query, params }) => list(services, member, parse(schema, query), params.id));

export const signedOut = paged(custody.listSignedOut, querySchema(byAge, HOLDINGS_PER_PAGE));
export const incidents = paged(custody.listIncidents, querySchema(byAge));
export const people = paged(custody.listPeople, querySchema({ after: idSchema }));
export const loansOfPerson = paged(custody.listLoansOfPerson, querySchema(byAge));
export const edits = paged(custody.listEdits, querySchema({ after: wholeNumber(0, Number.MAX_SAFE_INTEGER) }));
