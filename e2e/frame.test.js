import {
  button,
  chooseOrganization,
  dialog,
  expectAccessibleInBothThemes,
  field,
  fill,
  heading,
  openFromMenu,
  setUpApp,
  signIn,
  text,
} from "./support/index.js";

const app = setUpApp();

test("a bookmarked address opens over the Dashboard, and the browser's back button works", async () => {
  const org = await app.api.createOrganization();
  const { page } = await app.open(org.admin, { address: "/organizations/join" });
  await button(page, "Back").click();
  await page.waitForURL("/");

  await openFromMenu(page, "Profile");
  await button(page, "Switch organization").click();
  await page.waitForURL("/organizations");
  await page.goBack();
  await expect(heading(page, "Current organization")).toBeShown();
  expect(await page.title()).toBe("Profile · Benchstock");

  await page.goto("/no/such/page");
  await page.waitForURL("/");
});

test("an organization's address shows only Sign in to someone signed out, and opens once they are in", async () => {
  const org = await app.api.createOrganization();
  const item = await app.api.createItem(org, { quantity: 12 });
  const { page } = await app.open(null, { address: `/items/${item.id}` });
  await expect(heading(page, "Sign in")).toBeShown();
  await signIn(page, org.admin);
  await expect(text(page, "12 EA").first()).toBeShown();
  await page.waitForURL(`/items/${item.id}`);
  await button(page, "Back").click();
  await page.waitForURL("/");
});

/** Runs in the page: holds up its next writes, as a slow disk would. */
function stallStorage() {
  return new Promise((resolve) => {
    indexedDB.open("benchstock").onsuccess = ({ target }) => {
      const store = target.result.transaction("values", "readwrite").objectStore("values");
      const end = performance.now() + 1500;
      const keepOpen = () => performance.now() < end && (store.get("").onsuccess = keepOpen);
      resolve(!!keepOpen());
    };
  });
}

test("on a slow disk, a sign-in and the choice of organization are stored by the time that they show", async () => {
  const org = await app.api.createOrganization();
  await app.api.createOrganization({ name: "Test Bravo", user: org.admin });
  const { page } = await app.open(null);
  async function reloadRightAfter(step) {
    await page.evaluate(stallStorage);
    await step();
    await page.reload();
  }
  await heading(page, "Sign in").waitFor();
  await reloadRightAfter(() => signIn(page, org.admin).then(() => button(page, "Menu").waitFor()));
  await heading(page, "Your organizations").waitFor();
  await reloadRightAfter(() => chooseOrganization(page, org));
  await expect(heading(page, org.name)).toBeShown();
});

test("leaving a form asks first, by either back button", async () => {
  const { page } = await app.open(await app.api.createUser());
  await button(page, "Create organization").click();
  await fill(page, { "Organization name": "Half typed" });
  for (const goBack of [() => button(page, "Back").click(), () => page.evaluate(() => history.back())]) {
    await goBack();
    await button(dialog(page), "Keep editing").click();
    expect(await field(page, "Organization name").inputValue()).toBe("Half typed");
  }
  await button(page, "Back").click();
  await button(dialog(page), "Discard").click();
  await expect(heading(page, "Your organizations")).toBeShown();
  await page.waitForURL("/organizations");
});

test("a dialog keeps its text through Back, and does not stay over the page that Forward opens", async () => {
  const { page } = await app.open((await app.api.createOrganization()).admin);
  await button(page, "Profile").click();
  await button(page, "Switch organization").click();
  await page.waitForURL("/organizations");
  await page.goBack();
  await button(page, "Change name").click();
  await fill(page, { "Display name": "Half typed" });
  await page.goForward();
  await expect(heading(page, "Your organizations")).toBeShown();
  expect(await dialog(page).count()).toBe(0);

  await page.goBack();
  await field(page, "Display name").waitFor();
  await page.evaluate(() => history.back());
  await button(dialog(page), "Keep editing").click();
  expect(await field(page, "Display name").inputValue()).toBe("Half typed");
});

test("the theme follows the system until one is chosen, which is remembered", async () => {
  const { page } = await app.open(await app.api.createUser(), { theme: "dark", address: "/profile" });
  const textColor = () => heading(page, "Appearance").evaluate((element) => getComputedStyle(element).color);
  expect(await textColor()).toBe("rgb(232, 224, 240)");
  await page.getByRole("radio", { name: "Light" }).click();
  await expect(page.getByRole("radio", { name: "Light", checked: true })).toBeShown();
  await page.reload();
  expect(await textColor()).toBe("rgb(31, 22, 51)");
});

test("the account and organization screens are accessible in both themes", async () => {
  const org = await app.api.createOrganization({
    name: "Test Headquarters and Service Company, 2nd Maintenance Battalion",
  });
  const user = await app.api.createUser({ verified: false, displayName: "Test Maintainer" });
  const { page } = await app.open(null);
  async function check(name, landmark) {
    await expect(landmark).toBeShown();
    await expectAccessibleInBothThemes(page, name);
  }

  for (const [address, title] of [
    ["sign-up", "Sign up"],
    ["forgot-password", "Forgot password"],
    ["reset?token=unused", "Choose a new password"],
    ["sign-in", "Sign in"],
  ]) {
    await page.goto(`/${address}`);
    await check(address.split("?")[0], heading(page, title));
  }
  await signIn(page, user);
  await button(page, "Resend").click();
  await check("verify-email", page.getByRole("alert"));
  await page.goto(await app.api.latestLink(user.email, "verify"));
  await check("verify-link", button(page, "Verify my email"));
  await button(page, "Verify my email").click();
  await button(page, "Continue").click();

  await button(page, "Join with a code").click();
  await button(page, "Join").click();
  await check("join", text(page, "Enter the join code."));
  await fill(page, { "Join code": org.joinCode });
  await button(page, "Join").click();
  await check("org-waiting", text(page, "Waiting for approval"));
  await button(page, "Create organization").click();
  await fill(page, { "Organization name": "Test Motor Pool", "Unit code": "TEST02" });
  await check("org-create", button(page, "Create"));
  await button(page, "Create").click();
  await check("org-created", button(page, "Copy"));
  await button(page, "Open organization").click();
  await page.waitForURL("/");

  await openFromMenu(page, "Profile");
  await check("profile", heading(page, "Current organization"));
  await button(page, "Menu").click();
  await check("menu", dialog(page));
  await button(page, "Close").click();
  await button(page, "Sign out").click();
  await check("sign-out", dialog(page));
  await button(page, "Cancel").click();
  await button(page, "Switch organization").click();
  await check("org-select", text(page, "Current"));
});
