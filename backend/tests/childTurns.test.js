import { jest } from "@jest/globals";
import { inBackupTurn, inImportTurn } from "../services/childTurns.js";

let started;

/** Asks for a turn, and gives the function that ends its work. */
function begin(inTurn, name) {
  let end;
  const ended = new Promise((resolve) => (end = resolve));
  const done = inTurn(() => started.push(name) && ended);
  return () => end() ?? done;
}

beforeEach(() => {
  started = [];
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("a backup waits for an import, and the next import waits for it, but not for long", async () => {
  const ends = [begin(inImportTurn, "import"), begin(inBackupTurn, "backup"), begin(inImportTurn, "next import")];
  await jest.advanceTimersByTimeAsync(60_000);
  expect(started).toEqual(["import"]);
  await ends[0]();
  await jest.advanceTimersByTimeAsync(29_000);
  expect(started).toEqual(["import", "backup"]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(started).toEqual(["import", "backup", "next import"]);
  await Promise.all(ends.map((end) => end()));
});
