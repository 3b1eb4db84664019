import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { eventually } from "../../../e2e/support/waiting.js";
import { issue } from "../support/changes.js";
import { addPhoto, benchstock, installationsPerTest, refused, succeeded } from "../support/installation.js";
import { apiAs, PASSWORD } from "../support/unit.js";

const start = installationsPerTest();
const onUnix = process.platform === "win32" ? test.skip : test;

test("--help lists the commands, and a bad setting stops the start with one line", async () => {
  expect(await benchstock(["--help"], {})).toEqual(succeeded(/serve[^]*demo[^]*backup[^]*restore[^]*verify[^]*move/));
  expect(await benchstock(["serve"], { PORT: "many" })).toEqual(refused(/^The setting PORT .*\n$/));
});

test("a port that is taken is named", async () => {
  const server = await start();
  const PORT = new URL(server.url).port;
  expect(await benchstock(["serve"], { ...server.env, PORT })).toEqual(refused(/Another program is using it/));
});

test("every command refuses a database that is newer than the program", async () => {
  const server = await start();
  await server.stop();
  const future = { name: "999-future", timestamp: new Date().toISOString() };
  await server.inDatabase((db) => db.insertInto("kysely_migration").values(future).execute());
  for (const args of [["serve"], ["verify"], ["backup", `${server.dataDir}-backups`]]) {
    expect(await benchstock(args, { ...server.env, PORT: 0 })).toEqual(refused(/made by a newer Benchstock/));
  }
});

onUnix("a stop signal lets a request in flight finish", async () => {
  const server = await start();
  const { admin, addItem } = await server.newUnit();
  const body = JSON.stringify(issue(await addItem({ quantity: 5 }), 2));
  const headers = { Authorization: `Bearer ${admin.token}`, Expect: "100-continue" };
  const request = http.request(`${server.url}/api/transactions`, { method: "POST", headers });
  await once(request, "continue");
  const stopped = server.stop();
  await eventually(() => expect(server.log).toContain("stopping"));
  const [response] = await once(request.end(body), "response");
  expect(response.resume().statusCode).toBe(201);
  await stopped;
  expect(await fs.readdir(server.dataDir)).not.toContain("benchstock.sqlite-wal");
  expect(await server.run("verify")).toEqual(succeeded(/2 transactions/));
});

onUnix("data and backups are private to their owner, and the log holds no secret", async () => {
  const server = await start();
  const { admin, addItem } = await server.newUnit();
  await addPhoto(admin, await addItem());
  const signUp = { email: "new@test.example", password: PASSWORD };
  const { token } = (await apiAs(server).post("/auth/signup", signUp).expect(201)).body;
  await server.backUp();

  const root = path.dirname(server.dataDir);
  const names = await fs.readdir(root, { recursive: true });
  expect(names.map((name) => path.extname(name))).toEqual(expect.arrayContaining([".sqlite", ".jpg", ".eml"]));
  for (const name of names) expect([name, (await fs.stat(path.join(root, name))).mode & 0o077]).toEqual([name, 0]);

  const linesWith = (text) => server.log.split("\n").filter((line) => line.includes(text));
  expect([PASSWORD, token, admin.token].flatMap(linesWith)).toEqual([]);
  expect(linesWith("token=")).toEqual([expect.stringMatching(/^Verify your Benchstock email/)]);
});

test("two processes share sessions, cooldowns and the limit on guesses", async () => {
  const first = await start();
  const second = await start(first.env);
  const { admin, viewer } = await first.newUnit();
  const [one, two] = [apiAs(first), apiAs(second)];

  await apiAs(second, admin.token).post("/auth/signout").expect(204);
  await admin.get("/items").expect(401);
  await one.post("/auth/password/forgot", { email: admin.user.email }).expect(204);
  await two.post("/auth/password/forgot", { email: admin.user.email }).expect(429);
  const guess = { email: viewer.user.email, password: "wrong" };
  for (let round = 0; round < 5; round++)
    for (const api of [one, two]) await api.post("/auth/signin", guess).expect(401);
  await one.post("/auth/signin", guess).expect(429);
});
