import { terminalCode } from "../../network/terminalCode.js";
import { installationsPerTest, refused, succeeded } from "../support/installation.js";
import { apiAs, PASSWORD } from "../support/unit.js";

const start = installationsPerTest();

test("with no mail server, the operator lists who waits, verifies them, and hands out a reset link", async () => {
  const server = await start();
  const guest = apiAs(server);
  const email = "new@test.example";
  const displayName = "Test\n  admin@test.example";
  const { token } = (await guest.post("/auth/signup", { email, password: PASSWORD, displayName }).expect(201)).body;
  const isVerified = async () => (await apiAs(server, token).get("/auth/status")).body.user.emailVerified;
  expect(await server.run("accounts")).toEqual(
    succeeded(/verified.*\n {2}new@test.example \(Test +admin@test.example\)\n/),
  );

  expect(await server.run("accounts", "verify", email, "typo@test.example")).toEqual(refused(/No account.*typo@/));
  expect(await isVerified()).toBe(false);
  expect(await server.run("accounts", "verify", " New@Test.example")).toEqual(succeeded(/^Verified: new@/));
  expect(await isVerified()).toBe(true);

  await guest.post("/auth/password/forgot", { email }).expect(204);
  expect(await server.run("accounts")).toEqual(succeeded(/^Asked for a new password:\n {2}new@/));
  const { output } = await server.run("accounts", "reset", email);
  const link = new URL(output.match(/http\S+/)[0]);
  expect([link.origin, link.pathname]).toEqual([server.url, "/reset"]);
  expect(output).toContain(terminalCode(link.href));
  const reset = { token: link.searchParams.get("token"), password: "another-password-2" };
  await guest.post("/auth/password/reset", reset).expect(204);
  await guest.post("/auth/signin", { email, password: reset.password }).expect(200);
  expect(await server.run("accounts")).toEqual(succeeded(/No account is waiting/));
});
