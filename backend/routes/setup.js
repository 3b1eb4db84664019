import { Router } from "express";
import * as setup from "../controllers/setup.js";
import { signedIn } from "../middleware/guards.js";

export default Router().get("/setup", signedIn, setup.describe);
