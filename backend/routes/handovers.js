import { Router } from "express";
import { handover } from "../controllers/handovers.js";
import { compress } from "../middleware/compress.js";
import { member } from "../middleware/guards.js";

export default Router().get("/handovers/:id", member, compress, handover);
