import { Router } from "express";
import { MAX_PHOTO_BYTES } from "#domain/photos.js";
import { download, upload, withdraw } from "../controllers/photos.js";
import { json } from "../middleware/body.js";
import { member } from "../middleware/guards.js";
import { fileUpTo } from "../middleware/upload.js";

export default Router()
  .get("/photos/:id", member, download)
  .post("/photos", member, fileUpTo(MAX_PHOTO_BYTES), upload)
  .post("/photos/:id/withdraw", member, json, withdraw);
