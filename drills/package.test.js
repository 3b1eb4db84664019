import fs from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { DEMO_PASSWORD, demoEmail } from "../backend/demo/unit.js";
import { apiAs } from "../backend/tests/support/unit.js";
import { ROOT } from "../scripts/steps/run.js";
import { exec, scratchFolder, startProgram } from "./support/programs.js";

const SQLITE = "node_modules/better-sqlite3";

// Under "npm run", npm's own settings point back at the checkout.
const outsideTheCheckout = { npm_config_local_prefix: undefined };

async function installInEmptyFolder(...args) {
  const cwd = await scratchFolder();
  await fs.writeFile(path.join(cwd, "package.json"), "{}");
  await exec("npm", ["install", "--no-audit", "--no-fund", ...args], { cwd, env: outsideTheCheckout });
  return cwd;
}

/** Where SQLite has to be compiled, that is most of an install. */
async function installWithCheckoutsSqlite(tarball) {
  const { version } = JSON.parse(await fs.readFile(path.join(ROOT, SQLITE, "package.json")));
  const folder = await installInEmptyFolder(tarball, `better-sqlite3@${version}`, "--ignore-scripts");
  const addon = path.join(SQLITE, "build/Release/better_sqlite3.node");
  await fs.cp(path.join(ROOT, addon), path.join(folder, addon));
  return folder;
}

async function expectServing(cwd) {
  const installed = await fs.readdir(path.join(cwd, "node_modules"));
  expect(installed.filter((name) => /^@?(expo|react|metro|jest)/.test(name))).toEqual([]);

  const command = path.join(cwd, "node_modules/.bin/benchstock");
  const isReady = (output) => output.match(/Benchstock is at (\S+)/)[1];
  const { ready: url } = await startProgram(command, ["demo"], { cwd, env: { PORT: 0 }, isReady });
  await apiAs({ url })
    .post("/auth/signin", { email: demoEmail("admin"), password: DEMO_PASSWORD })
    .expect(200);

  const textOf = async (file) => (await fetch(new URL(file, url))).text();
  expect(await textOf("/inventory")).toContain('<div id="root">');
  const appFiles = [...(await textOf("/sw.js")).matchAll(/url:"([^"]+)"/g)].map(([, file]) => file);
  expect(appFiles.map((file) => path.extname(file))).toEqual(expect.arrayContaining([".html", ".js", ".ttf"]));
  for (const file of appFiles) {
    expect([file, (await fetch(new URL(file, url), { method: "HEAD" })).status]).toEqual([file, 200]);
  }
  expect(await exec(command, ["verify"], { cwd, env: { DATA_DIR: "data-demo" } })).toMatch(/Everything agrees/);
}

test("the tarball serves the web app and the API outside the checkout, with no Expo", async () => {
  const folder = await scratchFolder();
  await exec("npm", ["pack", "--pack-destination", folder], { cwd: ROOT });
  const tarball = path.join(folder, (await fs.readdir(folder))[0]);
  const install = process.env.REUSE_SQLITE ? installWithCheckoutsSqlite : installInEmptyFolder;
  await expectServing(await install(tarball));
});

test("the last commit does too, from a git URL", async () => {
  const commit = (await exec("git", ["rev-parse", "HEAD"], { cwd: ROOT })).trim();
  await expectServing(await installInEmptyFolder(`git+${pathToFileURL(path.resolve(ROOT))}#${commit}`));
});
