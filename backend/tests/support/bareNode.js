// Sets up a worker of jest-light-runner, which loads each module once for all its files but has no time limits.
import { setTimeout as sleep } from "node:timers/promises";

const TIME_LIMIT_MS = 120_000;

// The backend sets this too, but SQLite reads it only once, perhaps for an earlier file.
process.env.SQLITE_USE_URI = "1";
process.on("disconnect", () => process.exit());

async function runWithin(limit, step) {
  const ended = new AbortController();
  const tooLong = sleep(limit, `Took longer than ${limit} ms.`, { signal: ended.signal });
  try {
    await Promise.race([step(), tooLong.then((message) => Promise.reject(new Error(message)))]);
  } catch (error) {
    // The report shows only the stack.
    for (let { cause } = error; cause; cause = cause.cause) error.stack += `\nCause: ${cause.stack ?? cause}`;
    error.stack += `\n${(await globalThis.describePages?.()) ?? ""}`;
    throw error;
  } finally {
    ended.abort();
  }
}

const limited =
  (step, limit = TIME_LIMIT_MS) =>
  (...args) =>
    runWithin(limit, async () => step(...args));
const limitedTest = (declare) => (name, step, limit) => declare(name, limited(step, limit));

const { test } = globalThis;
globalThis.test = Object.assign(limitedTest(test), test, { each: (table) => limitedTest(test.each(table)) });
for (const name of ["beforeAll", "beforeEach", "afterEach", "afterAll"]) {
  const declare = globalThis[name];
  globalThis[name] = (step, limit) => declare(limited(step, limit));
}
