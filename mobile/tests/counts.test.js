import { act, fireEvent, screen } from "@testing-library/react-native";
import { newId } from "../src/platform/ids";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const itemOnServer = ({ id }) => standIn.as(standIn.unit.admin).get(`/items/${id}`);

test("a refused count of 8 out of 10 is corrected as the count of then, and leaves a later issue of 3 standing", async () => {
  const { lead } = standIn.unit;
  const { id: itemId } = await standIn.addItem({ quantity: 10, occurredAt: minutesAgo(60) });
  const movement = (fields) => ({ kind: "transaction", clientId: newId(), itemId, ...fields });
  const refused = movement({ type: "adjust", quantity: -2, expected: 10, note: "Counted", occurredAt: minutesAgo(30) });
  const issued = movement({ type: "issue", quantity: 3, toFrom: "Test mechanic", occurredAt: minutesAgo(20) });
  await standIn.as(lead).post("/changes", { changes: [issued, refused] });
  await standIn.enterAs(lead);
  await renderScreen("Reviews");
  await press("Correct and resend");
  expect(screen.getByText(/^This is the count of /)).toBeVisible();
  expect(screen.getByText("Leaves 5 EA on hand")).toBeVisible();
  await press("Confirm adjustment");
  await syncRound();
  expect(await itemOnServer({ id: itemId })).toMatchObject({ quantity: 5, needsRecount: false });
});

test("a count that hides what is expected offers only a number, and a maintainer cannot post it", async () => {
  await standIn.addItem({ nomenclature: "NUT", quantity: 77 });
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("NewCount");
  await press("Hide what is expected", "checkbox");
  await press("Start counting");
  await press("Number: NUT");
  await fill({ "On the shelf (EA)": "70" });
  await press("Save");
  expect(screen.getByText("Counted 70")).toBeVisible();
  expect(screen.queryByText(/77|Matches|−7/)).toBeNull();
  await press("Finish");
  await press("Finish the count");
  expect(screen.getByText("7 EA short · To be adjusted")).toBeVisible();
  expect(screen.getByText("A section lead posts these differences.")).toBeVisible();
});

test("the calendar sets the next date of what is overdue", async () => {
  const item = await standIn.addItem({ nomenclature: "GAUGE", dueOn: "2020-03-31", dueFor: "calibration" });
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen("Due");
  await press("Next date: GAUGE");
  await press(/^Due date: /);
  const [calendar] = screen.UNSAFE_getAllByProps({ mode: "date" });
  await act(async () => fireEvent(calendar, "valueChange", {}, new Date(2999, 0, 1, 23, 30)));
  await press("Save");
  await syncRound();
  expect(await itemOnServer(item)).toMatchObject({ dueOn: "2999-01-01", dueFor: "calibration" });
});
