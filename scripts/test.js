import { installChromium } from "./steps/browser.js";
import { prepare } from "./steps/prepare.js";
import { npm } from "./steps/run.js";

await prepare();
await installChromium();
for (const suite of ["test:node", "test:app", "test:e2e"]) npm(["run", suite]);
