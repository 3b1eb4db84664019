import { runCommand } from "./commands/index.js";

await runCommand(["serve", ...process.argv.slice(2)]);
