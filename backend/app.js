import express from "express";
import { noSniff } from "helmet";
import { routers } from "./routes/index.js";
import { createAddressLimit } from "./utils/addressLimit.js";
import { answerError, answerUnknownRoute } from "./utils/errors.js";
import { largeBodiesInTurn } from "./utils/largeBodies.js";
import { webApp } from "./utils/webApp.js";

function neverCache(_req, res, next) {
  res.setHeader("Cache-Control", "no-store");
  next();
}

export function createApp(services) {
  const app = express();
  app.locals.services = services;
  app.locals.addressLimit = createAddressLimit(services);
  app.disable("x-powered-by").disable("etag").set("trust proxy", services.settings.trustedProxies);
  app.use(
    "/api",
    express.Router().use(noSniff(), neverCache, largeBodiesInTurn(services), ...routers, answerUnknownRoute),
  );
  app.use(webApp(services.settings.webDir), answerUnknownRoute);
  app.use(answerError);
  return app;
}
