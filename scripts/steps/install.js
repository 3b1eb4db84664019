import fs from "node:fs";
import path from "node:path";
import { npm, ROOT } from "./run.js";

function readJson(...parts) {
  const file = path.join(ROOT, ...parts);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, "utf8")) : undefined;
}

function matchesLockfile() {
  const locked = readJson("package-lock.json")?.packages;
  // npm writes this file last, so an install that was cut short has none.
  if (!locked || !fs.existsSync(path.join(ROOT, "node_modules", ".package-lock.json"))) return false;
  return Object.entries(locked).every(([folder, { version, optional, link }]) => {
    const installed = readJson(folder, "package.json");
    return installed ? link || installed.version === version : optional;
  });
}

/** Installs the packages unless they already match the lockfile. */
export function install() {
  if (matchesLockfile()) return;
  console.log("Installing packages. The first time, this takes a few minutes.");
  // The web build needs development packages, also where NODE_ENV is "production".
  npm(["install", "--include=dev", "--no-audit", "--no-fund"]);
}
