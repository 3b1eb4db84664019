import net from "node:net";
import os from "node:os";

const EVERY_INTERFACE = ["0.0.0.0", "::"];

/** This computer's places on the local networks, as `{address, cidr}`. */
export const localInterfaces = (interfaces = os.networkInterfaces()) =>
  Object.values(interfaces)
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal);

/** This computer's address on the local network, if it is on one. */
export function localAddress(interfaces) {
  const addresses = localInterfaces(interfaces).map(({ address }) => address);
  // Containers and VPNs add addresses that a phone cannot reach; a shop's Wi-Fi is most often 192.168.
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0];
}

export const isEveryInterface = (host) => EVERY_INTERFACE.includes(host);

/** The name or address that reaches a server which listens on `host`. */
export const reachedAt = (host, interfaces) =>
  isEveryInterface(host) ? (localAddress(interfaces) ?? "127.0.0.1") : host;

export const originOf = (scheme, name, port) =>
  new URL(`${scheme}://${net.isIPv6(name) ? `[${name}]` : name}:${port}`).origin;

/** A URL's host as a certificate writes it. */
export const nameIn = (url) => new URL(url).hostname.replace(/^\[|\]$/g, "");
