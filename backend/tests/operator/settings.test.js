import { createLog } from "../../log.js";
import { adviceFor } from "../../network/listen.js";
import { readSettings } from "../../settings.js";
import { startBackend } from "../support/backend.js";
import { apiAs } from "../support/unit.js";

test.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["HOST", "127.0.0.1:5000"],
  ["PUBLIC_URL", "stock.unit.example"],
  ["PUBLIC_URL", "https://unit.example/stock"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "10.0.0.0/40"],
  ["DATABASE_URL", "postgres://user:hidden@db.example/stock"],
  ["DATABASE_URL", "mysql://user:hidden@db.example"],
  ["SMTP_URL", "user:hidden@mail.example"],
  ["MAIL_FROM", "Supply"],
  ["S3_URL", "s3://stock"],
  ["CATALOG_CLASSES", "531"],
  ["TRUSTED_CA", "no-such-file.pem"],
  ["TRUSTED_CA", "package.json"],
])("a bad %s is refused by name, and not repeated: %s", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`The setting ${name} must`);
  expect(() => readSettings({ [name]: value })).not.toThrow("hidden");
});

test("a bucket needs its keys", () => {
  const env = { S3_URL: "https://s3.example/stock", S3_ACCESS_KEY: "key" };
  expect(() => readSettings(env)).toThrow("S3_SECRET_KEY is needed");
});

test("a blank setting is the default, and stray spaces and slashes do no harm", () => {
  expect(readSettings({ PORT: "", SMTP_URL: " ", PUBLIC_URL: " https://Stock.example/ " })).toMatchObject({
    host: "127.0.0.1",
    port: 5000,
    smtpUrl: undefined,
    publicUrl: "https://stock.example",
  });
});

test("--network means HTTPS on every interface, unless HOST names one", () => {
  const network = { network: true };
  expect(readSettings({}, network)).toMatchObject({ host: "0.0.0.0", https: {} });
  expect(readSettings({ HOST: "127.0.0.1" }, network)).toMatchObject({ host: "127.0.0.1", https: {} });
  expect(readSettings({ PUBLIC_URL: "https://stock.example" }).https).toBeUndefined();
  expect(() => readSettings({ PUBLIC_URL: "http://stock.example" }, network)).toThrow("must start with https://");
  expect(() => readSettings({ TLS_CERT: "a.pem" })).toThrow("TLS_KEY is needed with TLS_CERT");
});

test("on a Mac, a taken port 5000 is laid to AirPlay", () => {
  expect(adviceFor("EADDRINUSE", 5000, "darwin")).toMatch(/AirPlay/);
  expect(adviceFor("EADDRINUSE", 5000, "linux")).not.toMatch(/AirPlay/);
});

test("a logged error leaves out its statement", () => {
  const lines = [];
  const err = Object.assign(new Error("Refused"), { code: "ER_X", sql: "insert into users values ('hidden')" });
  createLog({ write: (line) => lines.push(line) }).error({ err }, "failed");
  expect(JSON.parse(lines[0]).err).toMatchObject({ code: "ER_X", message: "Refused" });
  expect(lines[0]).not.toContain("hidden");
});

test.each([
  ["apart behind a proxy on this machine", {}, [2999, 2999, 2998]],
  ["together when no proxy is trusted", { TRUST_PROXY: "none" }, [2999, 2998, 2997]],
])("clients are counted %s", async (_, env, expected) => {
  const backend = await startBackend(env);
  const remaining = [];
  // The last client claims an address of its own choosing, and the proxy adds the real one.
  for (const forwarded of ["198.51.100.1", "198.51.100.2", "198.51.100.9, 198.51.100.1"]) {
    const { headers } = await apiAs(backend).post("/auth/verify", {}).set("X-Forwarded-For", forwarded);
    remaining.push(Number(headers["x-ratelimit-remaining"]));
  }
  await backend.close();
  expect(remaining).toEqual(expected);
});
