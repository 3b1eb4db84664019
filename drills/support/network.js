import { once } from "node:events";
import https from "node:https";
import { signWithKeyOf } from "../../backend/tests/support/https.js";
import { createApi } from "../../e2e/support/api.js";
import { startServer } from "../../e2e/support/server.js";
import { afterwards, exec, freePorts } from "./programs.js";

/** Each browser maps these to loopback for itself. */
export const [OUR_NAME, OTHER_NAME] = ["stock.unit.example", "bank.example"];

/** A plain server, whose `api` makes and checks a drill's data. */
export async function startWithApi(settings) {
  const server = await startServer(settings);
  afterwards(server.dispose);
  return Object.assign(server, { api: createApi(server) });
}

/** `serve --network` at OUR_NAME. Its `api` is a second process on the same data, which stays up when it stops. */
export async function startOnNetwork() {
  const { dataDir, api } = await startWithApi();
  const [PORT] = await freePorts(1);
  const address = `https://${OUR_NAME}:${PORT}`;
  const server = await startServer({ DATA_DIR: dataDir, PORT, PUBLIC_URL: address }, ["--network"]);
  afterwards(server.dispose);
  return Object.assign(server, { dataDir, api, address });
}

/** A site at `name`, with a certificate signed by a server's own key. Resolves to its address. */
export async function startForgedSite(server, name) {
  const site = https.createServer(await signWithKeyOf(server, [name]), (_req, res) => res.end("Let in"));
  await once(site.listen(0, "127.0.0.1"), "listening");
  afterwards(() => site.close().closeAllConnections());
  return `https://${name}:${site.address().port}`;
}

/** Trusts an authority for websites in one scratch profile's own list, as a browser's Import button does. */
export const trustIn = (folder, file) =>
  exec("certutil", ["-d", `sql:${folder}`, "-A", "-t", "C,,", "-n", "Benchstock drill", "-i", file]);
