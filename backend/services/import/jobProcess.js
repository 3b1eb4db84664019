import { once } from "node:events";
import { Refusal } from "#domain/errors.js";
import { runImport } from "./job.js";

/** Makes one of the server's calls. Only one is under way at a time. */
async function ask(call, input) {
  process.send({ call, input });
  return (await once(process, "message"))[0];
}

process.on("disconnect", () => process.exit());
try {
  process.send({ answer: JSON.stringify(await runImport(ask)) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  process.send({ refusal: error.toJSON() });
}
