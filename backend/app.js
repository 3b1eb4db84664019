import express from "express";
import { noSniff } from "helmet";
import { createAddressLimit } from "./middleware/addressLimit.js";
import { answerError, answerUnknownRoute } from "./middleware/errors.js";
import { createBodyRooms } from "./middleware/largeBodies.js";
import { nameProtocol } from "./middleware/protocol.js";
import { createStallWatch } from "./middleware/stalledRequests.js";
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
  const stallWatch = createStallWatch();
  app.locals.bodyRooms = createBodyRooms(stallWatch);
  app.disable("x-powered-by").disable("etag").set("trust proxy", services.settings.trustedProxies);
  app.use(stallWatch.middleware);
  app.use("/api", express.Router().use(noSniff(), neverCache, nameProtocol, ...routers, answerUnknownRoute));
  app.use(webApp(services.settings.webDir), answerUnknownRoute);
  app.use(answerError);
  return app;
}
