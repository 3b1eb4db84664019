import { install } from "./steps/install.js";
import { expo, npm, run } from "./steps/run.js";

install();
npm(["run", "lint"]);
npm(["test"]);
// The phone bundles catch imports that only the web accepts. Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
run(...expo(["export", "--platform", "ios", "--platform", "android", "--output-dir", ".expo/phones", ...bytecode]));
