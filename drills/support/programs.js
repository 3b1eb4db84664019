/* global afterAll */
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { eventually } from "../../e2e/support/waiting.js";

const START_WITHIN_MS = 90_000;

// Debian keeps mariadbd and mount where an ordinary user's PATH does not look.
const PATH = `${process.env.PATH}:/usr/sbin:/sbin`;
const undoing = [];

/** Has something undone when the file's drills are over, last made first. */
export const afterwards = (undo) => undoing.unshift(undo);

afterAll(async () => {
  for (const undo of undoing) await undo();
});

/** Resolves to what the command printed. */
export const exec = async (command, args, { env, cwd } = {}) =>
  (await promisify(execFile)(command, args, { cwd, env: { ...process.env, PATH, ...env }, maxBuffer: 2 ** 26 })).stdout;

export async function scratchFolder(under = os.tmpdir()) {
  const folder = await fs.mkdtemp(path.join(under, "benchstock-drill-"));
  afterwards(() => fs.rm(folder, { recursive: true, force: true, maxRetries: 10 }));
  return folder;
}

/** So many free loopback ports, all different. */
export async function freePorts(count) {
  const probes = Array.from({ length: count }, () => net.createServer().listen(0, "127.0.0.1"));
  await Promise.all(probes.map((probe) => once(probe, "listening")));
  const ports = probes.map((probe) => probe.address().port);
  for (const probe of probes) probe.close();
  return ports;
}

/** Starts a server and waits until `isReady(output)` stops throwing. Resolves to `{kill}`. */
export async function startProgram(command, args, { isReady, env, cwd }) {
  const child = spawn(command, args, { cwd, env: { PATH, ...env } });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  await once(child, "spawn");
  const exited = once(child, "exit");
  const kill = () => (child.kill("SIGKILL"), exited);
  afterwards(kill);
  const failure = () => new Error(`${command} did not start:\n${output.slice(-4000)}`);
  const ready = await eventually(() => child.exitCode ?? isReady(output), START_WITHIN_MS).catch(() => {
    throw failure();
  });
  if (child.exitCode !== null) throw failure();
  return { kill, ready };
}

export const say = (line) => process.stdout.write(`  ${line}\n`);
