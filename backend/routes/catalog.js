import { Router } from "express";
import * as catalog from "../controllers/catalog.js";
import { compress } from "../middleware/compress.js";
import { admin, member } from "../middleware/guards.js";

export default Router()
  .get("/niin", member, compress, catalog.list)
  .get("/niin/search", member, catalog.search)
  .post("/niin/sync", admin, catalog.startSync)
  .get("/niin/sync", member, catalog.syncOverview)
  .get("/niin/sync/:id", member, catalog.readSync);
