import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { nextMoment } from "../../backend/tests/support/nextMoment.js";
import { submitChanges } from "../src/actions/queue";
import { newId } from "../src/platform/ids";
import { closeEngine, currentEngine, openEngines } from "../src/stores/engines";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

jest.mock("expo-haptics", () => ({ notificationAsync: jest.fn(), NotificationFeedbackType: { Success: "success" } }));

const standIn = standInForFile();

const issuesOf = async ({ id }) =>
  (await standIn.as(standIn.unit.admin).get("/transactions", { params: { item: id, type: "issue" } })).transactions;

async function openItem(person, fields) {
  const item = await standIn.addItem(fields);
  await standIn.enterAs(person);
  await renderScreen("ItemDetail", { params: { itemId: item.id } });
  return item;
}

async function issue(quantity) {
  await press("Issue");
  await fill({ Quantity: quantity, "Issued to": "Test mechanic" });
  await press("Confirm issue");
}

test("an offline issue shows at once, survives a restart and a lost reply, and lands once", async () => {
  const item = await openItem(standIn.unit.maintainer, { quantity: 10, minLevel: 4 });
  standIn.setOffline(true);
  await issue("6");
  expect(await screen.findByRole("heading", { name: "4 EA" })).toBeVisible();
  expect(notificationAsync).toHaveBeenCalled();

  screen.unmount();
  await Promise.all(openEngines().map(closeEngine));
  await renderScreen("Inventory");
  await syncRound();
  for (const shown of ["4 EA", "Low stock", "Pending", "Offline – 1 change pending"])
    expect(screen.getAllByText(shown)[0]).toBeVisible();

  standIn.setOffline(false);
  standIn.loseNextReply("POST /changes");
  await syncRound();
  await syncRound();
  expect(screen.getByText("4 EA")).toBeVisible();
  expect(screen.queryByText(/Offline|Pending/)).toBeNull();
  expect(await issuesOf(item)).toMatchObject([{ quantity: 6, balance: 4 }]);
});

test("an over-issue is blocked at its field", async () => {
  await openItem(standIn.unit.maintainer, { quantity: 2 });
  await issue("3");
  expect(await screen.findByText("Only 2 EA on hand.")).toBeVisible();
  expect(currentEngine().snapshot().view.pending).toEqual([]);
});

test("when storage refuses, the form stays open and says so, and Retry saves", async () => {
  await openItem(standIn.unit.maintainer, { quantity: 2 });
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation((pairs) =>
    pairs[0][0].includes("/queue/") ? Promise.reject(new Error("database or disk is full")) : write(pairs),
  );
  await issue("1");
  expect(await screen.findByText(/This device could not save that/)).toBeVisible();
  expect(screen.getByLabelText("Issued to")).toHaveDisplayValue("Test mechanic");
  AsyncStorage.multiSet.mockImplementation(write);
  await press("Retry");
  expect(await screen.findByRole("heading", { name: "1 EA" })).toBeVisible();
});

test("a 429 pauses the queue and keeps the change", async () => {
  const item = await openItem(standIn.unit.maintainer, { quantity: 2 });
  await issue("1");
  standIn.forceNext(429, { route: "POST /changes" });
  await syncRound();
  await press("Sync paused – 1 change pending");
  expect(screen.getByText("Issue 1 EA · Test mechanic")).toBeVisible();
  await syncRound();
  expect(screen.getByText("All sent")).toBeVisible();
  expect(await issuesOf(item)).toHaveLength(1);
});

test("the banner stays while a change that keeps failing is set aside", async () => {
  await openItem(standIn.unit.maintainer, { quantity: 2 });
  await issue("1");
  for (let failure = 0; failure < 3; failure++) {
    standIn.forceNext(500, { route: "POST /changes" });
    await syncRound();
  }
  await syncRound();
  await press("1 change is set aside, still unsent");
  await press("Withdraw into review");
  for (let round = 0; round < 2; round++) await syncRound();
  expect(screen.queryByText(/set aside/i)).toBeNull();
});

test("a lead can dismiss an issue whose new item was refused", async () => {
  const { admin, lead, sections } = standIn.unit;
  await standIn.enterAs(lead);
  const itemId = newId();
  const item = { sectionId: sections.a.id, nomenclature: "NUT", category: "other", unitOfIssue: "EA", quantity: 1 };
  await submitChanges([
    { kind: "item.create", clientId: itemId, ...item },
    { kind: "transaction", clientId: newId(), itemId, type: "issue", quantity: 1, toFrom: "Test mechanic" },
  ]);
  await standIn.as(admin).patch(`/members/${lead.member.id}`, { sectionIds: [sections.b.id] });
  await syncRound();
  await renderScreen("Reviews");
  expect(screen.getByText(/Its item is not on the server/)).toBeVisible();
  expect(screen.getAllByRole("button", { name: "Dismiss" })).toHaveLength(2);
});

test("deleting an item says what stock goes with it, and is refused if more has come in", async () => {
  const item = await openItem(standIn.unit.lead, { quantity: 20 });
  const admin = standIn.as(standIn.unit.admin);
  await press("Delete");
  expect(screen.getByText("20 EA is still on hand. Deleting adjusts that to zero.")).toBeVisible();
  await admin.post("/transactions", { clientId: newId(), itemId: item.id, type: "receive", quantity: 5 });
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1)));
  await syncRound();
  expect((await admin.get("/reviews")).reviews).toMatchObject([{ kind: "item.delete", code: "stock_moved" }]);
});

test("a receipt is undone from its message", async () => {
  const item = await openItem(standIn.unit.lead, { quantity: 1 });
  await press("Receive");
  await fill({ Quantity: "40" });
  await press("Confirm receipt");
  await screen.findByText(/^Received 40 EA/);
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Undo" }).at(-1)));
  expect(await screen.findByText(/^Undone: WASHER/)).toBeVisible();
  await syncRound();
  expect(await standIn.as(standIn.unit.admin).get(`/items/${item.id}`)).toMatchObject({ quantity: 1 });
});

test("a refused issue is corrected and resent from Needs review", async () => {
  const { maintainer, lead } = standIn.unit;
  const item = await openItem(maintainer, { quantity: 5 });
  await issue("4");
  await standIn
    .as(lead)
    .post("/transactions", { clientId: newId(), itemId: item.id, type: "issue", quantity: 3, toFrom: "Other" });
  await syncRound();
  await press("1 of your changes needs review");
  expect(screen.getByText("Only 2 EA on hand.")).toBeVisible();
  expect(screen.getByText(/a section lead must count the item/)).toBeVisible();
  await press("Correct and resend");
  expect(screen.queryByText("Same as last time")).toBeNull();
  await fill({ Quantity: "2" });
  expect(screen.getByText("Less than was refused needs a section lead")).toBeVisible();
  await standIn.as(lead).post("/transactions", { clientId: newId(), itemId: item.id, type: "receive", quantity: 2 });
  await syncRound();
  await fill({ Quantity: "4" });
  await press("Confirm issue");
  expect(await screen.findByText("Nothing to review")).toBeVisible();
  await syncRound();
  expect((await issuesOf(item)).map(({ quantity }) => quantity).sort()).toEqual([3, 4]);
});

test("a refused issue that did leave the shelf leads a lead to a count, after which it is recorded", async () => {
  const item = await openItem(standIn.unit.lead, { quantity: 2 });
  await issue("2");
  await standIn
    .as(standIn.unit.admin)
    .post("/transactions", { clientId: newId(), itemId: item.id, type: "issue", quantity: 1, toFrom: "Other" });
  await syncRound();
  await press("1 of your changes needs review");
  await nextMoment();
  await press("Adjust");
  await fill({ "Counted quantity": "0", Reason: "The bin is empty" });
  await press("Confirm adjustment");
  expect(await screen.findByText(/adjusted it by −1 EA/)).toBeVisible();
  expect(screen.queryByText(/the record was too low/)).toBeNull();
  await press("Correct and resend");
  await press("Confirm issue");
  await syncRound();
  expect((await issuesOf(item)).map(({ quantity }) => quantity).sort()).toEqual([1, 2]);
  expect(await standIn.as(standIn.unit.admin).get(`/items/${item.id}`)).toMatchObject({ quantity: 0 });
});

test("a count is not sent against a balance that moved while its form was open", async () => {
  const item = await openItem(standIn.unit.lead, { quantity: 10 });
  await press("Adjust");
  await fill({ "Counted quantity": "8", Reason: "Monthly count" });
  await standIn
    .as(standIn.unit.admin)
    .post("/transactions", { clientId: newId(), itemId: item.id, type: "receive", quantity: 5 });
  await syncRound();
  await press("Confirm adjustment");
  expect(await screen.findByText("Check your count against the stock that has just moved.")).toBeVisible();
  await press("Checked");
  await press("Confirm adjustment");
  expect(await screen.findByRole("heading", { name: "8 EA" })).toBeVisible();
});

test("a lead adds a serialized item and a serial, and issues it", async () => {
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen("ItemEditor");
  await fill({ Nomenclature: "MULTIMETER" });
  await press("Serialized", "radio");
  await press("Save");
  await press("Add serial");
  await fill({ "Serial number": "S-1" });
  await press("Save");
  await press("Issue · S-1");
  await fill({ "Issued to": "Test mechanic", "Work order / job": "WO-1" });
  await press("Confirm issue");
  await waitFor(() => expect(currentEngine().snapshot().view.pending).toHaveLength(3));
  await syncRound();
  expect((await standIn.as(standIn.unit.lead).get("/signed-out")).holdings).toMatchObject([
    { holder: "Test mechanic" },
  ]);
});

test.each([
  ["TurnIn", "Confirm turn-in"],
  ["Receive", "Confirm receipt"],
  ["ItemEditor", "Save"],
])("%s opens for a lead, and not for a viewer who has its address", async (name, action) => {
  const params = { itemId: (await standIn.addItem()).id };
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen(name, { params });
  expect(screen.getByRole("button", { name: action })).toBeVisible();
  screen.unmount();
  await standIn.enterAs(standIn.unit.viewer);
  await renderScreen(name, { params });
  expect(screen.getByText(/Your role does not allow this here/)).toBeVisible();
});
