import http from "node:http";
import { originOf, reachedAt } from "./address.js";
import { announce } from "./announce.js";
import { listen } from "./listen.js";
import { messagesFor } from "./messages.js";
import { createPlainHttpApp } from "./plainHttpApp.js";
import { createSecureServer } from "./secureServer.js";
import { unitCertificate } from "./unitCertificate.js";

const CHECK_EVERY_MS = 10_000;

async function overHttp(app, services) {
  const { settings } = services;
  const { port, stop } = await listen(http.createServer(messagesFor(app), app), settings);
  settings.publicUrl ??= originOf("http", reachedAt(settings.host), port);
  announce(services);
  return stop;
}

// The library that makes certificates is loaded only by a server that needs it.
const certificatesFor = async (settings) =>
  settings.https.certFile ? unitCertificate(settings) : (await import("./ownCertificate.js")).ownCertificate(settings);

async function overHttps(app, services) {
  const { settings, log } = services;
  const givenUrl = settings.publicUrl;
  const certificates = await certificatesFor(settings);
  services.authority = certificates.authority;
  const first = await certificates.current();
  const server = createSecureServer(first, app, createPlainHttpApp(services));
  const { port, stop } = await listen(server, settings);
  let inUse = { cert: first.cert };
  let lastFault;

  function report(fault) {
    if (fault && fault !== lastFault) log.warn({ reason: fault }, "devices may refuse the server's certificate");
    lastFault = fault;
  }

  function use({ name, key, cert, fault }) {
    if (cert !== inUse.cert) server.setSecureContext({ key, cert });
    settings.publicUrl = givenUrl ?? originOf("https", name, port);
    if (name !== inUse.name) announce(services);
    inUse = { name, cert };
    report(fault);
  }

  use(first);
  const check = () => certificates.current().then(use, (error) => report(error.message));
  const checker = setInterval(check, CHECK_EVERY_MS);
  return () => {
    clearInterval(checker);
    return stop();
  };
}

/** Listens, sets `settings.publicUrl` and prints it. Resolves to what stops it. */
export const openToDevices = (app, services) => (services.settings.https ? overHttps : overHttp)(app, services);
