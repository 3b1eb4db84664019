import { Router } from "express";
import * as counts from "../controllers/counts.js";
import { compress } from "../middleware/compress.js";
import { member } from "../middleware/guards.js";

export default Router()
  .get("/counts", member, compress, counts.counts)
  .get("/counts/:id", member, compress, counts.count)
  .get("/reorder", member, compress, counts.reorder);
