import fs from "node:fs";
import path from "node:path";
import { describeSetup } from "../services/setup.js";
import { isEveryInterface, localInterfaces, nameIn } from "./address.js";
import { terminalCode } from "./terminalCode.js";

const addressFile = (dataDir) => path.join(dataDir, "address.txt");

/** Where the server last said that it was, for commands that print links. */
export const lastAddress = (dataDir) =>
  fs.existsSync(addressFile(dataDir)) ? fs.readFileSync(addressFile(dataDir), "utf8").trim() : undefined;

/** The choice among this computer's addresses may be wrong. */
function describeOtherAddresses(host, url) {
  const addresses = isEveryInterface(host) ? localInterfaces().map(({ address }) => address) : [];
  if (addresses.length < 2 || !addresses.includes(nameIn(url))) return null;
  const others = addresses
    .filter((address) => address !== nameIn(url))
    .map((address) => url.replace(nameIn(url), address));
  return `If devices cannot reach that, set PUBLIC_URL to another of this computer's addresses: ${others.join(", ")}`;
}

/** Tells whoever runs the server where it is. */
export function announce(services) {
  const { settings, log } = services;
  const { address, firstTimeUrl, fingerprint, thumbprint } = describeSetup(services);
  try {
    fs.writeFileSync(addressFile(settings.dataDir), `${address}\n`);
  } catch (error) {
    // A full disk must not stop the start.
    log.warn({ err: error }, "the server's address was not noted");
  }
  const lines = [
    `Benchstock is at ${address}`,
    describeOtherAddresses(settings.host, address),
    settings.https && `On a new device, scan this code or open ${firstTimeUrl}\n${terminalCode(firstTimeUrl)}`,
    fingerprint && `The authority's SHA-256 fingerprint is\n${fingerprint}`,
    thumbprint && `Windows shows its SHA-1 thumbprint instead:\n${thumbprint}`,
  ];
  console.log(lines.filter(Boolean).join("\n"));
}
