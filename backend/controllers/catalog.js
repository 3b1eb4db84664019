import { parse } from "#domain/parse.js";
import { niinSchema } from "#domain/stockNumber.js";
import { text, timeSchema } from "#domain/text.js";
import { listRecords, searchRecords } from "../services/catalog/reading.js";
import { answering } from "./answering.js";
import { querySchema, wholeNumber } from "./querySchemas.js";

const pageQuery = querySchema({ updatedSince: timeSchema, page: wholeNumber(1, 1_000_000), after: niinSchema });
const searchQuery = querySchema({ q: text(200) });

export const list = answering(200, ({ services, query }) => listRecords(services, parse(pageQuery, query)));
export const search = answering(200, ({ services, query }) => searchRecords(services, parse(searchQuery, query)));
export const startSync = answering(202, ({ services, member }) => services.catalogJobs.start(member.userId));
export const syncOverview = answering(200, ({ services }) => services.catalogJobs.overview());
export const readSync = answering(200, ({ services, params }) => services.catalogJobs.read(params.id));
