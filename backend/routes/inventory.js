import { Router } from "express";
import * as custody from "../controllers/custody.js";
import * as inventory from "../controllers/inventory.js";
import * as summary from "../controllers/summary.js";
import { member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";

export default Router()
  .get("/items", member, largeAnswer, inventory.items)
  .get("/items/:id", member, largeAnswer, inventory.item)
  .get("/transactions", member, largeAnswer, inventory.transactions)
  .get("/reviews", member, largeAnswer, inventory.reviews)
  .get("/signed-out", member, largeAnswer, custody.signedOut)
  .get("/incidents", member, largeAnswer, custody.incidents)
  .get("/people", member, largeAnswer, custody.people)
  .get("/people/:id/loans", member, largeAnswer, custody.loansOfPerson)
  .get("/items/:id/edits", member, largeAnswer, custody.edits)
  .get("/summary", member, largeAnswer, summary.figures)
  .get("/summary/daily", member, summary.daily);
