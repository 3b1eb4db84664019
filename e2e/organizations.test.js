import {
  button,
  chooseOrganization,
  dialog,
  field,
  fill,
  heading,
  openFromMenu,
  setUpApp,
  text,
} from "./support/index.js";

const app = setUpApp();

async function askToJoin(page, joinCode) {
  await button(page, "Join with a code").click();
  await fill(page, { "Join code": joinCode });
  await button(page, "Join").click();
}

async function answerRequest(org, user, answer) {
  const { members } = await app.api.call(org.admin, "GET", "/members");
  await app.api.call(org.admin, "PATCH", `/members/${members.find(({ userId }) => userId === user.id).id}`, answer);
}

test("acceptance check 2: creating an organization makes the user its admin and shows a join code", async () => {
  const user = await app.api.createUser();
  const { page } = await app.open(user);
  await button(page, "Create organization").click();
  await fill(page, { "Organization name": "Alpha Motor Pool", "Unit code": "TEST01" });
  await button(page, "Create").dblclick();

  const joinCode = await page.getByTestId("join-code").innerText();
  expect(joinCode).toMatch(/^[A-Z\d]{8}$/);
  const { memberships } = await app.api.call(user, "GET", "/auth/status");
  expect(memberships).toMatchObject([{ orgName: "Alpha Motor Pool", role: "admin", status: "active" }]);

  await button(page, "Copy").click();
  await expect(button(page, "Copied")).toBeShown();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(joinCode);

  await button(page, "Open organization").click();
  await page.waitForURL("/");
  await openFromMenu(page, "Profile");
  await expect(text(page, "Alpha Motor Pool")).toBeShown();
  await expect(text(page, /· Admin$/)).toBeShown();
});

test("a join request waits, and moves on by itself once it is approved", async () => {
  const [org, user] = await Promise.all([app.api.createOrganization(), app.api.createUser()]);
  const { page } = await app.open(user);
  await askToJoin(page, ` ${org.joinCode.toLowerCase()} `);
  await expect(text(page, "Waiting for approval")).toBeShown();

  await answerRequest(org, user, { status: "active", role: "maintainer", sectionIds: [org.main.id] });
  await page.waitForURL("/");
  await openFromMenu(page, "Profile");
  await expect(text(page, /· Maintainer$/)).toBeShown();
});

test("a wrong join code keeps the form, and a rejected request says so", async () => {
  const [org, user] = await Promise.all([app.api.createOrganization(), app.api.createUser()]);
  const { page } = await app.open(user);
  await askToJoin(page, "00000000");
  await expect(page.getByRole("alert").filter({ hasText: /code/ })).toBeShown();
  expect(await field(page, "Join code").inputValue()).toBe("00000000");

  await fill(page, { "Join code": org.joinCode });
  await button(page, "Join").click();
  await expect(text(page, "Waiting for approval")).toBeShown();
  await answerRequest(org, user, { status: "removed" });
  await expect(text(page, /did not approve your request/)).toBeShown();
  await expect(text(page, "Waiting for approval")).toBeGone();
});

test("people correct their own mistakes: a request, a name, a password and an organization's name", async () => {
  const [org, wrongUnit] = await Promise.all([app.api.createOrganization(), app.api.createOrganization()]);
  const { page } = await app.open(org.admin, { address: "/organizations" });
  await askToJoin(page, wrongUnit.joinCode);
  await button(page, "Withdraw request").click();
  await button(dialog(page), "Withdraw").click();
  await expect(text(page, "Waiting for approval")).toBeGone();
  await expect(page.getByText("did not approve")).toBeGone();

  await button(page, "Profile").click();
  await button(page, "Change name").click();
  await fill(page, { "Display name": "SGT Example" });
  await button(page, "Save").click();
  await expect(heading(page, "SGT Example")).toBeShown();
  await button(page, "Change password").click();
  await fill(page, { "Current password": "not-the-one-1", "New password": "a-new-password-7" });
  await button(page, "Set password").click();
  await expect(text(page, "This is not your current password.")).toBeShown();
  await fill(page, { "Current password": org.admin.password });
  await button(page, "Set password").click();
  await expect(text(page, "Your password is changed.")).toBeShown();

  await page.goto("/admin");
  await page.getByRole("button", { name: "Rename organization" }).click();
  await fill(page, { "Organization name": "Test Bravo" });
  await button(page, "Save").click();
  await page.getByRole("button", { name: "Member history" }).click();
  await expect(text(page, "Test Admin is now called SGT Example")).toBeShown();
  await button(page, "Profile").click();
  await expect(text(page, "Test Bravo")).toBeShown();
  const { token } = await app.api.call(null, "POST", "/auth/signin", { ...org.admin, password: "a-new-password-7" });
  expect((await app.api.call({ token }, "GET", "/auth/status")).memberships).toMatchObject([{ orgName: "Test Bravo" }]);
});

test("the app starts with no connection, and switches organization there", async () => {
  const alpha = await app.api.createOrganization({ name: "Test Alpha" });
  const bravo = await app.api.createOrganization({ name: "Test Bravo", user: alpha.admin });
  const device = await app.open(alpha.admin, { persistent: true });
  await device.goOffline();
  await device.page.reload();
  await expect(button(device.page, "Menu")).toBeShown();

  const page = await device.reopen("/profile");
  await expect(text(page, "Test Alpha")).toBeShown();
  await expect(page.evaluate(() => fetch("/api/health"))).rejects.toThrow("Failed to fetch");
  expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status === "error").length)).toBe(0);

  await button(page, "Switch organization").click();
  await chooseOrganization(page, bravo);
  await openFromMenu(page, "Profile");
  await expect(heading(page, "Current organization")).toBeShown();
  await expect(text(page, "Test Bravo")).toBeShown();
});
