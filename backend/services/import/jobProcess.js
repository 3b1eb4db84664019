import { once } from "node:events";
import { Socket } from "node:net";
import { Refusal } from "#domain/errors.js";
import { runImport } from "./job.js";

/** Makes one of the server's calls. Only one is under way at a time. */
async function ask(call, input) {
  process.send({ call, input });
  return (await once(process, "message"))[0];
}

process.on("disconnect", () => process.exit(1));
try {
  // A long answer costs the server less as bytes on a pipe than as a message, which it would parse.
  const answer = JSON.stringify(await runImport(ask));
  new Socket({ fd: 3 }).end(answer, () => process.exit());
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  process.send({ refusal: error.toJSON() });
}
