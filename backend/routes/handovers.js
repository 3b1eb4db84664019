import { Router } from "express";
import { handover } from "../controllers/handovers.js";
import { member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";

export default Router().get("/handovers/:id", member, largeAnswer, handover);
