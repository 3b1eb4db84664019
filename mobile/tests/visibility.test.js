import { act, screen } from "@testing-library/react-native";
import { submitChange } from "../src/actions/queue";
import { newId } from "../src/platform/ids";
import { refreshStatus } from "../src/stores/session";
import { fill, press, renderScreen, testSession } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();

const findButton = (name) => screen.findByRole("button", { name });
const asAdmin = (unit = standIn.unit) => standIn.as(unit.admin);
const asAccount = ({ accountToken }) => standIn.as({ token: accountToken });

/** Has someone ask to join a unit. Resolves to their membership. */
const askToJoin = (person, { organization: { joinCode } }) => asAccount(person).post("/orgs/join", { joinCode });

describe("Dashboard", () => {
  test("it counts one's own section, then all, with changes that are still queued", async () => {
    const washer = await standIn.addItem({ quantity: 10, minLevel: 4 });
    const wrench = await standIn.addItem({ nomenclature: "WRENCH,TORQUE", category: "tool", quantity: 2 });
    await standIn.addItem({ sectionId: standIn.unit.sections.b.id, category: "pol", minLevel: 1 });
    await standIn.enterAs(standIn.unit.maintainer);
    standIn.setOffline(true);
    const navigation = await renderScreen("Dashboard");
    await press("Nothing needs action");
    expect(await findButton("0 Low stock")).toBeVisible();
    expect(screen.queryByRole("button", { name: /Admin|Add item/ })).toBeNull();

    const issue = { kind: "transaction", type: "issue", toFrom: "Test mechanic", jobRef: "WO-1" };
    await act(() => submitChange({ ...issue, clientId: newId(), itemId: washer.id, quantity: 6 }));
    await act(() => submitChange({ ...issue, clientId: newId(), itemId: wrench.id, quantity: 1 }));
    for (const figure of ["2 Items", "1 Low stock", "1 Signed out"]) expect(await findButton(figure)).toBeVisible();

    expect(screen.getByText(/^None in POL/)).toBeVisible();

    await press("Section: Main");
    await press(/All sections/, "radio");
    await press("2 Low stock");
    expect(navigation.getCurrentRoute()).toMatchObject({ name: "Inventory", params: { section: "all", low: "true" } });
  });

  test("before the first download it gives no figures, and does not call the shelves empty", async () => {
    standIn.setOffline(true);
    await renderScreen("Dashboard", { session: testSession() });
    await syncRound();
    expect(await screen.findByText("Not on this device yet")).toBeVisible();
    expect(screen.queryByText(/Low stock|shelves are empty/)).toBeNull();
  });

  test.each([
    ["lead", 2],
    ["viewer", 0],
  ])("an empty organization offers a %s %i ways to begin", async (role, count) => {
    await standIn.enterAs(standIn.unit[role]);
    await renderScreen("Dashboard");
    await screen.findByText("The shelves are empty");
    expect(screen.queryAllByRole("button", { name: /Add an item|Import a sheet/ })).toHaveLength(count);
  });
});

test("the overview of a viewer in A and B, not in C, has A and B only", async () => {
  const { viewer } = standIn.unit;
  const [b, c] = [await standIn.newUnit("Test B"), await standIn.newUnit("Test C")];
  await asAdmin(b).patch(`/members/${(await askToJoin(viewer, b)).id}`, { status: "active" });
  await askToJoin(viewer, c);
  for (const [at, unit] of [standIn.unit, b, c].entries()) {
    const belt = { nomenclature: "BELT,V", category: "bench_stock", unitOfIssue: "EA", quantity: at + 1, minLevel: 2 };
    await asAdmin(unit).post("/items", { ...belt, sectionId: unit.sections.b.id });
  }
  await standIn.enterAs(viewer);
  await renderScreen("Overview");
  expect(await findButton("1 Low stock in Test B")).toBeVisible();
  expect(screen.queryByText("Test C")).toBeNull();

  await fill({ "Search all by NIIN or name": "belt" });
  await screen.findByText("Searched 2 of 2 organizations");
  const lines = screen.getAllByText(/^(Test .+|Section B|\d EA)$/).map(({ children }) => children.join(""));
  expect(lines).toEqual(["Test B", "Section B", "2 EA", "Test unit", "Section B", "1 EA"]);
});

describe("Admin", () => {
  test("a failed approval keeps the chosen rights, and Retry sends them", async () => {
    const { viewer: person } = await standIn.newUnit("Test B");
    await askToJoin(person, standIn.unit);
    await standIn.enterAs(standIn.unit.admin);
    await renderScreen("Admin");
    expect(await screen.findByText(standIn.unit.organization.joinCode)).toBeVisible();
    await press(/Asked to join/);
    await press("Section lead", "radio");
    await press("Section B", "checkbox");
    standIn.forceNext(503, { route: "PATCH /members" });
    await press("Approve");
    await press("Retry");
    await findButton("5 Members");
    expect((await asAccount(person).get("/auth/status")).memberships).toContainEqual(
      expect.objectContaining({ status: "active", role: "lead", sectionIds: [standIn.unit.sections.b.id] }),
    );
  });

  test.each([
    ["Members", "Maintainer · Main"],
    ["Sections", "0 items · 3 members"],
    ["MemberHistory", "Test admin approved Test lead"],
  ])("%s says that it needs a connection, and loads on Retry", async (name, line) => {
    await standIn.enterAs(standIn.unit.admin);
    standIn.setOffline(true);
    await renderScreen(name);
    await screen.findByText(/^Admin needs a connection/);
    standIn.setOffline(false);
    await press("Retry");
    expect(await screen.findByText(line)).toBeVisible();
  });

  test("a regenerated join code shows, even if the connection drops right after", async () => {
    const { id } = standIn.unit.organization;
    await standIn.enterAs(standIn.unit.admin);
    await renderScreen("Admin");
    await press("Regenerate code");
    standIn.loseNextReply("GET /orgs");
    await press("Regenerate");
    await screen.findByText(/^Admin needs a connection/);
    expect(screen.getByTestId("join-code")).toHaveTextContent((await asAdmin().get(`/orgs/${id}`)).joinCode);
  });

  test("a demotion closes an open admin screen", async () => {
    const { admin, lead } = standIn.unit;
    await asAdmin().patch(`/members/${lead.member.id}`, { role: "admin" });
    await standIn.enterAs(lead);
    await renderScreen("Members");
    await screen.findByText(admin.user.email);
    await asAdmin().patch(`/members/${lead.member.id}`, { role: "lead" });
    await act(refreshStatus);
    expect(await screen.findByText("For admins only")).toBeVisible();
    expect(screen.queryByText(admin.user.email)).toBeNull();
  });
});
