import childProcess from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const run = (program, ...args) =>
  childProcess.execFileSync(program, args, { encoding: "utf8", timeout: 3000, stdio: "pipe", windowsHide: true });

/** `row` finds a table's default routes, each with its `way` and its `metric`. The lowest metric is preferred. */
const waysIn = (table, row) =>
  [...table.matchAll(row)]
    .map(({ groups }) => groups)
    .sort((one, other) => one.metric - other.metric)
    .map(({ way }) => way);

const READERS = {
  // Interface, destination, gateway, flags, references, uses, metric, mask.
  linux: () =>
    waysIn(fs.readFileSync("/proc/net/route", "utf8"), /^(?<way>\S+)\t0{8}(\t\w+){4}\t(?<metric>\d+)\t0{8}/gm),
  // Destination, mask, gateway, interface, metric. The headings are in the system's language, and so is "On-link".
  win32: () =>
    waysIn(
      run(path.win32.join(process.env.SystemRoot ?? "C:\\Windows", "System32", "route.exe"), "print", "-4"),
      /^ *0\.0\.0\.0 +0\.0\.0\.0 +\S.* (?<way>[\d.]{7,}) +(?<metric>\d+)\s*$/gm,
    ),
  darwin: () => /interface: (\S+)/.exec(run("/sbin/route", "-n", "get", "default")).slice(1),
};

/** The interfaces that have a default route, best first, by name or by address. It only reads the system's table. */
export function defaultRoutes() {
  try {
    return READERS[process.platform]();
  } catch {
    // A closed network may have none, and another system cannot be asked.
    return [];
  }
}
