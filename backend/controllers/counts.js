import { daySchema } from "#domain/dueDates.js";
import { idSchema } from "#domain/text.js";
import { listCounts, readCount } from "../services/counts.js";
import { listReorder } from "../services/reorder.js";
import { reading } from "./answering.js";
import { pageByIdQuery, positionByTime, querySchema, transactionFilters } from "./querySchemas.js";

const { section } = transactionFilters;

const countsQuery = querySchema({ section, after: positionByTime("finishedAt") });

const reorderQuery = querySchema({ section, after: idSchema, today: daySchema });

export const count = reading(pageByIdQuery, readCount);
export const counts = reading(countsQuery, listCounts);
export const reorder = reading(reorderQuery, listReorder);
