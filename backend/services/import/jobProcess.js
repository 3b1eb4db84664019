import { once } from "node:events";
import { Readable } from "node:stream";
import zlib from "node:zlib";
import { Refusal } from "#domain/errors.js";
import { readComponents } from "./components.js";
import { runImport } from "./job.js";

const ROWS_PER_PIECE = 200;

/** Makes one of the server's calls. Only one is under way at a time. */
async function ask(call, input) {
  process.send({ call, input });
  return (await once(process, "message"))[0].result;
}

function* listInPieces(list) {
  for (let from = 0; from < list.length; from += ROWS_PER_PIECE) {
    yield (from ? "," : "[") + JSON.stringify(list.slice(from, from + ROWS_PER_PIECE)).slice(1, -1);
  }
  yield "]";
}

/** Yields an answer's JSON, with its lists a part at a time. The whole text would take as much memory as the file. */
function* jsonInPieces(answer) {
  const fields = Object.entries(answer).filter(([, value]) => value !== undefined);
  for (const [at, [name, value]] of fields.entries()) {
    yield `${at ? "," : "{"}"${name}":`;
    yield* Array.isArray(value) && value.length ? listInPieces(value) : [JSON.stringify(value)];
  }
  yield "}";
}

process.on("disconnect", () => process.exit(1));
try {
  const run = (await ask("job")) === "components" ? readComponents : runImport;
  // The server passes the answer on as it is, so it never holds more than the compressed bytes.
  const gzip = zlib.createGzip({ level: zlib.constants.Z_BEST_SPEED });
  const zipped = Readable.from(jsonInPieces(await run(ask))).pipe(gzip);
  for await (const bytes of zipped) await ask("answer", bytes.toString("base64"));
  process.exit();
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  process.send({ refusal: error.toJSON() });
}
