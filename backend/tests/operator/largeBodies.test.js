import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { jest } from "@jest/globals";
import { eventually } from "../../../e2e/support/waiting.js";
import { startBackend } from "../support/backend.js";
import { addPhoto } from "../support/installation.js";
import { newUnit } from "../support/unit.js";

const LARGE = { changes: [], padding: "x".repeat(200_000) };
const START_OF_PHOTO =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n' + "x".repeat(9000);
const intervals = jest.spyOn(globalThis, "setInterval");
let backend;

beforeEach(async () => (backend = await startBackend()));
afterEach(() => backend.close());

/** Has the server look at its requests as often as it would in so many seconds. */
function passSeconds(count) {
  const [look] = intervals.mock.calls.findLast(([callback]) => callback.name === "look");
  for (let second = 0; second < count; second++) look();
}

/** A request of unknown size that the server has begun and that goes quiet after its `start`. */
async function stalled({ token }, route, start = "{") {
  const type = route === "/photos" ? "multipart/form-data; boundary=x" : "application/json";
  const headers = { Authorization: `Bearer ${token}`, Expect: "100-continue", "Content-Type": type };
  const request = http.request(`${backend.url}/api${route}`, { method: "POST", headers }).on("error", () => {});
  await once(request, "continue");
  request.write(start);
  return request;
}

test("stalled sign-ins and photos hold up nobody else, and are dropped with what they had sent", async () => {
  const { admin, lead, maintainer, viewer, enroll, addItem } = await newUnit(backend);
  const phones = [lead, maintainer, viewer, await enroll("maintainer")];
  const requests = await Promise.all([
    ...Array.from({ length: 6 }, () => stalled(admin, "/auth/signin")),
    ...[...phones, ...phones].map((person) => stalled(person, "/photos", START_OF_PHOTO)),
  ]);
  const uploads = () => fs.readdir(path.join(backend.dataDir, "uploads"));
  await eventually(async () => expect(await uploads()).toHaveLength(8));

  await addPhoto(admin, await addItem());
  await admin.post("/changes", LARGE).expect(200);
  expect(requests.filter(({ destroyed }) => destroyed)).toEqual([]);

  passSeconds(16);
  await eventually(() => expect(requests.every(({ destroyed }) => destroyed)).toBe(true));
  await eventually(async () => expect(await uploads()).toEqual([]));
});

test("stalled batches make way for one that waits", async () => {
  const { admin, lead, maintainer } = await newUnit(backend);
  const requests = await Promise.all([lead, lead, maintainer, maintainer].map((person) => stalled(person, "/changes")));
  await lead.post("/changes", { changes: [] }).expect(200);
  passSeconds(3);
  await admin.post("/changes", LARGE).expect(200);
  await eventually(() => expect(requests.some(({ destroyed }) => destroyed)).toBe(true));
});

test("one person's large requests wait for each other, and hold up nobody else", async () => {
  const { admin, lead } = await newUnit(backend);
  const ofAdmin = [await stalled(admin, "/changes"), await stalled(admin, "/changes")];
  const sending = setInterval(() => ofAdmin.forEach((request) => request.write(" ".repeat(1000))), 50);

  await lead.post("/changes", LARGE).expect(200);
  await admin.post("/changes", LARGE).expect(503).expect("Retry-After", "2");

  clearInterval(sending);
  for (const request of ofAdmin) request.destroy();
  await admin.post("/changes", LARGE).expect(200);
});
