import { act, screen } from "@testing-library/react-native";
import { signIn } from "../src/actions/accounts";
import { markEnded, refreshStatus, signOut, useSession } from "../src/stores/session";
import { connectTo } from "./support/network";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile } from "./support/standIn";

const standIn = standInForFile();
const asAdmin = () => standIn.as(standIn.unit.admin);
const memberNow = async ({ id }) => (await asAdmin().get("/members")).members.find((member) => member.id === id);

test("a member's form that is saved just after another admin's demotion gives nothing back, and follows", async () => {
  const { admin, lead, sections } = standIn.unit;
  await standIn.enterAs(admin);
  await renderScreen("Member", { params: { memberId: lead.member.id } });
  await press("Section B", "checkbox");
  let letSaveThrough;
  const demoted = new Promise((resolve) => (letSaveThrough = resolve));
  connectTo(async (config) => {
    if (config.method === "patch") await demoted;
    return standIn.adapter(config);
  });
  await press("Save");
  await asAdmin().patch(`/members/${lead.member.id}`, { role: "maintainer" });
  letSaveThrough();
  expect(await screen.findByText(/was changed while the form was open/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Maintainer" })).toBeChecked();
  expect(await memberNow(lead.member)).toMatchObject({ role: "maintainer", sectionIds: [sections.a.id] });
});

test("an organization that one already runs is said to exist, and Retry after a lost answer makes no second", async () => {
  await standIn.enterAs(standIn.unit.admin);
  await renderScreen("CreateOrganization");
  await fill({ "Organization name": "test  UNIT", "Unit code": "test" });
  await press("Create");
  expect(await screen.findByText(/already exists/)).toBeOnTheScreen();

  await fill({ "Organization name": "Test Bravo" });
  standIn.loseNextReply("POST /orgs");
  await press("Create");
  await screen.findByRole("button", { name: "Retry" });
  await act(refreshStatus);
  await press("Retry");
  expect(await screen.findByText("You are its admin.")).toBeOnTheScreen();
  expect((await asAdmin().get("/auth/status")).memberships).toHaveLength(2);
});

test("a name that is corrected after a lost answer goes to the organization that the first try made", async () => {
  await standIn.enterAs(standIn.unit.admin);
  await renderScreen("CreateOrganization");
  await fill({ "Organization name": "Test Brvo", "Unit code": "TEST02" });
  standIn.loseNextReply("POST /orgs");
  await press("Create");
  await screen.findByRole("button", { name: "Retry" });
  await fill({ "Organization name": "Test Bravo" });
  await press("Create");
  expect(await screen.findByText(/^Your earlier try had already created it/)).toBeOnTheScreen();
  const { memberships } = await asAdmin().get("/auth/status");
  expect(memberships.map(({ orgName }) => orgName).filter((name) => /Br/.test(name))).toEqual(["Test Bravo"]);
});

test("a member who is removed is told so, until they have read it", async () => {
  const { maintainer } = standIn.unit;
  await standIn.enterAs(maintainer);
  await renderScreen("Profile");
  await asAdmin().patch(`/members/${maintainer.member.id}`, { status: "removed" });
  await act(refreshStatus);
  await act(useSession.load);
  expect(await screen.findByText(/You are no longer a member of Test unit/)).toBeOnTheScreen();
  await press("OK");
  await act(refreshStatus);
  expect(screen.queryByText(/no longer a member/)).toBeNull();
});

test("when a session ends, only the form that holds text stays", async () => {
  await standIn.enterAs(standIn.unit.admin);
  const navigation = await renderScreen("JoinOrganization");
  await fill({ "Join code": "ACDE" });
  await act(markEnded);
  await act(async () => navigation.navigate("Profile"));
  expect(screen.queryByText(standIn.unit.admin.user.email)).toBeNull();
  await press("Back to the form");
  expect(screen.getByLabelText("Join code")).toHaveDisplayValue("ACDE");
  await fill({ "Join code": "" });
  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("a phone that has signed out is still known to the account when others lock it", async () => {
  const { lead, password } = standIn.unit;
  const { email } = lead.user;
  await standIn.enterAs(lead);
  await signOut();
  const guess = () => standIn.as({}).post("/auth/signin", { email, password: "wrong" });
  await Promise.allSettled(Array.from({ length: 10 }, guess));
  await expect(guess()).rejects.toMatchObject({ status: 429 });
  await signIn({ server: standIn.url, email, password });
  expect(useSession.getState().user.email).toBe(email);
});
