import fs from "node:fs/promises";
import path from "node:path";
import { issue } from "../backend/tests/support/changes.js";
import { jpeg } from "../backend/tests/support/images.js";
import { addPhoto, AGREES, installationsPerTest, refused, succeeded } from "../backend/tests/support/installation.js";
import { openPhone } from "../simulation/phone.js";
import { afterwards, exec, scratchFolder } from "./support/programs.js";

const DISK_BYTES = 16 * 2 ** 20;
const DISK_FULL = { status: 507, code: "disk_full" };
const start = installationsPerTest();

async function smallDisk() {
  const disk = await scratchFolder();
  await exec("mount", ["-t", "tmpfs", "-o", `size=${DISK_BYTES}`, "tmpfs", disk]);
  afterwards(() => exec("umount", [disk]));
  return disk;
}

test("a full disk gives a clear error, phones keep their queues, and service resumes (needs root)", async () => {
  const disk = await smallDisk();
  const server = await start({ DATA_DIR: path.join(disk, "data") });
  const { admin, maintainer, addItem, readItem, ledgerOf } = await server.newUnit();
  const item = await addItem({ quantity: 100 });
  const phone = openPhone({ server: server.url, person: maintainer });
  await phone.syncOnce();

  const filler = path.join(disk, "filler");
  await expect(fs.writeFile(filler, Buffer.alloc(DISK_BYTES))).rejects.toMatchObject({ code: "ENOSPC" });
  for (let count = 0; count < 30; count++) await phone.submit(issue(item, 1));
  async function expectWaiting() {
    for (let tries = 0; tries < 5; tries++) await expect(phone.syncOnce()).rejects.toMatchObject(DISK_FULL);
    expect(phone.snapshot().error.message).toMatch(/disk is full/);
    expect(phone.view().pending.map(({ setAside }) => setAside)).toEqual(Array(30).fill(false));
    expect((await readItem(item)).quantity).toBe(100);
  }
  await expectWaiting();
  const photo = await jpeg();
  await admin.post("/photos").field({ itemId: item.id }).attach("file", photo, "a.jpg").expect(507);
  expect(await server.run("backup", disk)).toEqual(refused(/disk is full|too little room/));
  expect((await fs.readdir(disk)).sort()).toEqual(["data", "filler"]);

  await server.restart();
  await expectWaiting();

  await fs.rm(filler);
  await phone.syncOnce();
  await addPhoto(admin, item);
  expect([phone.view().pending, phone.view().item(item.id).quantity]).toEqual([[], 70]);
  expect(await ledgerOf(item)).toHaveLength(31);
  expect(await server.run("verify")).toEqual(succeeded(AGREES));
});

test("a stopped server's full disk is backed up to another, and a read-only one is not served (needs root)", async () => {
  const [disk, other] = [await smallDisk(), await smallDisk()];
  const server = await start({ DATA_DIR: path.join(disk, "data") });
  await (await server.newUnit()).addItem();
  await server.stop();
  await expect(fs.writeFile(path.join(disk, "filler"), Buffer.alloc(DISK_BYTES))).rejects.toMatchObject({
    code: "ENOSPC",
  });

  expect(await server.run("backup", other)).toEqual(succeeded(/^Backed up/));
  for (const folder of [disk, other]) await exec("mount", ["-o", "remount,ro", folder]);
  expect(await server.run("verify", other)).toEqual(succeeded(/Checked 1 items.*\nEverything agrees/));
  expect(await server.run("serve")).toEqual(refused(/its disk is mounted read-only/));
});
