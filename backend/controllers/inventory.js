import { parse } from "#domain/parse.js";
import { listItems } from "../services/findItems.js";
import * as inventory from "../services/inventory.js";
import { answering } from "./answering.js";
import { itemQuery, itemsQuery, pageByIdQuery, transactionsQuery } from "./querySchemas.js";

const withQuery = (schema, read) =>
  answering(200, ({ services, member, query }) => read(services, member, parse(schema, query)));

export const items = withQuery(itemsQuery, listItems);
export const transactions = withQuery(transactionsQuery, inventory.listTransactions);
export const reviews = withQuery(pageByIdQuery, inventory.listReviews);
export const item = answering(200, ({ services, member, params, query }) =>
  inventory.readItem(services, member, params.id, parse(itemQuery, query)),
);
