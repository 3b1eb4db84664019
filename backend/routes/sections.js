import { Router } from "express";
import * as sections from "../controllers/sections.js";
import { json } from "../middleware/body.js";
import { admin, member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";

export default Router()
  .get("/sections", member, sections.list)
  .get("/sections/search", member, largeAnswer, sections.search)
  .post("/sections", admin, json, sections.create)
  .patch("/sections/:id", admin, json, sections.rename)
  .delete("/sections/:id", admin, sections.remove);
