import fs from "node:fs";
import path from "node:path";
import { installFromDebian, onPath, ROOT, run } from "./run.js";

// The headless shell has no windows to draw, and runs the tests in little more than half the time.
const NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chromium.exe",
  "chrome.exe",
];

/** The browser for the tests: the CHROMIUM setting, one on the PATH, or Playwright's own. */
export async function findChromium() {
  if (process.env.CHROMIUM) return process.env.CHROMIUM;
  const { chromium } = await import("playwright-core");
  return [...NAMES.map(onPath), chromium.executablePath()].find((file) => file && fs.existsSync(file));
}

// Ubuntu's package of that name is only a pointer to a snap.
const isDebianRoot = () =>
  process.getuid?.() === 0 &&
  fs.existsSync("/etc/os-release") &&
  /^ID=debian$/m.test(fs.readFileSync("/etc/os-release", "utf8"));

export async function installChromium() {
  if (await findChromium()) return;
  console.log("Installing Chromium for the browser tests. Set CHROMIUM to use a copy of your own.");
  if (isDebianRoot()) {
    installFromDebian("chromium-headless-shell");
  } else {
    run(process.execPath, [
      path.join(ROOT, "node_modules/playwright-core/cli.js"),
      "install",
      "--no-shell",
      "chromium",
    ]);
  }
}
