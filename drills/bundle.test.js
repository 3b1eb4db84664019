import fs from "node:fs/promises";
import path from "node:path";
import { AGREES } from "../backend/tests/support/installation.js";
import { ROOT } from "../scripts/steps/run.js";
import { exec, say, scratchFolder } from "./support/programs.js";

// Inside, loopback is the only network and `node` the only program on the path.
const ON_A_CLOSED_NETWORK = `
  ip link set lo up
  tar -xzf benchstock-*.tgz
  exec env -i PATH="$PWD/bin" node "$0" benchstock-*/benchstock.js`;

test("a bundle goes from nothing to a first issue, with only Node and loopback", async () => {
  const cwd = await scratchFolder();
  await exec("npm", ["run", "bundle", "--", cwd], { cwd: ROOT });
  const [file] = await fs.readdir(cwd);
  say(`${file}: ${Math.round((await fs.stat(path.join(cwd, file))).size / 1e6)} MB`);
  await fs.mkdir(path.join(cwd, "bin"));
  await fs.symlink(process.execPath, path.join(cwd, "bin/node"));

  const firstIssue = path.join(ROOT, "drills/support/firstIssue.js");
  const printed = await exec("unshare", ["--map-root-user", "--net", "sh", "-ec", ON_A_CLOSED_NETWORK, firstIssue], {
    cwd,
  });
  expect(printed).toContain("The first issue leaves 7.");
  expect(printed).toMatch(AGREES);

  const bundle = path.join(cwd, file.match(/^benchstock-[\d.]+/)[0]);
  await fs.writeFile(path.join(bundle, "built-for.txt"), "win32-x64-node22");
  await expect(exec("node", [path.join(bundle, "benchstock.js"), "serve"], { cwd })).rejects.toThrow(
    "is for win32-x64-node22",
  );
});
