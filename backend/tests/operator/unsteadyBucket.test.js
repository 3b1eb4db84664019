import { addPhoto, AGREES, benchstock, installationsPerTest, refused, succeeded } from "../support/installation.js";
import { startUnsteadyBucket } from "../support/unsteadyBucket.js";

const start = installationsPerTest();
let bucket;

beforeEach(async () => (bucket = await startUnsteadyBucket()));
afterEach(() => bucket.close());

test("a bucket's passing failures stop no upload, backup, restore or verify", async () => {
  bucket.faults = ["internalError", "hangUp", "slowDown"];
  const server = await start(bucket.env);
  const { admin, addItem } = await server.newUnit();
  await addPhoto(admin, await addItem());
  const stored = new Map(bucket.objects);
  expect(stored.size).toBe(2);
  const backup = await server.backUp();

  await server.stop();
  bucket.objects.clear();
  expect(await server.run("restore", backup, "--replace")).toEqual(succeeded(/^Restored/m));
  expect(bucket.objects).toEqual(stored);
  expect(await server.run("verify")).toEqual(succeeded(AGREES));
});

test("a bucket that keeps failing ends a move with its answer, and the move can be run again", async () => {
  const server = await start();
  const { admin, addItem } = await server.newUnit();
  await addPhoto(admin, await addItem());
  await server.stop();
  const move = () => benchstock(["move"], { ...server.env, ...bucket.env });

  bucket.faults = Array(100).fill("slowDown");
  expect(await move()).toEqual(refused(/S3 returned 503/));
  bucket.faults = [];
  expect(await move()).toEqual(succeeded(/Copied 1 photos/));
  expect(bucket.objects.size).toBe(2);
});
