import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { platformName } from "./bundle/platformName.js";
import { prepare } from "./steps/prepare.js";
import { npmOutput, ROOT } from "./steps/run.js";

// A package's own node_modules is listed apart. The rest is what SQLite was compiled from.
const NOT_NEEDED = /^node_modules$|^build\/Release\/(obj|obj\.target|\.deps|sqlite3\.a)$|^deps\/sqlite3$/;

function copyPackage(folder, bundle) {
  const isNeeded = (file) => !NOT_NEEDED.test(path.relative(folder, file).replaceAll(path.sep, "/"));
  fs.cpSync(folder, path.join(bundle, path.relative(ROOT, folder)), { recursive: true, filter: isNeeded });
}

await prepare();
const { create: createTarball } = await import("tar");
const [{ name, version, files }] = JSON.parse(npmOutput(["pack", "--dry-run", "--json", "--ignore-scripts"]));
// The installed packages are the lockfile's, and are already compiled for this machine.
const installed = npmOutput(["ls", "--all", "--parseable", "--omit=dev", "--omit=peer", "--workspaces=false"]);
const packages = installed.trim().split(/\r?\n/).slice(1);

const folderName = `${name}-${version}`;
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "benchstock-bundle-"));
const bundle = path.join(scratch, folderName);
const file = path.resolve(process.argv[2] ?? ROOT, `${folderName}-${platformName}.tgz`);
try {
  for (const entry of files) fs.cpSync(path.join(ROOT, entry.path), path.join(bundle, entry.path));
  for (const folder of packages) copyPackage(folder, bundle);
  fs.cpSync(path.join(ROOT, "scripts/bundle"), bundle, { recursive: true });
  fs.writeFileSync(path.join(bundle, "built-for.txt"), `${platformName}\n`);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  await createTarball({ file, cwd: scratch, gzip: true, portable: true }, [folderName]);
} finally {
  fs.rmSync(scratch, { recursive: true });
}
console.log(`Made ${file}\nUnpack it on the server, then run: node ${folderName}/benchstock.js serve --network`);
