import net from "node:net";
import os from "node:os";
import { isEveryInterface, localInterfaces, nameIn, reachedAt } from "./address.js";

const PRIVATE_SUBNETS = [
  ...["10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16", "169.254.0.0/16", "127.0.0.0/8"],
  ...["::1/128", "fc00::/7"],
];
const DOTTED_NAME = /^[a-z\d]([a-z\d-]*[a-z\d])?(\.[a-z\d]([a-z\d-]*[a-z\d])?)+$/;

const familyOf = (address) => `ipv${net.isIP(address)}`;
const unique = (list) => [...new Set(list)];

function isInSubnets(address, subnets) {
  const list = new net.BlockList();
  for (const [network, bits] of subnets.map((subnet) => subnet.split("/"))) {
    list.addSubnet(network, Number(bits), familyOf(network));
  }
  return list.check(address, familyOf(address));
}

/** 198.51.100.7/24 gives 198.51.100.0/24. */
function subnetOf(cidr) {
  const [address, bits] = cidr.split("/");
  const maskOf = (at) => 0xff00 >> Math.min(Math.max(bits - 8 * at, 0), 8);
  const octets = address.split(".").map((octet, at) => octet & maskOf(at));
  return `${octets.join(".")}/${bits}`;
}

/** What this server is called now: `main` is what people are told, and `subnets` are the networks that it serves. */
export function namesOfServer({ host, publicUrl }, { interfaces, hostname = os.hostname() } = {}) {
  const main = publicUrl ? nameIn(publicUrl) : reachedAt(host, interfaces).toLowerCase();
  const served = localInterfaces(interfaces).filter(({ address }) => isEveryInterface(host) || address === host);
  // A bare name is left out: leave to sign for a computer called "shop" is leave to sign for every site in .shop.
  const ownNames = [hostname, `${hostname.split(".")[0]}.local`]
    .map((name) => name.toLowerCase())
    .filter((name) => DOTTED_NAME.test(name));
  return {
    main,
    all: unique([main, ...served.map(({ address }) => address), ...ownNames, "localhost", "127.0.0.1"]),
    subnets: served.filter(({ cidr }) => cidr).map(({ cidr }) => subnetOf(cidr)),
  };
}

/** What an authority may ever sign for: these names, and any address that a local network may give the server. */
export function constraintsFor({ main, all, subnets }) {
  const alone = (address) => `${address}/${net.isIPv4(address) ? 32 : 128}`;
  const beyondPrivate = [...subnets, ...all.filter(net.isIP).map(alone)].filter(
    (subnet) => !isInSubnets(subnet.split("/")[0], PRIVATE_SUBNETS),
  );
  return {
    domains: all.filter((name) => !net.isIP(name)),
    subnets: unique([...PRIVATE_SUBNETS, ...beyondPrivate]),
    // Leave for a name extends to every name beneath it, unless those are excluded.
    excludedDomains: net.isIP(main) || main === "localhost" ? [] : [`.${main}`],
  };
}

export function isPermitted(name, { domains, subnets, excludedDomains }) {
  if (net.isIP(name)) return isInSubnets(name, subnets);
  const isWithin = (domain) => name === domain || name.endsWith(`.${domain}`);
  return domains.some(isWithin) && !excludedDomains.some((ending) => name.endsWith(ending));
}
