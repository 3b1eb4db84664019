import os from "node:os";
import { installChromium } from "./steps/browser.js";
import { install } from "./steps/install.js";
import { npmAlongside } from "./steps/run.js";

install();
await installChromium();
// A server's backup runs at the lowest priority, and would starve beside tests at the usual one.
os.setPriority(Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));

const failed = [];

async function passes(script, ...args) {
  if (await npmAlongside(["run", script, "--", ...args])) return true;
  failed.push(script);
}

// The browser's tests often wait, and the other suites use that time.
async function inBrowser() {
  if (await passes("build:web")) await passes("test:e2e");
}

async function inNode() {
  // One worker compiles each file once for both platforms.
  await passes("test:app", "--maxWorkers=1");
  await passes("test:node");
}

await Promise.all([inBrowser(), inNode()]);
console.log(failed.length ? `Failed: ${failed.join(", ")}.` : "All three suites passed.");
process.exitCode = failed.length ? 1 : 0;
