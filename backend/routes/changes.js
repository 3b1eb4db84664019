import { Router } from "express";
import { pullByBody, pullByQuery, push, single } from "../controllers/changes.js";
import { batchJson, json } from "../middleware/body.js";
import { compress } from "../middleware/compress.js";
import { member } from "../middleware/guards.js";

export default Router()
  .post("/transactions", member, json, single("transaction"))
  .get("/changes", member, compress, pullByQuery)
  .post("/changes", member, batchJson, push)
  .post("/changes/pull", member, batchJson, compress, pullByBody)
  .post("/items", member, json, single("item.create"))
  .patch("/items/:itemId", member, json, single("item.update"))
  .delete("/items/:itemId", member, json, single("item.delete"))
  .post("/items/:itemId/serials", member, json, single("serial.create"))
  .patch("/serials/:serialId", member, json, single("serial.update"))
  .delete("/photos/:photoId", member, json, single("photo.delete"))
  .post("/reviews/:reviewId/dismiss", member, json, single("review.dismiss"));
