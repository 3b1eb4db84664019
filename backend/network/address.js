import net from "node:net";
import os from "node:os";
import { defaultRoutes } from "./defaultRoute.js";

const EVERY_INTERFACE = ["0.0.0.0", "::"];
const VIRTUALBOX_ADAPTER = "192.168.56.1";

/** This computer's places on the local networks, as `{name, address, cidr}`. */
export const localInterfaces = (interfaces = os.networkInterfaces()) =>
  Object.entries(interfaces)
    .flatMap(([name, places]) => places.map((place) => ({ ...place, name })))
    .filter(({ family, internal }) => family === "IPv4" && !internal);

/** Virtual machines, containers and VPNs add addresses that a phone cannot reach. */
function likeliestOf(places) {
  const routed = defaultRoutes().flatMap((way) => places.filter(({ name, address }) => [name, address].includes(way)));
  const real = places.filter(({ address }) => address !== VIRTUALBOX_ADAPTER);
  // With no router to go by, a shop's Wi-Fi is most often 192.168.
  return routed[0] ?? real.find(({ address }) => address.startsWith("192.168.")) ?? real[0] ?? places[0];
}

let lastChoice;

/** This computer's address on the local network, if it is on one. It is chosen anew only when the addresses change. */
export function localAddress(interfaces) {
  const places = localInterfaces(interfaces);
  if (places.length < 2) return places[0]?.address;
  const among = JSON.stringify(places);
  if (lastChoice?.among !== among) lastChoice = { among, address: likeliestOf(places).address };
  return lastChoice.address;
}

export const isEveryInterface = (host) => EVERY_INTERFACE.includes(host);

/** The name or address that reaches a server which listens on `host`. */
export const reachedAt = (host, interfaces) =>
  isEveryInterface(host) ? (localAddress(interfaces) ?? "127.0.0.1") : host;

export const originOf = (scheme, name, port) =>
  new URL(`${scheme}://${net.isIPv6(name) ? `[${name}]` : name}:${port}`).origin;

/** A URL's host as a certificate writes it. */
export const nameIn = (url) => new URL(url).hostname.replace(/^\[|\]$/g, "");
