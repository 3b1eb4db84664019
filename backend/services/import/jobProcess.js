import { once } from "node:events";
import { Refusal } from "#domain/errors.js";
import { runImport } from "./job.js";

/** Calls the server's `host`, one call at a time. */
async function ask(call, input) {
  process.send({ call, input });
  return (await once(process, "message"))[0];
}

process.on("disconnect", () => process.exit());
try {
  process.send({ answer: JSON.stringify(await runImport(JSON.parse(process.argv[2]), ask)) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  process.send({ refusal: error.toJSON() });
}
