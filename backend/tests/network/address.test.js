import childProcess from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import { jest } from "@jest/globals";
import { originOf, reachedAt } from "../../network/address.js";
import { announce } from "../../network/announce.js";

const { platform } = process;
afterEach(() => {
  Object.defineProperty(process, "platform", { value: platform });
  jest.restoreAllMocks();
});

/** Stands for a computer with these addresses, whose system prints this table of routes. Nothing uses the network. */
function beComputer(system, table, addresses) {
  const places = Object.entries({ lo: "127.0.0.1", ...addresses }).map(([name, address]) => [
    name,
    [{ family: "IPv4", internal: name === "lo", address }],
  ]);
  Object.defineProperty(process, "platform", { value: system });
  jest.spyOn(os, "networkInterfaces").mockReturnValue(Object.fromEntries(places));
  const [api, name] = system === "linux" ? [fs, "readFileSync"] : [childProcess, "execFileSync"];
  return jest.spyOn(api, name).mockReturnValueOnce(table);
}

const WINDOWS_IN_GERMAN = `
Aktive Routen:
     Netzwerkziel    Netzwerkmaske          Gateway    Schnittstelle Metrik
          0.0.0.0          0.0.0.0   Auf Verbindung     192.168.1.20    281
          0.0.0.0          0.0.0.0        10.20.0.1        10.20.0.7     25
     192.168.56.0    255.255.255.0   Auf Verbindung     192.168.56.1      5
Ständige Routen:
  Netzwerkadresse          Netzmaske  Gatewayadresse  Metrik
          0.0.0.0          0.0.0.0        10.20.0.1       1
`.replaceAll("\n", "\r\n");
const LINUX = `Iface\tDestination\tGateway \tFlags\tRefCnt\tUse\tMetric\tMask\t\tMTU\tWindow\tIRTT
wlan0\t00000000\t0101A8C0\t0003\t0\t0\t600\t00000000\t0\t0\t0
eth0\t00000000\t0100140A\t0003\t0\t0\t100\t00000000\t0\t0\t0
vboxnet0\t0038A8C0\t00000000\t0001\t0\t0\t0\t00FFFFFF\t0\t0\t0
`;
const MAC = "   route to: default\ndestination: default\n    gateway: 10.20.0.1\n  interface: en0\n";

test.each([
  ["win32", WINDOWS_IN_GERMAN, "Ethernet"],
  ["linux", LINUX, "eth0"],
  ["darwin", MAC, "en0"],
])("on %s, phones are given the default route's address and not a virtual machine's", (system, table, wired) => {
  const read = beComputer(system, table, { vboxnet0: "192.168.56.1", wlan0: "192.168.1.20", [wired]: "10.20.0.7" });
  expect([reachedAt("0.0.0.0"), reachedAt("0.0.0.0")]).toEqual(["10.20.0.7", "10.20.0.7"]);
  expect(read).toHaveBeenCalledTimes(1);
});

test.each([
  [{ vpn: "10.8.0.2", wifi: "192.168.1.20" }, "192.168.1.20"],
  [{ virtual: "192.168.56.1", wired: "10.20.0.7" }, "10.20.0.7"],
])("with no default route, %j gives %s", (addresses, expected) => {
  beComputer("darwin", "route: writing to routing socket: not in table", addresses);
  expect(reachedAt("0.0.0.0")).toBe(expected);
  expect(originOf("http", reachedAt("::1"), 5000)).toBe("http://[::1]:5000");
});

test("the other addresses are printed, unless the server has a name or listens on only one", () => {
  beComputer("darwin", MAC, { virtual: "192.168.56.1", en0: "10.20.0.7" });
  jest.spyOn(fs, "writeFileSync").mockImplementation(() => {});
  const print = jest.spyOn(console, "log").mockImplementation(() => {});
  function printedFor(host, publicUrl) {
    announce({ settings: { dataDir: "unused", host, publicUrl } });
    return print.mock.lastCall[0];
  }
  expect(printedFor("0.0.0.0", "http://10.20.0.7:5000")).toMatch(/PUBLIC_URL.*: http:\/\/192\.168\.56\.1:5000$/);
  expect(printedFor("10.20.0.7", "http://10.20.0.7:5000")).toBe("Benchstock is at http://10.20.0.7:5000");
  expect(printedFor("0.0.0.0", "http://stock.unit.example")).toBe("Benchstock is at http://stock.unit.example");
});
