import { daySchema } from "#domain/dueDates.js";
import { parse } from "#domain/parse.js";
import { idSchema, timeSchema } from "#domain/text.js";
import { listExcess, readLevels } from "../services/excess.js";
import { listStock } from "../services/pastStock.js";
import { listRequests } from "../services/requests.js";
import { answering } from "./answering.js";
import { querySchema } from "./querySchemas.js";

const ofSection = { section: idSchema, after: idSchema };
const listQuery = querySchema(ofSection);
const excessQuery = querySchema({ ...ofSection, today: daySchema });
const levelsQuery = querySchema({ today: daySchema });
const stockQuery = querySchema({ ...ofSection, at: timeSchema });

export const stock = answering(200, ({ services, member, query }) =>
  listStock(services, member, parse(stockQuery, query)),
);
export const excess = answering(200, ({ services, member, query }) =>
  listExcess(services, member, parse(excessQuery, query)),
);
export const requests = answering(200, ({ services, member, query }) =>
  listRequests(services, member, parse(listQuery, query)),
);
export const levels = answering(200, ({ services, member, query }) =>
  readLevels(services, member, parse(levelsQuery, query)),
);
