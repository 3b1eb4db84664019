// Run where there is only loopback and Node: takes an unpacked bundle from nothing to a first issue.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import os from "node:os";
import { Agent, fetch } from "undici";
import { eventually } from "../../e2e/support/waiting.js";

const [command] = process.argv.slice(2);
const account = { email: "first@unit.example", password: "torque-wrench-42" };
const benchstock = (...args) => execFileSync(process.execPath, [command, ...args], { encoding: "utf8" });

assert.deepEqual(Object.keys(os.networkInterfaces()), ["lo"]);
const server = spawn(process.execPath, [command, "serve", "--network"], { stdio: ["ignore", "pipe", "inherit"] });
process.on("exit", () => server.kill("SIGKILL"));
let printed = "";
server.stdout.on("data", (text) => (printed += text));
const [, address, firstTimeUrl] = await eventually(() => [...printed.match(/is at (\S+)[^]*or open (\S+)/)], 60_000);

const textAt = async (url, options) => (await fetch(url, options)).text();
const [, authorityPath] = (await textAt(firstTimeUrl)).match(/href="(\S+\.crt)"/);
const dispatcher = new Agent({ connect: { ca: await textAt(new URL(authorityPath, firstTimeUrl)) } });
const [, script] = (await textAt(address, { dispatcher })).match(/<script src="(.*?)"/);
assert.match(await textAt(address + script, { dispatcher }), /Confirm issue/);

async function post(route, { token }, body) {
  const headers = { "Content-Type": "application/json", ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await fetch(`${address}/api${route}`, {
    method: "POST",
    headers,
    body: JSON.stringify(body),
    dispatcher,
  });
  assert(response.ok, `${route} answered ${response.status}`);
  return response.json();
}

const user = await post("/auth/signup", {}, account);
assert(benchstock("accounts").includes(account.email));
benchstock("accounts", "verify", account.email);
const org = await post("/orgs", user, { name: "Test Motor Pool", unitCode: "TEST01" });
const admin = await post("/auth/org", user, { orgId: org.id });
const section = await post("/sections", admin, { name: "Test section" });
const bolt = { sectionId: section.id, nomenclature: "BOLT", category: "bench_stock", unitOfIssue: "EA", quantity: 10 };
const item = await post("/items", admin, bolt);
const issue = { clientId: randomUUID(), itemId: item.id, type: "issue", quantity: 3, toFrom: "Test mechanic" };
console.log(`The first issue leaves ${(await post("/transactions", admin, issue)).balance}.`);
console.log(benchstock("verify"));
server.kill();
await dispatcher.close();
