import { Router } from "express";
import * as catalog from "../controllers/catalog.js";
import { admin, member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";

export default Router()
  .get("/niin", member, largeAnswer, catalog.list)
  .get("/niin/search", member, catalog.search)
  .post("/niin/sync", admin, catalog.startSync)
  .get("/niin/sync", member, catalog.syncOverview)
  .get("/niin/sync/:id", member, catalog.readSync);
