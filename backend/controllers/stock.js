import { daySchema } from "#domain/dueDates.js";
import { parse } from "#domain/parse.js";
import { idSchema, timeSchema } from "#domain/text.js";
import { listExcess, readLevels } from "../services/excess.js";
import { listStock } from "../services/pastStock.js";
import { listRequests } from "../services/requests.js";
import { reading } from "./answering.js";
import { querySchema } from "./querySchemas.js";

const ofSection = { section: idSchema, after: idSchema };
const listQuery = querySchema(ofSection);
const excessQuery = querySchema({ ...ofSection, today: daySchema });
const levelsQuery = querySchema({ today: daySchema });
const stockQuery = querySchema({ ...ofSection, at: timeSchema });

export const stock = reading(stockQuery, listStock);
export const excess = reading(excessQuery, listExcess);
export const requests = reading(listQuery, listRequests);

export async function levels(req, res) {
  res.type("json").send(await readLevels(req.app.locals.services, res.locals.member, parse(levelsQuery, req.query)));
}
