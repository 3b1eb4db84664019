import { once } from "node:events";
import http from "node:http";
import { backendForFile } from "../support/backend.js";
import { newUnit } from "../support/unit.js";

const backend = backendForFile();
const LARGE = { changes: [], padding: "x".repeat(200_000) };

/** A request of unknown size that the server has begun and that is left unfinished. */
async function unfinished(token, route = "/changes") {
  const headers = { Authorization: `Bearer ${token}`, Expect: "100-continue" };
  const request = http.request(`${backend.url}/api${route}`, { method: "POST", headers }).on("error", () => {});
  await once(request, "continue");
  return request;
}

test("one person's large requests wait for each other, and hold up nobody else", async () => {
  const { admin, lead } = await newUnit(backend);
  const ofStrangers = await Promise.all(Array.from({ length: 10 }, () => unfinished("none", "/auth/verify")));
  const ofAdmin = [await unfinished(admin.token), await unfinished(admin.token)];

  await lead.post("/changes", LARGE).expect(200);
  await admin.post("/changes", { changes: [] }).expect(200);
  await admin.post("/changes", LARGE).expect(503).expect("Retry-After", "2");

  for (const request of [...ofStrangers, ...ofAdmin]) request.destroy();
  await admin.post("/changes", LARGE).expect(200);
});
