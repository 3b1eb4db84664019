import {
  button,
  dialog,
  expectAccessibleInBothThemes,
  field,
  fill,
  heading,
  openFromMenu,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";

const app = setUpApp();
let org;

beforeEach(async () => {
  org = await app.api.createOrganization({ name: "Alpha Motor Pool" });
});

const row = (page, name) => page.getByRole("button", { name });
const choose = (page, role, name) => page.getByRole(role, { name, exact: true }).click();
const alert = (scope, words) => scope.getByRole("alert").filter({ hasText: words });
const membershipsOf = async (user) => (await app.api.call(user, "GET", "/auth/status")).memberships;

async function openMember(page, name) {
  await button(page, /Members$/).click();
  await row(page, name).click();
  await heading(page, name).waitFor();
}

test("acceptance check 3: a join request is pending, and active once the admin approves it as maintainer", async () => {
  const wheels = await app.api.createSection(org, "Wheels");
  const user = await app.api.createUser({ displayName: "Test Newcomer" });
  const [{ page: admin }, { page: newcomer }] = await Promise.all([app.open(org.admin), app.open(user)]);
  await button(admin, "Admin").waitFor();
  await button(newcomer, "Join with a code").click();
  await fill(newcomer, { "Join code": org.joinCode });
  await button(newcomer, "Join").click();
  await expect(text(newcomer, "Waiting for approval")).toBeShown();
  expect(await membershipsOf(user)).toMatchObject([{ status: "pending" }]);

  await button(admin, "1 new Admin").click();
  await row(admin, "Test Newcomer").click();
  await choose(admin, "radio", "Maintainer");
  await button(admin, "Approve").click();
  await expect(alert(admin, "Choose at least one section")).toBeShown();
  await choose(admin, "checkbox", "Wheels");
  await button(admin, "Approve").click();
  await expect(button(admin, "2 Members")).toBeShown();
  await expect(heading(admin, "Join requests")).toBeGone();

  await expect(text(newcomer, "TEST01 · Maintainer")).toBeShown();
  expect(await membershipsOf(user)).toMatchObject([{ status: "active", role: "maintainer", sectionIds: [wheels.id] }]);
  await button(newcomer, "Menu").click();
  await row(dialog(newcomer), "Inventory").waitFor();
  expect(await row(newcomer, "Admin").count()).toBe(0);

  await row(admin, "Member history").click();
  await expect(text(admin, "Test Admin approved Test Newcomer")).toBeShown();
  await expect(text(admin, "Maintainer · Wheels")).toBeShown();
});

test("acceptance check 11: the only admin can neither demote themselves nor leave, and is told why", async () => {
  const lead = await app.api.addMember(org, { role: "lead" });
  const { page } = await app.open(org.admin, { address: "/admin" });
  await openMember(page, "Test Admin");
  await choose(page, "radio", "Viewer");
  await button(page, "Save").click();
  await expect(alert(page, "must keep at least one admin")).toBeShown();
  await button(page, "Leave organization").click();
  await button(dialog(page), "Leave").click();
  await expect(alert(dialog(page), "must keep at least one admin")).toBeShown();
  await button(dialog(page), "Cancel").click();
  expect(await membershipsOf(org.admin)).toMatchObject([{ role: "admin", status: "active" }]);

  await app.api.call(org.admin, "PATCH", `/members/${lead.membershipId}`, { role: "admin" });
  await button(page, "Save").click();
  await button(page, "Go to the Dashboard").click();
  await expect(text(page, "TEST01 · Viewer")).toBeShown();
  await expect(button(page, "Admin")).toBeGone();
});

test("an admin who is not the last can leave", async () => {
  await app.api.addMember(org, { role: "admin", displayName: "Test Successor" });
  const { page } = await app.open(org.admin, { address: `/admin/members/${org.admin.membershipId}` });
  await button(page, "Leave organization").click();
  await button(dialog(page), "Leave").click();
  await expect(heading(page, "Your organizations")).toBeShown();
  await expect(page.getByText("no longer a member")).toBeGone();
  expect(await membershipsOf(org.admin)).toEqual([]);
});

test("a request is rejected and a member removed, each after a question", async () => {
  const [stranger, member] = [await app.api.createUser({ displayName: "Test Stranger" }), await app.api.addMember(org)];
  await app.api.requestToJoin(stranger, org);
  const { page } = await app.open(org.admin, { address: "/admin" });
  await row(page, "Test Stranger").click();
  await button(page, "Reject request").click();
  await button(dialog(page), "Reject").click();
  await openMember(page, "Test maintainer");
  await button(page, "Remove member").click();
  await button(dialog(page), "Remove").click();
  await field(page, "Search by name or email").waitFor();
  await expect(row(page, "Test maintainer")).toBeGone();
  expect([await membershipsOf(stranger), await membershipsOf(member)]).toEqual([[], []]);
});

test("sections are created, renamed and deleted, and a refusal keeps the dialog", async () => {
  await app.api.createItem(org);
  const { page } = await app.open(org.admin, { address: "/admin/sections" });
  await button(page, "New section").click();
  await fill(page, { "Section name": "main" });
  await button(dialog(page), "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(alert(page, "already has this name")).toBeShown();
  await fill(page, { "Section name": "Wheels" });
  await button(page, "Save").click();
  await button(page, "Rename Wheels").click();
  await fill(page, { "Section name": "Tracks" });
  await button(page, "Save").click();

  await button(page, "Delete Main").click();
  await button(dialog(page), "Delete").click();
  await expect(alert(page, "still holds items")).toBeShown();
  await button(page, "Cancel").click();
  await button(page, "Delete Tracks").click();
  await button(dialog(page), "Delete").click();
  await expect(text(page, "Tracks")).toBeGone();
  expect((await app.api.call(org.admin, "GET", "/sections")).sections).toMatchObject([{ name: "Main" }]);
});

test("a regenerated join code shows at once, and the old one is dead", async () => {
  const { page } = await app.open(org.admin, { address: "/admin" });
  await text(page, org.joinCode).waitFor();
  await button(page, "Regenerate code").click();
  await button(dialog(page), "Regenerate").click();
  await expect(text(page, org.joinCode)).toBeGone();
  const user = await app.api.createUser();
  await expect(app.api.requestToJoin(user, org)).rejects.toThrow("404");
  await app.api.requestToJoin(user, { joinCode: await page.getByTestId("join-code").innerText() });
  await expect(heading(page, "Join requests")).toBeShown();
});

test("Admin, Sections and an open member's form follow another admin, and so does a lost Regenerate", async () => {
  const lead = await app.api.addMember(org, { role: "lead" });
  const otherAdmin = (...request) => app.api.call(org.admin, ...request);
  const { page } = await app.open(org.admin, { address: "/admin" });
  await text(page, org.joinCode).waitFor();
  const { joinCode } = await otherAdmin("POST", `/orgs/${org.id}/joincode/regenerate`);
  await expect(text(page, joinCode)).toBeShown();

  await page.route("**/regenerate", (route) =>
    otherAdmin("POST", `/orgs/${org.id}/joincode/regenerate`).then(() => route.abort()),
  );
  await button(page, "Regenerate code").click();
  await button(dialog(page), "Regenerate").click();
  await expect(dialog(page)).toBeGone();
  await expect(text(page, (await otherAdmin("GET", `/orgs/${org.id}`)).joinCode)).toBeShown();

  await row(page, /Sections$/).click();
  await button(page, "Delete Main").click();
  await expect(text(page, /^This is the only section/)).toBeShown();
  await otherAdmin("PATCH", `/sections/${org.main.id}`, { name: "Wheels" });
  await expect(heading(page, "Delete Wheels?")).toBeShown();

  await page.goto(`/admin/members/${lead.membershipId}`);
  await heading(page, "Test lead").waitFor();
  await otherAdmin("PATCH", `/members/${lead.membershipId}`, { role: "viewer" });
  await expect(page.getByRole("radio", { name: "Viewer", checked: true })).toBeShown();
  await screenshot(page, "member-changed");
  await otherAdmin("PATCH", `/members/${lead.membershipId}`, { status: "removed" });
  await expect(text(page, /^This person is no longer a member/)).toBeShown();
});

test("Admin says that it needs a connection, and loads by itself once there is one", async () => {
  const { page, goOffline, goOnline } = await app.open(org.admin);
  await heading(page, "The shelves are empty").waitFor();
  await goOffline();
  await openFromMenu(page, "Admin");
  await expect(text(page, /^Admin needs a connection/)).toBeShown();
  await goOnline();
  await expect(text(page, org.joinCode)).toBeShown();
  await expect(text(page, /^Admin needs a connection/)).toBeGone();
});

test("the admin screens are accessible in both themes", async () => {
  const sections = await Promise.all(["Wheels", "Generators"].map((name) => app.api.createSection(org, name)));
  await app.api.addMember(org, { role: "lead", sectionIds: sections.map(({ id }) => id) });
  await app.api.requestToJoin(await app.api.createUser({ displayName: "Test Newcomer With A Very Long Name" }), org);
  const { page } = await app.open(org.admin, { address: "/admin" });
  async function look(name, shown) {
    await shown.waitFor();
    await expectAccessibleInBothThemes(page, name);
  }
  await look("admin", text(page, org.joinCode));
  for (const [name, place, shown] of [
    ["join-request", "Test Newcomer", "Approve"],
    ["members", /Members$/, /Test lead/],
    ["sections", /Sections$/, "Rename Wheels"],
  ]) {
    await row(page, place).click();
    await look(name, button(page, shown));
    await button(page, "Back").click();
  }
  await row(page, "Member history").click();
  await look("member-history", text(page, "Test Admin created the organization"));
});
