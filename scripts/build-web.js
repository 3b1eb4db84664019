import { prepare } from "./steps/prepare.js";

await prepare();
