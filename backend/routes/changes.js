import { Router } from "express";
import { KINDS } from "#domain/changes/index.js";
import { oneChange, pullByBody, pullByQuery, push } from "../controllers/changes.js";
import { batchJson, json } from "../middleware/body.js";
import { member } from "../middleware/guards.js";
import { largeAnswer } from "../middleware/largeAnswers.js";
import { sameProtocol } from "../middleware/protocol.js";

const router = Router()
  .get("/changes", member, sameProtocol, largeAnswer, pullByQuery)
  .post("/changes", member, sameProtocol, batchJson, push)
  .post("/changes/pull", member, sameProtocol, batchJson, largeAnswer, pullByBody);

// Routes are tried in order, and transactions are the busiest.
for (const { name, route } of new Set([KINDS.get("transaction"), ...KINDS.values()])) {
  const [method, path] = route.split(" ");
  router[method.toLowerCase()](path, member, json, oneChange(name));
}

export default router;
