import express from "express";
import helmet from "helmet";
import { FIRST_TIME_PATH } from "#domain/firstTime.js";
import { compress } from "./compress.js";
import { firstTimePage } from "./firstTimePage/index.js";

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

const strictTransport = helmet.strictTransportSecurity();

/** A browser held to HTTPS could not reach the first-time page to trust a new authority. */
const holdToHttps = (req, res, next) => (req.app.locals.services.authority ? next() : strictTransport(req, res, next));

/** Serves the exported app. Any address that is no file gets its one page, so that screens can be bookmarked. */
export function webApp(folder) {
  const router = express.Router();
  const contentSecurityPolicy = { useDefaults: false, directives: CONTENT_POLICY };
  router.use(FIRST_TIME_PATH, firstTimePage);
  router.use(helmet({ contentSecurityPolicy, strictTransportSecurity: false }), holdToHttps, compress);
  router.use(express.static(folder));
  router.get(/^[^.]*$/, (_req, res) => res.sendFile("index.html", { root: folder }));
  return router;
}
