import {
  button,
  dialog,
  eventually,
  field,
  fill,
  heading,
  newEmail,
  PASSWORD,
  setUpApp,
  signIn,
  signOut,
  text,
} from "./support/index.js";

const app = setUpApp({ ownServer: true });
const PLEASE_WAIT = "Please wait before requesting another email.";
const countdown = (page) => button(page, /^Resend in \d+ s$/);
const secondsShown = async (page) => Number((await countdown(page).innerText()).match(/\d+/)[0]);

async function signUp(page, email = newEmail()) {
  await button(page, "Create an account").click();
  await fill(page, { "Display name": "Test Recruit", Email: email, Password: PASSWORD });
  await button(page, "Create account").click();
  await expect(heading(page, "Verify your email")).toBeShown();
  return email;
}

test("acceptance check 1: Resend is disabled for 60 s with a visible countdown", async () => {
  const { page } = await app.open();
  const email = await signUp(page);
  await expect(text(page, email)).toBeShown();
  expect(await countdown(page).isDisabled()).toBe(true);

  const later = Date.now() + 61_000;
  await app.server.restart({ clockShiftMs: 61_000 });
  await page.clock.setFixedTime(later);
  await button(page, "Resend").click();
  await expect(button(page, "Resend in 60 s")).toBeShown();
  expect(await app.api.mailedLinks(email, "verify")).toHaveLength(2);

  await page.clock.setFixedTime(later + 59_000);
  await expect(button(page, "Resend in 1 s")).toBeShown();
  expect(await countdown(page).isDisabled()).toBe(true);
  await page.clock.setFixedTime(later + 60_000);
  expect(await button(page, "Resend").isEnabled()).toBe(true);
});

test("the countdown survives a restart of the app", async () => {
  const device = await app.open(null, { persistent: true });
  await signUp(device.page);
  const before = await secondsShown(device.page);
  const page = await device.reopen();
  expect(await secondsShown(page)).toBeLessThanOrEqual(before);
  expect(await countdown(page).isDisabled()).toBe(true);
});

test("on a second device the server refuses an early resend, and the app counts down its Retry-After", async () => {
  const { page } = await app.open(await app.api.createUser({ verified: false }));
  await expect(text(page, /your link is with whoever runs the server/)).toBeShown();
  await button(page, "Resend").click();
  await expect(text(page, PLEASE_WAIT)).toBeShown();
  expect(await secondsShown(page)).toBeLessThanOrEqual(60);
});

test("a verification link does nothing until it is confirmed, and the waiting device then moves on", async () => {
  const user = await app.api.createUser({ verified: false });
  const waiting = await app.open(user);
  const address = await app.api.latestLink(user.email, "verify");
  const { page } = await app.open(null, { address });
  await expect(button(page, "Verify my email")).toBeShown();
  expect((await app.api.call(user, "GET", "/auth/status")).user.emailVerified).toBe(false);

  await button(page, "Verify my email").click();
  await button(page, "Continue").click();
  await expect(heading(page, "Sign in")).toBeShown();
  await expect(heading(waiting.page, "Your organizations")).toBeShown();
});

test("a verification link works in the browser that is signed in, and a wrong one says so", async () => {
  const user = await app.api.createUser({ verified: false });
  const { page } = await app.open(user, { address: "/verify?token=not-a-real-token" });
  await expect(page.getByRole("alert").filter({ hasText: /link/ })).toBeShown();

  await page.goto(await app.api.latestLink(user.email, "verify"));
  await button(page, "Verify my email").click();
  await button(page, "Continue").click();
  await expect(heading(page, "Your organizations")).toBeShown();
});

test("sign-up shows a weak password and a taken address, and keeps the form", async () => {
  const { email } = await app.api.createUser();
  const { page } = await app.open(null, { address: "/sign-up" });
  await fill(page, { Email: email, Password: "onlyletters" });
  await button(page, "Create account").click();
  await expect(text(page, "Use at least 10 characters, with a letter and a digit.")).toBeShown();

  await fill(page, { Password: PASSWORD });
  await button(page, "Create account").click();
  await expect(page.getByRole("alert").filter({ hasText: /already/ })).toBeShown();
  expect(await field(page, "Email").inputValue()).toBe(email);
});

test("sign-in explains a wrong password, and offers Retry with no connection", async () => {
  const user = await app.api.createUser();
  const device = await app.open();
  const { page } = device;
  await signIn(page, { ...user, password: "wrong-password-1" });
  await expect(page.getByRole("alert").filter({ hasText: /password/ })).toBeShown();

  await device.goOffline();
  await signIn(page, user);
  await expect(text(page, /The server did not answer/)).toBeShown();
  await device.goOnline();
  await button(page, "Retry").click();
  await expect(heading(page, "Your organizations")).toBeShown();
});

test("Forgot Password answers alike for known and unknown addresses, and its link sets a new password", async () => {
  const user = await app.api.createUser();
  const elsewhere = await app.open(user);
  const { page } = await app.open();
  for (const email of [newEmail(), user.email]) {
    await page.goto("/forgot-password");
    await fill(page, { Email: email });
    await button(page, "Send reset link").click();
    await expect(text(page, /^If that address has an account/)).toBeShown();
    expect(await countdown(page).isDisabled()).toBe(true);
  }

  await page.goto(await app.api.latestLink(user.email, "reset"));
  await fill(page, { "New password": "a-new-password-7" });
  await button(page, "Set password").click();
  await button(page, "Continue").click();
  await signIn(page, { ...user, password: "a-new-password-7" });
  await expect(heading(page, "Your organizations")).toBeShown();

  await page.goto(await app.api.latestLink(user.email, "reset"));
  await expect(text(page, /^This link has expired or was already used/)).toBeShown();
  await expect(field(page, "New password")).toBeGone();

  await elsewhere.page.reload();
  await expect(text(elsewhere.page, /^Your session has ended/)).toBeShown();
  expect(await field(elsewhere.page, "Email").inputValue()).toBe(user.email);
});

test("signing out ends the session on the server and in the browser's other tabs", async () => {
  const org = await app.api.createOrganization();
  const { page, context } = await app.open(org.admin);
  const secondTab = await context.newPage();
  const statusRequest = secondTab.waitForRequest("**/api/auth/status");
  await secondTab.goto("/profile");
  const token = (await statusRequest).headers().authorization.replace("Bearer ", "");
  await expect(text(secondTab, org.admin.email)).toBeShown();

  await signOut(page);
  await expect(dialog(page)).toBeGone();
  await expect(heading(secondTab, "Sign in")).toBeShown();
  await eventually(() => expect(app.api.call({ token }, "GET", "/auth/status")).rejects.toThrow("401"));
});
