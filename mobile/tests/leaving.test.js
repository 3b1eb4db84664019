import { act, screen } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { SignaturePad } from "../src/components/Handovers/Signature";
import { newId } from "../src/platform/ids";
import { expectShown, lendingWith } from "./support/lending";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const standIn = standInForFile();
const { admin, addTool, addSerials, lend, takeBack, stockOf } = lendingWith(standIn);
const SLIP = "Print a clearance slip";

const holdersOf = async (...items) => {
  const { holdings } = await admin().get("/signed-out");
  return items.map(({ id }) => holdings.find(({ itemId }) => itemId === id)?.holder);
};
const reportLost = ({ id }) =>
  admin().post("/incidents", { clientId: newId(), loanId: id, cause: "lost", note: "Gone" });

test("offline, some loans are passed with a signature and then the rest, and the giver gets a slip", async () => {
  const giver = "<b>Leaver</b>";
  const [wrench, [meter, serial]] = [await addTool(), await addSerials("S1")];
  const { personId } = await lend(wrench, giver, { quantity: 2 });
  await lend(meter, giver, { serialId: serial.id });
  await standIn.enterAs(standIn.unit.maintainer);
  standIn.setOffline(true);
  const navigation = await renderScreen("Person", { params: { personId } });
  expect(screen.queryByRole("button", { name: SLIP })).toBeNull();

  await press("Pass to someone");
  await press(/WRENCH/, "checkbox");
  await fill({ "Passed to": giver });
  await press("Sign");
  await expectShown("Choose another person.");
  await fill({ "Passed to": "Relief" });
  await press("Sign");
  await act(async () => screen.UNSAFE_getByType(SignaturePad).props.onChange("M10 20L30 40"));
  await press("Confirm");
  await expectShown(/Signed by Relief/);
  const { handoverId } = navigation.getCurrentRoute().params;

  await act(async () => navigation.goBack());
  await press("Pass to someone");
  await fill({ "Passed to": "Second relief" });
  await press("Pass 1 loan");
  await press("Add Second relief as a new person");
  await press("Pass 1 loan");
  await expectShown("Passed to Second relief");
  await act(async () => navigation.goBack());
  for (const held of ["2 EA · WO-1", "S/N S1 · WO-1"]) await expectShown(held);
  await press(SLIP);
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toContain("&#60;b&#62;Leaver&#60;/b&#62; holds no tool and owes no report");
  expect(html).toContain("3 changes on this device have not reached the server.");

  standIn.setOffline(false);
  await syncRound();
  expect(await holdersOf(wrench, meter)).toEqual(["Second relief", "Relief"]);
  expect(await stockOf(wrench)).toEqual([3, 2, 0]);
  expect(await admin().get(`/handovers/${handoverId}`)).toMatchObject({
    transactions: [{ type: "pass", serialNumber: "S1" }],
    signature: { name: "Relief" },
  });
});

test("an open form drops a loan that has closed, and leaves out one that is new", async () => {
  const tools = [];
  for (const nomenclature of ["JACK", "SAW", "VISE"]) tools.push(await addTool({ nomenclature }));
  const { personId } = await lend(tools[0], "Stale");
  await lend(tools[1], "Stale");
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("Pass", { params: { personId } });
  await takeBack(tools[0], "Stale");
  await lend(tools[2], "Stale");
  await syncRound();
  await fill({ "Passed to": "Fresh" });
  await press("Pass 1 loan");
  await syncRound();
  expect(await holdersOf(...tools)).toEqual([undefined, "Fresh", "Stale"]);
});

test("a loan that is passed to Me follows the account", async () => {
  const { personId } = await lend(await addTool(), "Giver");
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen("Pass", { params: { personId } });
  await press("Me");
  await press("Pass 1 loan");
  await syncRound();
  const [{ transactions }, { people }] = [await admin().get("/transactions?type=pass"), await admin().get("/people")];
  expect(people.find(({ id }) => id === transactions[0].personId).userId).toBe(transactions[0].userId);
});

test("an unsettled loss shows on the person's page and at Retire, and holds back the slip", async () => {
  const loan = await lend(await addTool({ nomenclature: "HAMMER" }), "Loser");
  const report = await reportLost(loan);
  const retiredAt = async () => (await admin().get("/people")).people.find(({ id }) => id === loan.personId).retiredAt;
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen("Person", { params: { personId: loan.personId } });
  for (const text of ["Holds nothing · 1 unsettled report", "Lost, not settled"]) await expectShown(text);
  expect(screen.queryByRole("button", { name: SLIP })).toBeNull();

  await press("Retire");
  await expectShown("Retire Loser?");
  expect(screen.getAllByText("1 EA · WO-1 · Gone", { includeHiddenElements: true })).toHaveLength(2);
  await syncRound();
  expect(await retiredAt()).toBeNull();
  await press("Retire anyway");
  await admin().post(`/incidents/${report.id}/settle`, { clientId: newId(), result: "written_off", note: "DOC-1" });
  await syncRound();
  expect(await retiredAt()).toEqual(expect.any(String));
  expect(screen.getByRole("button", { name: SLIP })).toBeVisible();
});

test("the dialogs that remove a member, and that they leave by, list what they hold and owe", async () => {
  const { maintainer } = standIn.unit;
  const { members } = await admin().get("/members");
  const member = members.find(({ role }) => role === "maintainer");
  await lend(await addTool({ nomenclature: "DRILL" }), member.displayName, { quantity: 2 });
  await reportLost(await lend(await addTool({ nomenclature: "FILE" }), member.displayName));
  async function expectListed() {
    for (const line of ["2 EA · DRILL", "1 EA · FILE · Lost, not settled"]) await expectShown(line);
  }

  await standIn.enterAs(standIn.unit.admin);
  await renderScreen("Member", { params: { memberId: member.id } });
  await press(/^Remove/);
  await expectListed();
  screen.unmount();

  await standIn.enterAs(maintainer);
  await renderScreen("Profile");
  await press(/^Leave/);
  await expectListed();
  await press("Open the list");
  expect(await screen.findByRole("button", { name: "Pass to someone" })).toBeVisible();
});
