import { listItems } from "../services/findItems.js";
import * as inventory from "../services/inventory.js";
import { reading } from "./answering.js";
import { itemQuery, itemsQuery, pageByIdQuery, transactionsQuery } from "./querySchemas.js";

export const items = reading(itemsQuery, listItems);
export const transactions = reading(transactionsQuery, inventory.listTransactions);
export const reviews = reading(pageByIdQuery, inventory.listReviews);
export const item = reading(itemQuery, inventory.readItem);
