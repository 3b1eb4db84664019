// Loaded into a command under test. It is killed just before the nth call of a function of `fs`: KILL_AT=rename:2.
import fs from "node:fs";

const [name, nth] = process.env.KILL_AT.split(":");
const api = name.endsWith("Sync") ? fs : fs.promises;
const real = api[name];
let calls = 0;

api[name] = (...args) => {
  if (++calls === Number(nth)) process.kill(process.pid, "SIGKILL");
  return real(...args);
};
