import fs from "node:fs";
import path from "node:path";
import { describeSetup } from "../services/setup.js";
import { terminalCode } from "./terminalCode.js";

const addressFile = (dataDir) => path.join(dataDir, "address.txt");

/** Where the server last said that it was, for commands that print links. */
export const lastAddress = (dataDir) =>
  fs.existsSync(addressFile(dataDir)) ? fs.readFileSync(addressFile(dataDir), "utf8").trim() : undefined;

/** Tells whoever runs the server where it is. */
export function announce(services) {
  const { settings, log } = services;
  const { address, firstTimeUrl, fingerprint } = describeSetup(services);
  try {
    fs.writeFileSync(addressFile(settings.dataDir), `${address}\n`);
  } catch (error) {
    // A full disk must not stop the start.
    log.warn({ err: error }, "the server's address was not noted");
  }
  const lines = [
    `Benchstock is at ${address}`,
    settings.https && `On a new device, scan this code or open ${firstTimeUrl}\n${terminalCode(firstTimeUrl)}`,
    fingerprint && `The authority's SHA-256 fingerprint is\n${fingerprint}`,
  ];
  console.log(lines.filter(Boolean).join("\n"));
}
