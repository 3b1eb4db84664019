import { startBackend } from "./backend.js";
import { newUnit, PASSWORD } from "./unit.js";

let backend;

const commands = {
  start: async () => (backend = await startBackend()).url,
  newUnit: async (name) => ({ ...(await newUnit(backend, name)), password: PASSWORD }),
  close: () => backend.close(),
};

process.on("message", async ({ command, argument }) => process.send({ result: await commands[command](argument) }));
process.on("disconnect", () => process.exit());
