import { Router } from "express";
import * as devices from "../controllers/sharedDevices.js";
import { admin } from "../middleware/guards.js";

export default Router().get("/devices", admin, devices.list).delete("/devices/:id", admin, devices.end);
