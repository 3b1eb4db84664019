import { install } from "./steps/install.js";
import { expo, npm, runAlongside } from "./steps/run.js";
import { installServers } from "./steps/servers.js";

install();
// The phone bundles catch imports that only the web accepts. Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
// They take the core that ESLint leaves idle.
const phoneBundles = runAlongside(
  ...expo(["export", "--platform", "ios", "--platform", "android", "--output-dir", ".expo/phones", ...bytecode]),
);
npm(["run", "lint"]);
await phoneBundles;
npm(["test"]);
// The other drills take too long, or need root.
npm(["run", "drill", "--", "servers", "kills", "prebuild", "firstPhone", "privateAuthority"], {
  ...installServers(),
  KILLS: "10",
});
npm(["run", "drill", "--", "package", "--testNamePattern=tarball"], { REUSE_SQLITE: "1" });
