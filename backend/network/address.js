import net from "node:net";
import os from "node:os";

const EVERY_INTERFACE = ["0.0.0.0", "::"];

/** This computer's address on the local network, if it is on one. */
export function localAddress(interfaces = os.networkInterfaces()) {
  const addresses = Object.values(interfaces)
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  // Containers and VPNs add addresses that a phone cannot reach; a shop's Wi-Fi is most often 192.168.
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0];
}

/** The address that reaches a server which listens on `host`. */
export function urlOf(host, port, interfaces) {
  const name = EVERY_INTERFACE.includes(host) ? (localAddress(interfaces) ?? "127.0.0.1") : host;
  return `http://${net.isIPv6(name) ? `[${name}]` : name}:${port}`;
}
