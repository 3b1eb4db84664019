import { fileURLToPath } from "node:url";
import express from "express";
import helmet from "helmet";
import { AUTHORITY_FILE, renderPage } from "./page.js";

const ASSETS = fileURLToPath(new URL("assets", import.meta.url));
const servicesOf = (req) => req.app.locals.services;

const headers = helmet({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // The page tries the HTTPS address, to say whether this device trusts it yet.
      connectSrc: [(req) => servicesOf(req).settings.publicUrl],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

function sendPage(req, res) {
  const { settings, authority } = servicesOf(req);
  const facts = { address: settings.publicUrl, authority };
  res.set("Cache-Control", "no-store").send(renderPage(facts, req.get("User-Agent") ?? ""));
}

function sendAuthority(req, res, next) {
  const { authority } = servicesOf(req);
  if (!authority) return next();
  // By this type, and with no Content-Disposition, Safari offers to install it.
  res.set("Cache-Control", "no-store").type("application/x-x509-ca-cert").send(Buffer.from(authority.certificate));
}

/** Takes a new device through trusting the server and installing the app. It has no form, so it may be plain HTTP. */
export const firstTimePage = express
  .Router()
  .use(headers)
  .get("/", sendPage)
  .get(`/${AUTHORITY_FILE}`, sendAuthority)
  .use(express.static(ASSETS));
