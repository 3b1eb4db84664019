import fs from "node:fs/promises";
import path from "node:path";
import { openPhone } from "../../../simulation/phone.js";
import { installationValue } from "../../database/queries/installation.js";
import { change, issue, turnIn } from "../support/changes.js";
import { addPhoto, AGREES, benchstock, installationsPerTest, refused, succeeded } from "../support/installation.js";

const start = installationsPerTest();
const RESTORED = succeeded(/Restored/);

async function confirm(phone, ...changes) {
  for (const confirmed of changes) await phone.submit(confirmed);
  await phone.syncOnce();
  return changes.map(({ clientId }) => clientId);
}

test("after the loss of the disk, phones bring what a backup by hand missed, and each change is there once", async () => {
  const server = await start();
  const { admin, lead, maintainer, sections, addItem } = await server.newUnit();
  const washers = await addItem({ quantity: 100 });
  const photo = await addPhoto(admin, washers);
  const [one, two] = [lead, maintainer].map((person) => openPhone({ server: server.url, person }));
  await Promise.all([one.syncOnce(), two.syncOnce()]);
  const inBackup = [...(await confirm(one, issue(washers, 1))), ...(await confirm(two, issue(washers, 2)))];

  const backup = await server.backUp();

  const fields = { sectionId: sections.a.id, nomenclature: "BOLT", category: "bench_stock", unitOfIssue: "EA" };
  const newBolts = change("item.create", { ...fields, quantity: 10 });
  const bolts = { id: newBolts.clientId };
  const missed = [
    ...(await confirm(one, issue(washers, 4), newBolts, issue(bolts, 3))),
    ...(await confirm(two, issue(washers, 8), turnIn(washers, 1))),
  ];
  await server.kill();
  const unsent = issue(washers, 16);
  await two.submit(unsent);

  await fs.rm(server.dataDir, { recursive: true });
  expect(await server.run("restore", backup)).toEqual(RESTORED);
  await server.start();
  for (const phone of [one, two]) await expect(phone.syncOnce()).rejects.toMatchObject({ status: 401 });
  for (const person of [admin, lead, maintainer]) await server.signIn(person);
  expect((await admin.get(`/items/${washers.id}`)).body.quantity).toBe(97);
  for (const phone of [two, one, two]) await phone.syncOnce();

  const { transactions } = (await admin.get("/transactions")).body;
  const byPhones = transactions.filter(({ userId }) => userId !== admin.user.id).map(({ id }) => id);
  expect(byPhones.sort()).toEqual([...inBackup, ...missed, unsent.clientId].sort());
  for (const phone of [one, two]) {
    expect([washers, bolts].map(({ id }) => phone.view().item(id).quantity)).toEqual([70, 7]);
    expect([phone.view().pending, phone.view().reviews()]).toEqual([[], []]);
  }
  await admin.get(`/photos/${photo.id}`).expect(200);
  expect(await server.run("verify")).toEqual(succeeded(AGREES));
});

test("a restore keeps all that the database it replaces can still tell", async () => {
  const server = await start();
  const { admin, lead, maintainer, sections } = await server.newUnit();
  const backup = await server.backUp();
  const setMember = ({ member }, fields) => admin.patch(`/members/${member.id}`, fields).expect(200);
  const added = (await admin.post("/sections", { name: "Added later" }).expect(201)).body;
  await admin.patch(`/sections/${sections.a.id}`, { name: "Renamed later" }).expect(200);
  await setMember(maintainer, { status: "removed" });
  await setMember(lead, { sectionIds: [added.id] });
  const newcomer = (await server.newUnit()).admin;
  const phone = openPhone({ server: server.url, person: lead });
  await phone.syncOnce();
  const fields = { sectionId: added.id, nomenclature: "BOLT", category: "bench_stock", unitOfIssue: "EA" };
  const [itemId] = await confirm(phone, change("item.create", fields));
  const statusOf = async ({ member }) =>
    (await admin.get("/members")).body.members.find(({ id }) => id === member.id).status;
  async function restoreAfter(mishap) {
    await server.kill();
    await mishap?.();
    const result = await server.run("restore", backup, "--replace");
    await server.start();
    await server.signIn(admin);
    return result;
  }

  for (let times = 0; times < 2; times++) {
    expect(await restoreAfter()).toEqual(RESTORED);
    expect(await statusOf(maintainer)).toBe("removed");
    expect((await admin.get("/sections")).text).toContain("Renamed later");
    await Promise.all([lead, newcomer].map(server.signIn));
    await admin.get(`/items/${itemId}`).expect(200);
    expect(await server.run("verify")).toEqual(succeeded(AGREES));
  }

  async function overwriteDatabase() {
    await fs.rm(path.join(server.dataDir, "benchstock.sqlite-wal"), { force: true });
    await fs.writeFile(path.join(server.dataDir, "benchstock.sqlite"), "not a database".repeat(100));
  }
  expect(await restoreAfter(overwriteDatabase)).toEqual(succeeded(/could not be read/));
  expect(await statusOf(maintainer)).toBe("active");
});

test("a restore waits for the server to stop, replaces nothing unasked, and can be undone", async () => {
  const server = await start();
  const { addItem } = await server.newUnit();
  const backup = await server.backUp();
  const beforeItem = new Date().toISOString();
  await addItem();
  const epoch = () => server.inDatabase((db) => installationValue(db, "epoch", "unset"));
  const epochs = [await epoch()];

  expect(await server.run("restore", backup, "--replace")).toEqual(refused(/is using .* Stop it first/));
  await server.kill();
  expect(await server.run("restore", backup)).toEqual(refused(/already holds data/));
  expect(await server.run("restore", path.join(backup, "photos"), "--replace")).toEqual(
    refused(/not a finished backup/),
  );
  expect(await server.run("verify")).toEqual(succeeded(/Checked 1 items/));

  const { output } = await server.run("restore", backup, "--replace", "--to", beforeItem, "--accept-loss");
  expect(await server.run("verify")).toEqual(succeeded(/Checked 0 items/));
  for (const source of [backup, output.match(/is now in (.*)/)[1]]) {
    await server.start();
    await server.kill();
    epochs.push(await epoch());
    expect(await server.run("restore", source, "--replace")).toEqual(RESTORED);
  }
  expect(new Set(epochs).size).toBe(3);
  expect(await server.run("verify")).toEqual(succeeded(/Checked 1 items/));
});

test("a backup made during writes adds up, holds no secret, and cannot be served as it is", async () => {
  const server = await start();
  const { admin, addItem } = await server.newUnit();
  const item = await addItem({ quantity: 1_000_000 });
  await addPhoto(admin, item);
  let backup;
  const backingUp = server.backUp().then((folder) => (backup = folder));
  while (!backup) await Promise.race([backingUp, admin.post("/transactions", issue(item, 1)).expect(201)]);

  expect(await server.run("verify", backup)).toEqual(succeeded(/and 1 photos\.\nEverything agrees/));
  const secret = await server.inDatabase((db) => installationValue(db, "signingSecret"));
  const file = await fs.readFile(path.join(backup, "benchstock.sqlite"));
  expect([file.includes(secret), file.includes(admin.caller.sessionId)]).toEqual([false, false]);
  expect(await benchstock(["serve"], { DATA_DIR: backup, PORT: 0 })).toEqual(refused(/is a backup/));
});

test("a damaged backup is refused, and the data stays", async () => {
  const server = await start();
  await (await server.newUnit()).addItem();
  const backup = await server.backUp();
  await server.stop();
  const file = path.join(backup, "benchstock.sqlite");
  await fs.truncate(file, (await fs.stat(file)).size / 2);
  expect(await server.run("restore", backup, "--replace")).toEqual(refused(/damaged/));
  expect(await server.run("verify")).toEqual(succeeded(/Checked 1 items/));
});
