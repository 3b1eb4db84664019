import { install } from "./install.js";
import { buildWebApp } from "./webApp.js";

/** Takes a fresh clone to where the server can start. It does nothing that is already done. */
export async function prepare() {
  install();
  await buildWebApp();
}
