import { Router } from "express";
import * as organizations from "../controllers/organizations.js";
import { json } from "../middleware/body.js";
import { admin, memberOfNamed, verified } from "../middleware/guards.js";

export default Router()
  .post("/orgs", verified, json, organizations.create)
  .post("/orgs/join", verified, json, organizations.join)
  .post("/orgs/:id/leave", verified, json, organizations.leave)
  .get("/orgs/:id", memberOfNamed, organizations.read)
  .patch("/orgs/:id", admin, json, organizations.rename)
  .post("/orgs/:id/joincode/regenerate", admin, organizations.regenerate);
