import { v7 as uuid } from "uuid";
import { CHANGE_KINDS, fieldsOfKind } from "#domain/changes/index.js";
import { routers } from "../backend/routes/index.js";
import { OTHER_NAMES, plausibleFields } from "../backend/tests/support/badRequests.js";
import { AGREES, installationsPerTest, succeeded } from "../backend/tests/support/installation.js";
import { peakMemoryOf } from "./support/memory.js";
import { say } from "./support/programs.js";

const CAP_MB = 512;
const BYTES = { query: 14_000, body: 95_000, batch: 2_000_000 };
const LONGEST_PARSED = 149_000;
const WRONG_ELEMENTS = ["1", "{}", '""', "[]", "null"];
const PLACE = "the list goes here";

const ROUTES = routers
  .flatMap((router) => router.stack)
  .flatMap(({ route }) => Object.keys(route.methods).map((method) => ({ method, path: route.path })));

const start = installationsPerTest();

/** Yields `{query?, body?}` with each field that a route may take, in turn, as long a list as the route will read. */
function* requestsTo({ method, path }, fields) {
  let turn = 0;
  const listOf = (bytes) => {
    const element = WRONG_ELEMENTS[turn++ % WRONG_ELEMENTS.length];
    return Array(Math.min(LONGEST_PARSED, Math.floor(bytes / (element.length + 1))))
      .fill(element)
      .join();
  };
  const json = (body, bytes) => JSON.stringify(body).replace(`"${PLACE}"`, `[${listOf(bytes)}]`);
  const names = new Set([...Object.keys(fields), ...OTHER_NAMES, "starts", ...CHANGE_KINDS.flatMap(fieldsOfKind)]);
  const isBatch = method === "post" && path.startsWith("/changes");
  for (const name of isBatch ? ["changes", "unanswered", "since", "cursor", "sentAt"] : names) {
    if (method === "get") yield { query: `${name}=${"1,".repeat(BYTES.query / 2)}` };
    else yield { body: json({ ...fields, clientId: uuid(), [name]: PLACE }, isBatch ? BYTES.batch : BYTES.body) };
  }
  for (const kind of isBatch && path === "/changes" ? CHANGE_KINDS : []) {
    for (const name of fieldsOfKind(kind)) {
      yield { body: json({ changes: [{ ...fields, kind, clientId: uuid(), [name]: PLACE }] }, BYTES.batch) };
    }
  }
}

test("long lists of wrong elements in every field of every route, on a 256 MB heap", async () => {
  const server = await start({ NODE_OPTIONS: "--max-old-space-size=256" });
  const unit = await server.newUnit();
  const { fields, meter } = await plausibleFields(unit);
  const ids = { ...fields, serialId: meter.serials[0].id };
  const headers = { Authorization: `Bearer ${unit.admin.token}` };
  let count = 0;

  async function send({ method, path }, { query = "", body }) {
    const address = `${server.url}/api${path.replace(/:(\w+)/g, (_, name) => ids[name] ?? fields.itemId)}?${query}`;
    const response = await fetch(address, { method: method.toUpperCase(), headers, body });
    const answer = await response.text();
    expect([path, response.status >= 500 || answer.includes('"status":500')]).toEqual([path, false]);
    // A session that had ended would leave the later routes untried.
    if (response.status === 401) expect(answer).not.toContain("signed_out");
    count++;
  }

  const peak = await peakMemoryOf(server.pid(), async () => {
    for (const route of ROUTES.filter(({ path }) => path !== "/auth/signout")) {
      for (const request of requestsTo(route, fields)) await send(route, request);
    }
    const ones = `{"unanswered":[${"1,".repeat(1_000_000)}1]}`;
    const pull = () => fetch(`${server.url}/api/changes/pull`, { method: "POST", headers, body: ones });
    expect((await pull()).status).toBe(422);
  });
  say(`${count} requests to ${ROUTES.length - 1} routes: ${peak} MB`);
  expect(peak).toBeLessThan(CAP_MB);
  expect(await server.run("verify")).toEqual(succeeded(AGREES));
});
