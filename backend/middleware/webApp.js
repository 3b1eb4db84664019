import express from "express";
import helmet from "helmet";
import { compress } from "./compress.js";

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "blob:", "data:"],
  connectSrc: ["'self'", "blob:", "data:"],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

/** Serves the exported app. Any address that is no file gets its one page, so that screens can be bookmarked. */
export function webApp(folder) {
  const router = express.Router();
  router.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } }), compress);
  router.use(express.static(folder));
  router.get(/^[^.]*$/, (_req, res) => res.sendFile("index.html", { root: folder }));
  return router;
}
