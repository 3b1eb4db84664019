import { labelCode } from "@benchstock/domain/labelCodes.js";
import { idOfLot } from "@benchstock/domain/lots.js";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { openCounter } from "../src/actions/counter";
import { submitChange } from "../src/actions/queue";
import { newId } from "../src/platform/ids";
import { expectShown, lendingWith } from "./support/lending";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();
const { admin, addTool, addSerials, lend, takeBack, stockOf, linesOf } = lendingWith(standIn);
const chosen = () => screen.queryAllByRole("radio", { name: /EA|S\/N|^S-|never signed/, checked: true });

// Each serial has buttons of these names too, and the page's own come last.
const pressMain = (name) => act(async () => fireEvent.press(screen.getAllByRole("button", { name }).at(-1)));

async function open(screenName, params, role = "maintainer") {
  await standIn.enterAs(standIn.unit[role]);
  return renderScreen(screenName, { params });
}

async function confirm() {
  await press("Confirm turn-in");
  await syncRound();
}

test("a turn-in asks whose loan it is, refuses too many, records who carries it, and can be undone", async () => {
  const tool = await addTool();
  const loan = await lend(tool, "SGT Example", { quantity: 2 });
  const other = await lend(tool, "Test driver");
  await open("TurnIn", { itemId: tool.id });
  await fill({ "Turned in by": "Example" });
  await confirm();
  await expectShown("Choose the loan that this closes.");

  await press(/SGT Example/, "radio");
  await fill({ Quantity: "11" });
  await confirm();
  await expectShown("Only 2 is out to SGT Example.");
  await fill({ Quantity: "2" });
  await confirm();
  expect(await stockOf(tool)).toEqual([4, 1, 0]);
  expect(await linesOf(tool, "turn_in")).toMatchObject([{ toFrom: "Example", loanId: loan.id }]);

  await press("Undo");
  await syncRound();
  expect((await admin().get("/signed-out")).holdings).toMatchObject([
    { holder: "SGT Example", quantity: 2, since: loan.occurredAt },
    { id: other.id },
  ]);
});

test("a form that is open while someone else takes the tool back makes no second tool", async () => {
  const tool = await addTool({ quantity: 1 });
  await lend(tool, "Test driver");
  await open("TurnIn", { itemId: tool.id });
  expect(chosen()).toHaveLength(1);
  await takeBack(tool, "Test driver");
  await syncRound();
  await expectShown(/That loan was closed while this form was open/);
  await confirm();
  await expectShown("That loan has already been closed.");
  expect(await stockOf(tool)).toEqual([1, 0, 0]);
});

test("with nothing out a turn-in says that it adds a tool, until a pull brings the loan", async () => {
  const tool = await addTool({ quantity: 1 });
  await open("TurnIn", { itemId: tool.id });
  await expectShown(/adds to the number owned/);
  await fill({ "Turned in by": "Test mechanic", "Work order / job": "WO-2" });
  await lend(tool, "Test driver");
  await syncRound();
  await confirm();
  await press(/Test driver/, "radio");
  await confirm();
  expect(await stockOf(tool)).toEqual([1, 0, 0]);
});

test("a turn-in whose issue was refused says what comes first, and lands once that is dismissed", async () => {
  const tool = await addTool({ quantity: 1 });
  await standIn.enterAs(standIn.unit.maintainer);
  const issueId = newId();
  const movement = { kind: "transaction", itemId: tool.id, quantity: 1, toFrom: "Test mechanic", jobRef: "WO-2" };
  await submitChange({ ...movement, clientId: issueId, type: "issue" });
  const reviewId = newId();
  await submitChange({ ...movement, clientId: reviewId, type: "turn_in", undoes: issueId });
  await lend(tool, "Test driver");
  await syncRound();
  await renderScreen("TurnIn", { params: { itemId: tool.id, reviewId } });
  await expectShown(/Correct and resend that issue first/);
  expect(chosen()).toEqual([]);

  await admin().post(`/reviews/${issueId}/dismiss`, { note: "Wrong bin" });
  await syncRound();
  await expectShown(/Its issue was dismissed/);
  await press(/never signed out here/, "radio");
  await confirm();
  expect(await stockOf(tool)).toEqual([1, 1, 0]);
  expect((await admin().get("/reviews")).reviews).toEqual([]);

  await press("1 of your changes was dismissed");
  await expectShown(/^Wrong bin · /);
  expect(screen.queryByText("1 of your changes was dismissed")).toBeNull();
});

test("a looked-up serial goes into the main Issue and Turn-in, and no other takes its place", async () => {
  const [item, out, onHand] = await addSerials("S-1", "S-2");
  await lend(item, "Test driver", { serialId: out.id });
  const navigation = await open("ItemDetail", { itemId: item.id, serialId: out.id });
  await pressMain("Issue");
  await expectShown("S/N S-1 is out to Test driver. Turn it in first.");
  expect(chosen()).toEqual([]);

  await act(async () => navigation.goBack());
  await act(async () => navigation.setParams({ serialId: onHand.id }));
  await pressMain("Turn-in");
  await expectShown(/The record has it on hand/);
  await fill({ "Turned in by": "Test mechanic", "Work order / job": "WO-2" });
  await confirm();
  expect(await linesOf(item, "turn_in")).toMatchObject([{ serialNumber: "S-2", delta: 0 }]);
  expect(await stockOf(item)).toEqual([1, 1, 0]);
});

test("a serial's turn-in that was refused lands after it has gone out again, and leaves the new loan open", async () => {
  const [item, serial] = await addSerials("S-1");
  const loan = await lend(item, "Test driver", { serialId: serial.id });
  await standIn.enterAs(standIn.unit.maintainer);
  const reviewId = newId();
  const back = { type: "turn_in", itemId: item.id, serialId: serial.id, toFrom: "Test driver", jobRef: "WO-1" };
  await submitChange({ ...back, kind: "transaction", clientId: reviewId, undoes: loan.id });
  await takeBack(item, "Test driver", { serialId: serial.id });
  await lend(item, "SGT Example", { serialId: serial.id });
  await syncRound();
  await renderScreen("TurnIn", { params: { itemId: item.id, reviewId } });
  await expectShown(/Its loan has been closed/);
  expect(chosen()).toEqual([]);
  await press(/never signed out here/, "radio");
  await confirm();
  expect((await admin().get("/reviews")).reviews).toEqual([]);
  expect((await admin().get("/signed-out")).holdings).toMatchObject([{ holder: "SGT Example" }]);
});

test("closing a loan first asks whether its tool is the one that came back unrecorded", async () => {
  const tool = await addTool();
  await lend(tool, "SGT Example");
  await takeBack(tool, "Example J", { unrecorded: true });
  await open("TurnIn", { itemId: tool.id });
  await confirm();
  await expectShown("Say whether it is on the shelf already.");
  await press(/Example J brought it back/, "radio");
  await expectShown("Leaves 5 EA on hand");
  await confirm();
  expect(await stockOf(tool)).toEqual([5, 0, 0]);
});

test("a turn-in of far more parts than were issued is asked about, and one that fits is tied to its issue", async () => {
  const nuts = await standIn.addItem({ quantity: 10 });
  const issued = await lend(nuts, "SGT Example", { quantity: 6 });
  await open("TurnIn", { itemId: nuts.id });
  await fill({ Quantity: "500", "Turned in by": "SGT Example" });
  await confirm();
  await expectShown("Check the quantity, and say that it is right.");
  await fill({ Quantity: "5" });
  await expectShown(/From the issue of 6 EA to SGT Example/);
  await confirm();
  expect(await linesOf(nuts, "turn_in")).toMatchObject([{ quantity: 5, issueId: issued.id }]);
});

test("unused parts go back to the lot whose label was scanned, and to that lot's issue, by form or Counter", async () => {
  const oil = await standIn.addItem({ category: "pol", quantity: 0 });
  const receive = (fields) =>
    admin().post("/transactions", { clientId: newId(), itemId: oil.id, type: "receive", ...fields });
  await receive({ quantity: 3, lot: "NEW", dueOn: "2091-01-31" });
  await receive({ quantity: 5, lot: "OLD", dueOn: "2090-01-31" });
  const issued = await lend(oil, "SGT Example", { quantity: 3, lot: "NEW" });
  await lend(oil, "SGT Example", { quantity: 2, lot: "OLD" });
  const lotId = idOfLot(oil.id, "NEW");

  const navigation = await open("ItemDetail", { itemId: oil.id, lotId });
  await press("Turn-in");
  await fill({ "Turned in by": "SGT Example" });
  await expectShown(/From the issue of 3 EA/);
  await confirm();

  await act(async () => navigation.navigate("Counter"));
  await press("Turn-in", "radio");
  await act(async () => openCounter("return").scan(labelCode(standIn.unit.organization.id, "lot", oil.id, lotId)));
  await expectShown(/Puts back 1 EA of lot NEW/);
  await fill({ "Turned in by": "SGT Example" });
  await press("Turn in 1 line");
  await syncRound();
  expect(await linesOf(oil, "turn_in")).toMatchObject([{ issueId: issued.id }, { issueId: issued.id }]);
  expect((await admin().get(`/items/${oil.id}`)).lots).toEqual([
    { lot: "OLD", dueOn: "2090-01-31", quantity: 3 },
    { lot: "NEW", dueOn: "2091-01-31", quantity: 2 },
  ]);
});

test("a turn-in's message goes once something else is saved, so that its Undo is not taken for that", async () => {
  const tool = await addTool();
  await lend(tool, "SGT Example");
  await open("TurnIn", { itemId: tool.id });
  await confirm();
  await expectShown(/^Turned in 1 EA/);
  await act(() => submitChange({ kind: "person.create", clientId: newId(), name: "Test clerk" }));
  expect(screen.queryByText(/^Turned in 1 EA/)).toBeNull();
});

test("the Issue form offers to find the lost one when none is on hand", async () => {
  const tool = await addTool({ quantity: 1 });
  await admin().post("/incidents", { clientId: newId(), itemId: tool.id, cause: "lost", note: "Not there" });
  await open("Issue", { itemId: tool.id });
  await press("It is found");
  await expectShown("Leaves 0 EA on hand");
  await syncRound();
  expect(await stockOf(tool)).toEqual([1, 0, 0]);
});

test("a mistyped serial whose turn-in was undone is in the history, with no status, and not among the serials", async () => {
  const item = await standIn.addItem({ category: "serialized", quantity: 0 });
  const dead = await takeBack(item, "SGT Example", { unserviceable: true, serialNumber: "TYPO-1" });
  await admin().post(`/incidents/${dead.id}/settle`, { clientId: newId(), result: "undone" });
  await open("ItemDetail", { itemId: item.id });
  await expectShown("Taken off the lost or broken list");
  expect(screen.queryAllByText(/^TYPO-1$|Left the unit|serialStatuses/)).toEqual([]);
});

test("the Undo of a dead part's turn-in is not called a write-off, and older history loads when the signal is back", async () => {
  const part = await standIn.addItem({ nomenclature: "ALTERNATOR", quantity: 0 });
  const dead = await takeBack(part, "SGT Example", { unserviceable: true });
  await admin().post(`/incidents/${dead.id}/settle`, { clientId: newId(), result: "undone" });
  await standIn.enterAs(standIn.unit.maintainer);
  standIn.setOffline(true);
  await syncRound();
  await renderScreen("ItemDetail", { params: { itemId: part.id } });
  await expectShown("Taken off the lost or broken list");
  await expectShown("Older transactions need a connection.");

  standIn.setOffline(false);
  await syncRound();
  await syncRound();
  expect(screen.queryByText("Older transactions need a connection.")).toBeNull();
});
