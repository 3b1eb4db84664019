import { Router } from "express";
import * as counts from "../controllers/counts.js";
import { member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";

export default Router()
  .get("/counts", member, largeAnswer, counts.counts)
  .get("/counts/:id", member, largeAnswer, counts.count)
  .get("/reorder", member, largeAnswer, counts.reorder);
