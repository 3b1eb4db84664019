import { CHANGE_KINDS } from "#domain/changes/index.js";
import { readdirSync } from "node:fs";
import { routers } from "../../routes/index.js";
import { backendForFile } from "../support/backend.js";
import { issue } from "../support/changes.js";
import { shareDevice } from "../support/sharedDevice.js";
import { newUnit } from "../support/unit.js";
import { OUTSIDERS_GET } from "./expected.js";
import { CLERKS_OUTSIDE_GET, CLOSED_TO_CLERKS, OPEN_TO_CLERKS } from "./expectedSharedDevices.js";
import { newCallers, newClerks, OUTSIDERS, placeIn, ROLES, watch } from "./places.js";

const files = readdirSync(new URL(".", import.meta.url)).filter((name) => name.startsWith("expected"));
const expectations = await Promise.all(files.map((name) => import(`./${name}`)));
const [ACCOUNT_ROUTES, CHANGES, ORGANIZATION_ROUTES] = ["ACCOUNT_ROUTES", "CHANGES", "ORGANIZATION_ROUTES"].map(
  (name) => Object.assign({}, ...expectations.map((file) => file[name])),
);

const FOREIGN = "FOREIGN";
/** Each role whose answer there could differ on a shared device. */
const CLERKS_TRIED = { own: ["maintainer", "admin"], other: ["lead", "admin"], foreign: ["admin"] };
const backend = backendForFile();
let unit, foreignUnit, callers, places;

beforeAll(async () => {
  [unit, foreignUnit] = await Promise.all([newUnit(backend), newUnit(backend, `${FOREIGN} unit`)]);
  callers = { ...(await newCallers(backend, unit)), ...(await newClerks(backend, unit)) };
  places = {
    own: await placeIn(backend, unit, unit.sections.a, "OWN"),
    other: await placeIn(backend, unit, unit.sections.b, "OTHER"),
    foreign: await placeIn(backend, foreignUnit, foreignUnit.sections.a, FOREIGN),
  };
  // So that every list has something of the other organization's to leak.
  await Promise.all([places.foreign.review(), places.foreign.emptySection(), places.foreign.device()]);
  const tool = await places.foreign.item({ category: "tool" });
  await foreignUnit.admin.post("/transactions", issue(tool, 1, { toFrom: FOREIGN })).expect(201);
});

function routesIn({ stack }) {
  return stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? routesIn(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
}

test("every route and every kind of change has its expected answers", () => {
  const entries = [ACCOUNT_ROUTES, ORGANIZATION_ROUTES].flatMap(Object.keys).map((name) => name.split(" (")[0]);
  const covered = new Set([...entries, ...Object.values(CHANGES).map(({ route }) => route)]);
  expect([...covered].sort()).toEqual(routers.flatMap(routesIn).sort());
  expect(Object.keys(CHANGES).sort()).toEqual([...CHANGE_KINDS].sort());
});

/** Makes one call, and checks what must hold whatever its status. Resolves to `{status, code}`. */
async function attempt({ aim = (place) => place, call, outcomeOf = (outcome) => outcome }, callerName, placeName) {
  const target = await aim(places[placeName], places.own);
  const [changedHere, changedThere] = await Promise.all([watch(backend, unit), watch(backend, foreignUnit)]);
  const { status, body, text = "" } = await call(callers[callerName], target);
  const outcome = outcomeOf({ status, ...(status >= 400 && { code: body.code }) }, body);
  const faults = {
    leaked: [FOREIGN, foreignUnit.organization.id, foreignUnit.admin.user.id].filter((secret) => text.includes(secret)),
    changedThere: await changedThere(),
    changedThoughRefused: outcome.status >= 400 ? await changedHere() : [],
  };
  const who = { callerName, placeName };
  expect({ ...who, ...faults }).toEqual({ ...who, leaked: [], changedThere: [], changedThoughRefused: [] });
  return outcome;
}

/** A clerk gets what their role gets anywhere, except that whatever is closed to a shared device answers 403. */
async function expectAnswers(entry, route) {
  const [expected, answers] = [{ ...OUTSIDERS_GET, ...CLERKS_OUTSIDE_GET }, {}];
  for (const placeName of Object.keys(places).filter((name) => entry[name])) {
    expected[placeName] = entry[placeName];
    answers[placeName] = [];
    for (const role of ROLES) answers[placeName].push((await attempt(entry, role, placeName)).status);
    const isClosed = CLOSED_TO_CLERKS.includes(route) || CLOSED_TO_CLERKS.includes(`${route} (${placeName})`);
    for (const role of CLERKS_TRIED[placeName]) {
      const name = `shared ${role}`;
      expected[`${name}, ${placeName}`] = isClosed ? 403 : entry[placeName][ROLES.indexOf(role)];
      answers[`${name}, ${placeName}`] = (await attempt(entry, name, placeName)).status;
    }
  }
  for (const outsider of [...OUTSIDERS, ...Object.keys(CLERKS_OUTSIDE_GET)]) {
    const { status, code } = await attempt(entry, outsider, "own");
    answers[outsider] = `${status} ${code}`;
  }
  expect(answers).toEqual(expected);
}

test.each(Object.entries(ORGANIZATION_ROUTES))("%s", (name, entry) => expectAnswers(entry, name.split(" (")[0]));

describe.each(Object.entries(CHANGES))("%s", (_kind, { route, cases }) => {
  const [method, path] = route.split(" ");
  const addressOf = (change) => path.replace(/:(\w+)/, (_, name) => change[name]);
  const alone = { call: (caller, change) => caller[method.toLowerCase()](addressOf(change), change) };
  const batched = {
    call: (caller, change) => caller.post("/changes", { changes: [change] }),
    outcomeOf: (outcome, body) => body.results?.[0] ?? outcome,
  };
  test.each(Object.entries(cases))(`%s, by ${route}`, (_, entry) => expectAnswers({ ...entry, ...alone }));
  test.each(Object.entries(cases))("%s, in a batch", (_, entry) => expectAnswers({ ...entry, ...batched }));
});

test.each(Object.entries(ACCOUNT_ROUTES))("%s", async (route, { answers: { others, ...expected }, call }) => {
  const answers = {};
  // These calls end sessions and make memberships, so each route has units of its own.
  const units = await Promise.all([newUnit(backend), newUnit(backend)]);
  for (const [name, caller] of Object.entries(await newCallers(backend, units[0]))) {
    expected[name] ??= others;
    answers[name] = (await call(caller, ...units)).status;
  }
  const clerk = await (await shareDevice(backend, units[0].admin)).add(await units[0].enroll("admin"));
  expected.clerk = OPEN_TO_CLERKS.includes(route) ? others : 403;
  answers.clerk = (await call(clerk, ...units)).status;
  expect(answers).toEqual(expected);
});
