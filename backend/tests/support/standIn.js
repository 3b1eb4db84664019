import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createSwitchboard } from "./switchboard.js";

/**
 * The local stand-in: the real backend on an in-memory database, and an adapter for the real client with the
 * switchboard's faults. The backend has a process of its own, because a React Native preset cannot load it.
 */
export async function startStandIn() {
  const child = fork(path.resolve("backend/tests/support/standInProcess.js"), { execArgv: [] });
  const nextMessage = async () => (await once(child, "message"))[0];
  const { url } = await nextMessage();
  return {
    url,
    ...createSwitchboard(),
    /** The data of `newUnit` in unit.js, with the `password` of its accounts. */
    newUnit(name) {
      child.send({ command: "newUnit", argument: name });
      return nextMessage();
    },
    async close() {
      child.disconnect();
      await once(child, "exit");
    },
  };
}
