import { daySchema } from "#domain/dueDates.js";
import { parse } from "#domain/parse.js";
import { idSchema } from "#domain/text.js";
import { listCounts, readCount } from "../services/counts.js";
import { listReorder } from "../services/reorder.js";
import { answering } from "./answering.js";
import { pageByIdQuery, position, querySchema, transactionFilters } from "./querySchemas.js";

const { section } = transactionFilters;

const countsQuery = querySchema({
  section,
  after: position(/^(\d{1,15})\.([\da-f-]{36})$/, (milliseconds, id) => ({
    finishedAt: new Date(Number(milliseconds)).toISOString(),
    id,
  })),
});

const reorderQuery = querySchema({ section, after: idSchema, today: daySchema });

export const count = answering(200, ({ services, member, params, query }) =>
  readCount(services, member, params.id, parse(pageByIdQuery, query)),
);
export const counts = answering(200, ({ services, member, query }) =>
  listCounts(services, member, parse(countsQuery, query)),
);
export const reorder = answering(200, ({ services, member, query }) =>
  listReorder(services, member, parse(reorderQuery, query)),
);
