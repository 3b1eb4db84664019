import { Router } from "express";
import * as imports from "../controllers/imports.js";
import { compress } from "../middleware/compress.js";
import { member } from "../middleware/guards.js";

export default Router()
  .post("/imports/items", member, compress, imports.items)
  .post("/imports/components", member, compress, imports.components);
