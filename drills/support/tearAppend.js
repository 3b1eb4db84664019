// Loaded into a server under test. After SIGUSR2, it is killed halfway through its next append to a file.
import fs from "node:fs/promises";

const probe = await fs.open(process.execPath);
const fileHandle = Object.getPrototypeOf(probe);
await probe.close();

process.once("SIGUSR2", () => {
  const { appendFile } = fileHandle;
  fileHandle.appendFile = async function (text) {
    await appendFile.call(this, text.slice(0, -20));
    process.kill(process.pid, "SIGKILL");
  };
});
