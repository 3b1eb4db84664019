import { Router } from "express";
import * as custody from "../controllers/custody.js";
import * as inventory from "../controllers/inventory.js";
import * as summary from "../controllers/summary.js";
import { compress } from "../middleware/compress.js";
import { member } from "../middleware/guards.js";

export default Router()
  .get("/items", member, compress, inventory.items)
  .get("/items/:id", member, compress, inventory.item)
  .get("/transactions", member, compress, inventory.transactions)
  .get("/reviews", member, compress, inventory.reviews)
  .get("/signed-out", member, compress, custody.signedOut)
  .get("/incidents", member, compress, custody.incidents)
  .get("/people", member, compress, custody.people)
  .get("/people/:id/loans", member, compress, custody.loansOfPerson)
  .get("/items/:id/edits", member, compress, custody.edits)
  .get("/summary", member, compress, summary.figures)
  .get("/summary/daily", member, summary.daily);
