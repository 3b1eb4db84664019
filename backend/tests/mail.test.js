import { EventEmitter, once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { v7 as uuid } from "uuid";
import { startBackend } from "./support/backend.js";
import { movableClock } from "./support/clock.js";
import { apiAs, PASSWORD } from "./support/unit.js";

const pass = movableClock();
let smtp, backend, inbox, greet;

beforeEach(async () => {
  inbox = [];
  greet = (accept) => accept();
  smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onConnect: (_, accept) => greet(accept),
    async onData(stream, { envelope }, done) {
      inbox.push({ ...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  backend = await startBackend({ SMTP_URL, MAIL_FROM: "stock@unit.example" });
});

afterEach(async () => {
  await backend.close();
  await new Promise((resolve) => smtp.close(resolve));
});

const post = (route, body) => apiAs(backend).post(route, body);
const delivered = () => backend.services.mailer.settled();
const tokenIn = ({ text }) => text.match(/token=(\S+)/)[1];

async function signUp() {
  const email = `${uuid()}@test.example`;
  const { token } = (await post("/auth/signup", { email, password: PASSWORD }).expect(201)).body;
  return { email, ...apiAs(backend, token) };
}

const verificationMailOf = async (account) => (await account.get("/auth/status")).body.verificationMail;

async function expectNeutralAnswers(email) {
  for (const address of [email, `${uuid()}@test.example`]) {
    await post("/auth/password/forgot", { email: address }).expect(204, "");
  }
}

test("a mail reaches the SMTP server with a link that works, and that is neither printed nor logged", async () => {
  const account = await signUp();
  await delivered();
  expect(inbox).toMatchObject([
    { recipients: [account.email], from: { text: "stock@unit.example" }, subject: "Verify your Benchstock email" },
  ]);
  await post("/auth/verify", { token: tokenIn(inbox[0]) }).expect(204);
  expect((await account.get("/auth/status")).body).toMatchObject({
    user: { emailVerified: true },
    mailDelivery: "smtp",
  });
  expect(JSON.stringify([backend.printed, backend.logs])).not.toContain(tokenIn(inbox[0]));
});

test("a slow mail server holds up no answer, and gets the mails in the end", async () => {
  const gate = new EventEmitter();
  const opened = once(gate, "open");
  greet = (accept) => opened.then(() => accept());
  const { email, ...account } = await signUp();
  await expectNeutralAnswers(email);
  expect([inbox, await verificationMailOf(account)]).toEqual([[], "sending"]);
  gate.emit("open");
  await delivered();
  expect(inbox.map(({ recipients }) => recipients)).toEqual([[email], [email]]);
});

test("a mail server that turns mail away loses no account, its owner is told, and Resend works once it is back", async () => {
  greet = (accept) => accept(new Error("Out of service"));
  const account = await signUp();
  await expectNeutralAnswers(account.email);
  await delivered();
  expect(backend.logs.map(({ msg }) => msg)).toEqual(["a mail was not sent", "a mail was not sent"]);
  expect(await verificationMailOf(account)).toBe("failed");

  greet = (accept) => accept();
  pass(60);
  await account.post("/auth/verify/resend").expect(204);
  await delivered();
  expect(await verificationMailOf(account)).toBe("sent");
  await post("/auth/verify", { token: tokenIn(inbox[0]) }).expect(204);
});

test("a mail server that is down loses no account and reveals none", async () => {
  await new Promise((resolve) => smtp.close(resolve));
  const { email } = await signUp();
  await expectNeutralAnswers(email);
  await post("/auth/signin", { email, password: PASSWORD }).expect(200);
  await delivered();
  expect(backend.logs).toHaveLength(2);
});
