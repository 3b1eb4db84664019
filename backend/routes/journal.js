import { Router } from "express";
import * as journal from "../controllers/journal.js";
import { batchJson } from "../middleware/body.js";
import { admin, member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";

export default Router()
  .get("/journal", member, largeAnswer, journal.read)
  .post("/journal", member, batchJson, journal.handIn)
  .post("/journal/go-on", admin, journal.goOn)
  .get("/seal", member, journal.seal);
