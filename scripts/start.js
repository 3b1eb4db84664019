import { prepare } from "./steps/prepare.js";
import { runBackend } from "./steps/run.js";

await prepare();
await runBackend("server.js");
