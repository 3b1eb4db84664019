// Loaded before a server, this has it take its standard output for a console, whose writes Node waits for.
import fs from "node:fs";
import { Writable } from "node:stream";

function write(bytes, _encoding, done) {
  fs.writeSync(1, bytes);
  done();
}

Object.defineProperty(process, "stdout", { value: Object.assign(new Writable({ write }), { isTTY: true, fd: 1 }) });
