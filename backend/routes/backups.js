import { Router } from "express";
import * as backups from "../controllers/backups.js";
import { admin } from "../middleware/guards.js";

export default Router().get("/backups", admin, backups.status);
