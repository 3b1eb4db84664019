import express from "express";
import { noSniff } from "helmet";
import { createAddressLimit } from "./middleware/addressLimit.js";
import { answerError, answerUnknownRoute } from "./middleware/errors.js";
import { largeBodiesInTurn } from "./middleware/largeBodies.js";
import { nameProtocol } from "./middleware/protocol.js";
import { webApp } from "./middleware/webApp.js";
import { routers } from "./routes/index.js";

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
    express
      .Router()
      .use(noSniff(), neverCache, nameProtocol, largeBodiesInTurn(services), ...routers, answerUnknownRoute),
  );
  app.use(webApp(services.settings.webDir), answerUnknownRoute);
  app.use(answerError);
  return app;
}
