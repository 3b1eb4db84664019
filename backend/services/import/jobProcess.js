import { once } from "node:events";
import { Refusal } from "#domain/errors.js";
import { readComponents } from "./components.js";
import { runImport } from "./job.js";

/** Makes one of the server's calls. Only one is under way at a time. */
async function ask(call, input) {
  process.send({ call, input });
  return (await once(process, "message"))[0].result;
}

process.on("disconnect", () => process.exit(1));
try {
  const run = (await ask("job")) === "components" ? readComponents : runImport;
  // The server passes the answer on without parsing it, and takes it in pieces between other requests.
  for (const [piece] of JSON.stringify(await run(ask)).matchAll(/[^]{1,250000}/gu)) await ask("answer", piece);
  process.exit();
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  process.send({ refusal: error.toJSON() });
}
