import { startBackend } from "./backend.js";
import { newUnit, PASSWORD } from "./unit.js";

const backend = await startBackend();
const commands = { newUnit: async (name) => ({ ...(await newUnit(backend, name)), password: PASSWORD }) };

process.on("message", async ({ command, argument }) => process.send(await commands[command](argument)));
process.on("disconnect", backend.close);
process.send({ url: backend.url });
