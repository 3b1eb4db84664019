import { once } from "node:events";
import { createSwitchboard } from "./switchboard.js";

/**
 * The local stand-in: the real backend on a new in-memory database, and an adapter for the real client with the
 * switchboard's faults. `child` is a process that runs standInProcess.js.
 */
export async function startStandIn(child) {
  async function ask(command, argument) {
    child.send({ command, argument });
    return (await once(child, "message"))[0].result;
  }
  return {
    url: await ask("start"),
    ...createSwitchboard(),
    /** The data of `newUnit` in unit.js, with the `password` of its accounts. */
    newUnit: (name) => ask("newUnit", name),
    close: () => ask("close"),
  };
}
