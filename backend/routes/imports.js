import { Router } from "express";
import * as imports from "../controllers/imports.js";
import { compress } from "../utils/compress.js";
import { member } from "../utils/guards.js";

export default Router().post("/imports/items", member, compress, imports.items);
