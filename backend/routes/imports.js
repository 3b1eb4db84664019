import { Router } from "express";
import * as imports from "../controllers/imports.js";
import { member } from "../middleware/guards.js";

export default Router()
  .post("/imports/items", member, imports.items)
  .post("/imports/components", member, imports.components);
