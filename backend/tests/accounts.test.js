import fs from "node:fs/promises";
import path from "node:path";
import { simpleParser } from "mailparser";
import { v7 as uuid } from "uuid";
import { signIn as signInDirectly } from "../services/accounts.js";
import { updateUser } from "../database/queries/accounts.js";
import { hashPassword } from "../services/passwords.js";
import { sweepExpired } from "../services/sessions.js";
import { backendForFile } from "./support/backend.js";
import { movableClock } from "./support/clock.js";
import { apiAs, newUnit, PASSWORD } from "./support/unit.js";

const PUBLIC_URL = "https://stock.unit.example";
const NEW_PASSWORD = "another-password-2";
const [HOUR, DAY] = [3600, 24 * 3600];

const backend = backendForFile({ PUBLIC_URL: `${PUBLIC_URL}/` });
const pass = movableClock();

const newAddress = () => `${uuid()}@test.example`;
const post = (route, body) => apiAs(backend).post(route, body);
const signIn = (email, password = PASSWORD) => post("/auth/signin", { email, password });
const forgot = (email) => post("/auth/password/forgot", { email });
const verify = (token) => post("/auth/verify", { token });
const reset = (token, password = NEW_PASSWORD) => post("/auth/password/reset", { token, password });

async function signUp(fields) {
  const { body } = await post("/auth/signup", { email: newAddress(), password: PASSWORD, ...fields }).expect(201);
  return { ...body, email: body.user.email, ...apiAs(backend, body.token) };
}

/** The links in the mail folder for an address, oldest first. */
async function linksTo(email) {
  const folder = path.join(backend.dataDir, "mail");
  const names = (await fs.readdir(folder)).sort();
  const sources = await Promise.all(names.map((name) => fs.readFile(path.join(folder, name))));
  const mails = await Promise.all(
    sources.filter((source) => source.includes(email)).map((source) => simpleParser(source)),
  );
  return mails.map(({ text }) => new URL(text.match(/http\S+/)[0]));
}

const tokensTo = async (email, kind) =>
  (await linksTo(email))
    .filter(({ pathname }) => pathname === `/${kind}`)
    .map((link) => link.searchParams.get("token"));

async function resetToken(email) {
  await forgot(email).expect(204);
  return (await tokensTo(email, "reset")).at(-1);
}

describe("signing up and in", () => {
  test.each([
    ["abcdefgh1", 422],
    ["abcdefghij", 422],
    ["1234567890", 422],
    ["a1".repeat(101), 422],
    ["abcdefghi1", 201],
    ["Пароль-номер-1", 201],
  ])("the password %s gets %i", async (password, status) => {
    const { body } = await post("/auth/signup", { email: newAddress(), password }).expect(status);
    expect(Object.keys(body.details ?? {})).toEqual(status === 422 ? ["password"] : []);
  });

  test("every byte of a password counts, also past the 72nd", async () => {
    const start = "a1".repeat(40);
    const { email } = await signUp({ password: `${start}x` });
    await signIn(email, `${start}y`).expect(401);
    await signIn(email, start).expect(401);
    await signIn(email, `${start}x`).expect(200);
  });

  test("a password matches however the keyboard composed its accents", async () => {
    const { email } = await signUp({ password: "Schlüssel-123".normalize("NFC") });
    await signIn(email, "Schlüssel-123".normalize("NFD")).expect(200);
  });

  test("an address makes one account, in any case and also when sent twice at once", async () => {
    const email = newAddress();
    const typings = [email, ` ${email.toUpperCase()} `];
    const answers = await Promise.all(
      typings.map((typed) => post("/auth/signup", { email: typed, password: PASSWORD })),
    );
    expect(answers.map(({ body }) => body.code ?? body.user.email).sort()).toEqual([email, "email_taken"]);
    const { user } = (await signIn(typings[1]).expect(200)).body;
    expect(Object.keys(user).sort()).toEqual(["createdAt", "displayName", "email", "emailVerified", "id"]);
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const { email } = await signUp();
    const [wrong, unknown] = await Promise.all([signIn(email, "wrong").expect(401), signIn(newAddress()).expect(401)]);
    expect(wrong.body).toEqual(unknown.body);
  });

  test("ten wrong passwords pause an address for 15 minutes, known or not, and no other", async () => {
    const [{ email }, neighbour] = [await signUp(), await signUp()];
    for (const address of [email, newAddress()]) {
      const answers = await Promise.all(Array.from({ length: 14 }, () => signIn(address, "wrong")));
      expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
      const { headers } = await signIn(address).expect(429);
      expect(Number(headers["retry-after"])).toBeGreaterThan(14 * 60);
    }
    await signIn(neighbour.email).expect(200);
    pass(15 * 60);
    await signIn(email).expect(200);
  });

  test("a right password starts the count again, and so does a reset", async () => {
    const { email } = await signUp();
    const guess = (count) => Promise.all(Array.from({ length: count }, () => signIn(email, "wrong").expect(401)));
    await guess(9);
    await signIn(email).expect(200);
    await guess(10);
    await reset(await resetToken(email)).expect(204);
    await signIn(email, NEW_PASSWORD).expect(200);
  });

  test("a password that is replaced while it is being checked opens no session", async () => {
    const { email, user } = await signUp();
    const passwordHash = await hashPassword(NEW_PASSWORD);
    const signingIn = signInDirectly(backend.services, { email, password: PASSWORD }).catch((error) => error.code);
    await new Promise((resolve) => setImmediate(resolve));
    await updateUser(backend.services.db, user.id, { passwordHash });
    expect(await signingIn).toBe("wrong_credentials");
  });
});

describe("the cooldown", () => {
  test("sign-up starts it, a refusal does not prolong it, and it ends after 60 seconds", async () => {
    const account = await signUp();
    const first = await account.post("/auth/verify/resend").expect(429);
    expect(first.body.message).toBe("Please wait before requesting another email.");
    expect(Number(first.headers["retry-after"])).toBeGreaterThan(50);
    pass(40);
    const later = await account.post("/auth/verify/resend").expect(429);
    expect(Number(later.headers["retry-after"])).toBeLessThanOrEqual(20);
    pass(20);
    await account.post("/auth/verify/resend").expect(204);
    expect(await tokensTo(account.email, "verify")).toHaveLength(2);
  });

  test("Forgot Password answers known and unknown addresses alike, and mails only the known, once", async () => {
    const [{ email }, unknown] = [await signUp(), newAddress()];
    async function askTwice(address) {
      const answers = await Promise.all([forgot(address), forgot(address.toUpperCase())]);
      return answers.map(({ status, text, headers }) => [status, text, headers["retry-after"] > 50]).sort();
    }
    const known = await askTwice(email);
    expect(known).toEqual([
      [204, "", false],
      [429, expect.stringContaining("Please wait"), true],
    ]);
    expect(await askTwice(unknown)).toEqual(known);
    expect(await tokensTo(email, "reset")).toHaveLength(1);
    expect(await linksTo(unknown)).toEqual([]);
  });
});

describe("links", () => {
  test("they are built from PUBLIC_URL, whatever host the request names", async () => {
    const { email } = await signUp();
    await forgot(email).set({ Host: "other.example", "X-Forwarded-Host": "other.example" }).expect(204);
    const links = await linksTo(email);
    expect(links.map(({ origin, pathname }) => origin + pathname).sort()).toEqual([
      `${PUBLIC_URL}/reset`,
      `${PUBLIC_URL}/verify`,
    ]);
  });

  test("a verification link works once, only as its own kind, and is stored hashed", async () => {
    const account = await signUp();
    const [token] = await tokensTo(account.email, "verify");
    expect(JSON.stringify(await backend.services.db.selectFrom("links").selectAll().execute())).not.toContain(token);
    await reset(token).expect(422);
    expect((await account.get("/auth/status")).body.user.emailVerified).toBe(false);
    await verify(token).expect(204);
    expect((await account.get("/auth/status")).body.user.emailVerified).toBe(true);
    await verify(token).expect(422);
  });

  test("a link can be checked without using it up, and a used one says so", async () => {
    const token = await resetToken((await signUp()).email);
    const check = (kind) => post("/auth/link/check", { kind, token });
    await check("verify").expect(422);
    await check("reset").expect(204);
    await reset(token).expect(204);
    expect((await check("reset").expect(422)).body.message).toMatch(/already used/);
  });

  test("a reset link lasts an hour and a verification link a day", async () => {
    const [early, late] = [await signUp(), await signUp()];
    const resets = [await resetToken(early.email), await resetToken(late.email)];
    pass(HOUR - 60);
    await reset(resets[0]).expect(204);
    pass(61);
    await reset(resets[1]).expect(422);
    pass(DAY - HOUR - 120);
    await verify(...(await tokensTo(early.email, "verify"))).expect(204);
    pass(120);
    await verify(...(await tokensTo(late.email, "verify"))).expect(422);
  });

  test("a weak password leaves a reset link usable; using it twice at once works once, and voids the others", async () => {
    const { email } = await signUp();
    await resetToken(email);
    pass(60);
    await resetToken(email);
    const [token, other] = await tokensTo(email, "reset");
    await reset(token, "short1").expect(422);
    const answers = await Promise.all([reset(token), reset(token)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 422]);
    await reset(other).expect(422);
  });
});

describe("sessions", () => {
  test("a reset ends every session and organization token, and the old password", async () => {
    const { lead, viewer } = await newUnit(backend);
    const { email } = lead.user;
    const { token } = (await signIn(email).expect(200)).body;
    await reset(await resetToken(email)).expect(204);
    for (const ended of [token, lead.token, lead.accountToken])
      await apiAs(backend, ended).get("/auth/status").expect(401);
    await signIn(email).expect(401);
    await signIn(email, NEW_PASSWORD).expect(200);
    await viewer.get("/items").expect(200);
  });

  test("sign-out ends that session with its organization tokens, and leaves another device's", async () => {
    const { lead } = await newUnit(backend);
    const otherDevice = apiAs(backend, (await signIn(lead.user.email)).body.token);
    await apiAs(backend, lead.accountToken).post("/auth/signout").expect(204);
    await lead.get("/items").expect(401);
    await otherDevice.get("/auth/status").expect(200);
  });

  test("a session lasts 30 days from its last use, and the sweep removes only dead ones", async () => {
    const [used, idle] = [await signUp(), await signUp()];
    pass(29 * DAY);
    await used.get("/auth/status").expect(200);
    pass(2 * DAY);
    await idle.get("/auth/status").expect(401);
    await sweepExpired(backend.services);
    await used.get("/auth/status").expect(200);
    const sessions = await backend.services.db.selectFrom("sessions").select("userId").execute();
    expect(sessions).toEqual([{ userId: used.user.id }]);
  });

  test("a token that was cut short or altered is no session", async () => {
    const { token } = await signUp();
    for (const damaged of [token.slice(0, -5), `${token}x`, "not-a-token"]) {
      await apiAs(backend, damaged).get("/auth/status").expect(401);
    }
  });
});
