import express from "express";
import { Refusal } from "#domain/errors.js";
import { FIRST_TIME_PATH } from "#domain/firstTime.js";
import { answerError } from "../middleware/errors.js";
import { firstTimePage } from "../middleware/firstTimePage/index.js";

function leadToFirstTimePage(req, res) {
  if (!["GET", "HEAD"].includes(req.method) || /^\/api(\/|$)/i.test(req.path)) throw new Refusal("https_required");
  res.redirect(FIRST_TIME_PATH);
}

/** All that an HTTPS server offers over plain HTTP. It has no route that reads a password or a token. */
export function createPlainHttpApp(services) {
  const app = express().disable("x-powered-by");
  app.locals.services = services;
  return app.use(FIRST_TIME_PATH, firstTimePage).use(leadToFirstTimePage, answerError);
}
