import { Router } from "express";
import * as members from "../controllers/members.js";
import { json } from "../middleware/body.js";
import { admin, memberInPerson } from "../middleware/guards.js";

export default Router()
  .get("/members", memberInPerson, members.list)
  .get("/members/events", admin, members.events)
  .patch("/members/:id", admin, json, members.update);
