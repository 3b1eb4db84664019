import { v4 as uuid } from "uuid";
import { createLink } from "../services/links.js";
import { sweepExpired } from "../services/sessions.js";
import { backendForFile } from "./support/backend.js";
import { movableClock } from "./support/clock.js";
import { apiAs, PASSWORD } from "./support/unit.js";

const DAY = 24 * 3600;
const backend = backendForFile();
const pass = movableClock();

let addresses = 0;
const newAddress = () => `192.0.2.${++addresses}`;

/** A call as the proxy on this machine hands it on from an address. */
const post = (address, route, body) => apiAs(backend).post(route, body).set("X-Forwarded-For", address);
const signIn = (address, { email }, fields) => post(address, "/auth/signin", { email, password: PASSWORD, ...fields });

const guessTenTimes = (address, account, fields) =>
  Promise.all(Array.from({ length: 10 }, () => signIn(address, account, { password: "wrong", ...fields }).expect(401)));

async function signUp() {
  const [email, deviceId, home] = [`${uuid()}@test.example`, uuid(), newAddress()];
  const { body } = await post(home, "/auth/signup", { email, password: PASSWORD, deviceId }).expect(201);
  return { email, deviceId, home, user: body.user, ...apiAs(backend, body.token) };
}

const linkToken = async (kind, { user }) =>
  new URL(await createLink(backend.services, kind, user)).searchParams.get("token");

describe("someone else's wrong passwords", () => {
  test("lock out strangers, who are told for how long, and no device or address that has signed in", async () => {
    const [owner, neighbour, far] = [await signUp(), await signUp(), newAddress()];
    await guessTenTimes(far, owner);
    const { body } = await signIn(newAddress(), owner, { deviceId: neighbour.deviceId }).expect(429);
    expect(body.message).toBe("Too many tries. Try again in 15 minutes.");
    await signIn(newAddress(), owner, { deviceId: owner.deviceId }).expect(200);
    await signIn(owner.home, owner).expect(200);
    await signIn(far, owner).expect(429);
  });

  test("from the owner's own address leave the owner's device alone", async () => {
    const owner = await signUp();
    await guessTenTimes(owner.home, owner);
    await signIn(owner.home, owner).expect(429);
    await signIn(owner.home, owner, { deviceId: owner.deviceId }).expect(200);
  });

  test("on a known device lock out that device, until a reset", async () => {
    const owner = await signUp();
    const device = { deviceId: owner.deviceId };
    await guessTenTimes(owner.home, owner, device);
    await signIn(newAddress(), owner, device).expect(429);
    const token = await linkToken("reset", owner);
    await post(owner.home, "/auth/password/reset", { token, password: PASSWORD }).expect(204);
    await signIn(owner.home, owner, device).expect(200);
  });
});

test("an account knows its latest ten addresses, which never push out a device, and stores neither", async () => {
  const owner = await signUp();
  for (let count = 0; count < 10; count++) await signIn(newAddress(), owner).expect(200);
  await guessTenTimes(newAddress(), owner);
  await signIn(owner.home, owner).expect(429);
  await signIn(owner.home, owner, { deviceId: owner.deviceId }).expect(200);
  const stored = JSON.stringify(await backend.services.db.selectFrom("knownSources").selectAll().execute());
  expect(stored).not.toMatch(new RegExp(`${owner.deviceId}|192\\.0\\.2`));
});

test("a client that spends a shared address's hourly calls locks out nobody who has signed in before", async () => {
  const [local, visitor, stranger] = [await signUp(), await signUp(), await signUp()];
  const shared = local.home;
  await backend.services.db.updateTable("limits").set({ hits: 3000 }).where("name", "=", `address:${shared}`).execute();
  const { body, headers } = await signIn(shared, stranger).expect(429);
  expect([body.message, headers["retry-after"] > 3500]).toEqual(["Too many tries. Try again in 60 minutes.", true]);
  await post(shared, "/auth/signin", {}).expect(429);
  await signIn(shared, local).expect(200);
  await signIn(shared, visitor, { deviceId: visitor.deviceId }).expect(200);
});

describe("after the server's clock ran 20 days ahead and was corrected", () => {
  test("mail can be asked for and nobody is locked out, and the limits hold again", async () => {
    pass(20 * DAY);
    const owner = await signUp();
    const forgot = () => post(owner.home, "/auth/password/forgot", { email: owner.email });
    await forgot().expect(204);
    await guessTenTimes(owner.home, owner);
    pass(-20 * DAY);
    await signIn(owner.home, owner).expect(200);
    for (const ask of [forgot, () => owner.post("/auth/verify/resend")]) {
      await ask().expect(204);
      expect(Number((await ask().expect(429)).headers["retry-after"])).toBeLessThanOrEqual(60);
    }
  });

  test("a link made meanwhile is dead for good, and a new one works", async () => {
    const owner = await signUp();
    const check = (token) => post(owner.home, "/auth/link/check", { kind: "reset", token });
    pass(20 * DAY);
    const early = await linkToken("reset", owner);
    pass(-20 * DAY);
    await check(early).expect(422);
    const token = await linkToken("reset", owner);
    await sweepExpired(backend.services);
    await check(token).expect(204);
    pass(20 * DAY);
    await check(early).expect(422);
  });

  test("a session goes on, and still ends 30 days after its last use", async () => {
    pass(20 * DAY);
    const [used, idle] = [await signUp(), await signUp()];
    pass(-20 * DAY);
    await used.get("/auth/status").expect(200);
    pass(DAY);
    await sweepExpired(backend.services);
    pass(29.5 * DAY);
    await used.get("/auth/status").expect(401);
    pass(DAY);
    await idle.get("/auth/status").expect(401);
  });
});

test("a machine whose clock is a few seconds behind another's forgives no guess", async () => {
  const owner = await signUp();
  await guessTenTimes(owner.home, owner);
  pass(-20);
  await signIn(owner.home, owner).expect(429);
});
