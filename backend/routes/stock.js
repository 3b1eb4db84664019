import { Router } from "express";
import * as stock from "../controllers/stock.js";
import { member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";

export default Router()
  .get("/stock", member, largeAnswer, stock.stock)
  .get("/requests", member, largeAnswer, stock.requests)
  .get("/excess", member, largeAnswer, stock.excess)
  .get("/summary/levels", member, largeAnswer, stock.levels);
