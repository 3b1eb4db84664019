import { once } from "node:events";
import fs from "node:fs/promises";
import path from "node:path";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { privateAuthority } from "../backend/tests/support/https.js";
import { jpeg } from "../backend/tests/support/images.js";
import {
  addPhoto,
  AGREES,
  benchstock,
  installationsPerTest,
  refused,
  succeeded,
} from "../backend/tests/support/installation.js";
import { apiAs, PASSWORD } from "../backend/tests/support/unit.js";
import { eventually } from "../e2e/support/waiting.js";
import { ask, startMariadb } from "./support/mariadb.js";
import { afterwards } from "./support/programs.js";
import { startSeaweed } from "./support/seaweed.js";

const start = installationsPerTest();
let unit, TRUSTED_CA;

beforeAll(async () => {
  unit = await privateAuthority(["127.0.0.1", "localhost"]);
  afterwards(unit.remove);
  TRUSTED_CA = unit.files.ca;
});

test.each([
  ["TLS", true, (port) => `smtps://127.0.0.1:${port}`],
  ["STARTTLS", false, (port) => `smtp://127.0.0.1:${port}?requireTLS=true&tls.minVersion=TLSv1.2`],
])("mail goes over %s only once the unit's authority is named", async (_, secure, urlAt) => {
  const inbox = [];
  const smtp = new SMTPServer({
    ...{ secure, key: unit.key, cert: unit.cert, authOptional: true, disableReverseLookup: true },
    onData: (stream, session, done) =>
      text(stream).then((mail) => done(void inbox.push({ mail, secure: session.secure }))),
  }).on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  afterwards(() => smtp.close());
  const SMTP_URL = urlAt(smtp.server.address().port);
  const signUp = (server, email) => apiAs(server).post("/auth/signup", { email, password: PASSWORD }).expect(201);

  const wary = await start({ SMTP_URL });
  await signUp(wary, "first@test.example");
  await eventually(() => expect(wary.log).toMatch(/certificate.*a mail was not sent/));
  await signUp(await start({ SMTP_URL, TRUSTED_CA }), "second@test.example");
  await eventually(() =>
    expect(inbox).toEqual([{ mail: expect.stringContaining("second@test.example"), secure: true }]),
  );
});

test("a photo is stored in a bucket over TLS only once the unit's authority is named", async () => {
  const s3 = await startSeaweed({ tls: unit.files });
  const server = await start({ ...s3, TRUSTED_CA });
  const { admin, addItem } = await server.newUnit();
  const item = await addItem();
  const { id } = await addPhoto(admin, item);
  await admin.get(`/photos/${id}`).expect(200).expect("Content-Type", "image/jpeg");
  expect(await server.run("verify")).toEqual(succeeded(AGREES));

  const wary = await start({ ...s3, DATA_DIR: server.dataDir });
  const upload = apiAs(wary, admin.token).post("/photos").field({ itemId: item.id });
  expect((await upload.attach("file", await jpeg(), "a.jpg")).status).toBeGreaterThanOrEqual(500);
});

test("MySQL is reached over TLS only once the unit's authority is named", async () => {
  const { cert, key } = unit.files;
  await fs.chmod(path.dirname(cert), 0o755);
  const { url } = await startMariadb({ under: "/dev/shm", options: [`--ssl-cert=${cert}`, `--ssl-key=${key}`] });
  await ask(url, "create database stock");
  await ask(url, "grant all on stock.* to 'stock'@'localhost' identified by 'test' require ssl");
  const plain = `${url.replace("root@127.0.0.1", "stock:test@localhost")}/stock`;

  const server = await start({ DATABASE_URL: `${plain}?ssl=true`, TRUSTED_CA });
  await server.newUnit();
  const verify = (env) => benchstock(["verify"], { ...server.env, ...env });
  expect(await verify({ DATABASE_URL: `${plain}?ssl={%22verifyIdentity%22:true}` })).toEqual(succeeded(AGREES));
  expect(await verify({ TRUSTED_CA: "" })).toEqual(refused(/DATABASE_URL cannot be used.*certificate/));
  expect(await verify({ DATABASE_URL: plain })).toEqual(refused(/Access denied/));
});
