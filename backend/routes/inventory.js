import { Router } from "express";
import * as inventory from "../controllers/inventory.js";
import * as summary from "../controllers/summary.js";
import { compress } from "../middleware/compress.js";
import { member } from "../middleware/guards.js";

export default Router()
  .get("/items", member, compress, inventory.items)
  .get("/items/:id", member, compress, inventory.item)
  .get("/transactions", member, compress, inventory.transactions)
  .get("/reviews", member, compress, inventory.reviews)
  .get("/signed-out", member, compress, inventory.signedOut)
  .get("/summary", member, compress, summary.figures)
  .get("/summary/daily", member, summary.daily);
