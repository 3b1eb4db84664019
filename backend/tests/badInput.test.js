import fc from "fast-check";
import supertest from "supertest";
import { CHANGE_KINDS } from "#domain/changes/index.js";
import { foundUnit } from "../demo/people.js";
import { routers } from "../routes/index.js";
import { auditRecords } from "../services/auditRecords.js";
import { startBackend } from "./support/backend.js";
import { badRequests, plausibleFields } from "./support/badRequests.js";
import { contentsOf } from "./support/contents.js";
import { newUnit } from "./support/unit.js";

const RUNS = { numRuns: Number(process.env.FUZZ_RUNS ?? 30), seed: Number(process.env.FUZZ_SEED ?? 7) };
const HANG_MS = 20_000;
const UNREADABLE = [400, 413, 422];

let backend;
let unit;
let plausible;
let neighbourId;

beforeEach(async () => {
  backend = await startBackend();
  unit = await newUnit(backend);
  plausible = await plausibleFields(unit);
  const neighbour = await foundUnit(backend.services, unit.admin, { name: "Neighbour", unitCode: "NEXT" });
  neighbourId = neighbour.organization.id;
});
afterEach(() => backend.close());

/** What a refused request may not change. Tries are counted, and a refused change is committed with its outcome. */
function records(contents, status) {
  const { limits, outcomes, journal, writeTimes, reviews, organizations, syncJobs, catalogState, ...rest } = contents;
  const uncounted = organizations.map(({ version, ...organization }) => organization);
  return JSON.stringify([rest, uncounted, UNREADABLE.includes(status) && reviews]);
}

const ofNeighbour = (contents) =>
  JSON.stringify(Object.values(contents).map((rows) => rows.filter((row) => (row.orgId ?? row.id) === neighbourId)));

function send({ method, path }, { params, query, body, form, headers }) {
  const filled = path.replace(/:(\w+)/g, (_, name) => params[name]);
  const request = supertest(backend.url)[method](`/api${filled}?${query}`).timeout(HANG_MS);
  request.auth(unit.admin.token, { type: "bearer" }).set(headers);
  if (method === "get") return request;
  if (form) return request.field(form.fields).attach("file", form.file, form.fileName);
  return request
    .type(headers["Content-Type"] ?? "json")
    .serialize(String)
    .send(body);
}

const ROUTES = routers
  .flatMap((router) => router.stack)
  .flatMap(({ route }) => Object.keys(route.methods).map((method) => ({ method, path: route.path })));

const CASES = ROUTES.flatMap((route) =>
  route.method === "post" && route.path === "/changes" ? CHANGE_KINDS.map((kind) => ({ ...route, kind })) : route,
);

test.each(CASES.map((route) => [Object.values(route).join(" "), route]))(
  "bad input to %s gives no 5xx, hang or change of data",
  async (_name, route) => {
    const { db } = backend.services;
    let before = await contentsOf(db);
    const holds = async (request) => {
      const { status, body } = await send(route, request);
      const [earlier, after] = [before, await contentsOf(db)];
      before = after;
      expect([status, ...(body.results ?? []).map((result) => result.status)].filter((code) => code >= 500)).toEqual(
        [],
      );
      // The caller is in both organizations, and each keeps a record of their new name.
      if (route.path !== "/auth/profile" || status >= 400) expect(ofNeighbour(after)).toBe(ofNeighbour(earlier));
      if (status >= 400) expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      if (status >= 400 || route.method === "get") expect(records(after, status)).toBe(records(earlier, status));
    };
    await fc.assert(fc.asyncProperty(badRequests(plausible, route), holds), { ...RUNS, endOnFailure: true });
    expect(await auditRecords(db)).toEqual([]);
    expect(backend.logs.filter(({ level }) => level >= 50)).toEqual([]);
  },
);
