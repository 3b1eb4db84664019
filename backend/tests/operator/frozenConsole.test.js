// Windows' console takes no output while its text is selected. A full pipe that nobody reads stands in for it.
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { eventually, PATIENCE_MS } from "../../../e2e/support/waiting.js";
import { dataFolderPerTest } from "../support/onDisk.js";
import { apiAs, PASSWORD } from "../support/unit.js";

const CLI = fileURLToPath(new URL("../../cli.js", import.meta.url));
const AS_CONSOLE = new URL("../support/asConsole.js", import.meta.url).href;
const place = dataFolderPerTest();
const onUnix = process.platform === "win32" ? test.skip : test;

function untilItWouldWait(step) {
  try {
    for (;;) step();
  } catch (error) {
    if (error.code !== "EAGAIN") throw error;
  }
}

function openConsole(pipe) {
  execFileSync("mkfifo", [pipe]);
  const ours = fs.openSync(pipe, fs.constants.O_RDWR | fs.constants.O_NONBLOCK);
  const forServer = fs.openSync(pipe, "w");
  const bytes = Buffer.alloc(4096);
  let shown = "";
  return {
    forServer,
    freeze: () => untilItWouldWait(() => fs.writeSync(ours, " ")),
    read() {
      untilItWouldWait(() => (shown += bytes.toString("utf8", 0, fs.readSync(ours, bytes))));
      return shown;
    },
    close: () => [ours, forServer].forEach((end) => fs.closeSync(end)),
  };
}

onUnix("the server answers while its console is frozen, and then shows what it had to say", async () => {
  const screen = openConsole(path.join(place.root, "console"));
  const server = spawn(process.execPath, ["--import", AS_CONSOLE, CLI, "serve"], {
    cwd: place.root,
    env: { ...place.env, PORT: 0 },
    stdio: ["ignore", screen.forServer, "inherit"],
  });
  const hasEnded = once(server, "exit");
  try {
    const [, url] = await eventually(() => [...screen.read().match(/"url":"(.*?)","msg":"started"/)], 60_000);
    screen.freeze();
    for (const email of ["first@test.example", "second@test.example"]) {
      await apiAs({ url }).post("/auth/signup", { email, password: PASSWORD }).timeout(PATIENCE_MS).expect(201);
    }
    server.kill();
    await eventually(() => expect(screen.read()).toMatch(/first@.*token=.*\n.*second@.*token=[^]*"stopping"/));
    expect(await hasEnded).toEqual([0, null]);
  } finally {
    server.kill("SIGKILL");
    await hasEnded;
    screen.close();
  }
});
