import { labelCode } from "@benchstock/domain/labelCodes.js";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { newId } from "../src/platform/ids";
import { storage } from "../src/platform/storage";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();
const JOB = /^Work order/;

const asAdmin = () => standIn.as(standIn.unit.admin);
const labelOf = ({ id }) => labelCode(standIn.unit.organization.id, "item", id);
const lineOf = (name) => within(screen.getAllByLabelText(name)[0]);

afterEach(() => jest.restoreAllMocks());

/** A handheld scanner with no field in use: the unseen one keeps all that it was sent. */
function handheldScanner() {
  let text = "";
  return async (...codes) => {
    const catcher = screen.getByTestId("handheld-scanner", { includeHiddenElements: true });
    await act(async () => {
      for (const code of codes) catcher.props.onSubmitEditing({ nativeEvent: { text: (text += code) } });
    });
  };
}

test("parts and an overdue tool go out together, whichever field the scanner types into", async () => {
  const nuts = await standIn.addItem({ nomenclature: "NUT", unitOfIssue: "HD", quantity: 2 });
  const gauge = await standIn.addItem({ nomenclature: "GAUGE", category: "tool", quantity: 1, dueOn: "2020-01-01" });
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("Counter");
  const scan = handheldScanner();

  await scan(labelOf(nuts), labelOf(nuts), labelOf(nuts));
  expect(screen.getByText("Leaves 1.97 HD (197 pieces)")).toBeVisible();
  await press("Issue 1 line");
  expect(screen.getAllByText("Enter the person's name.")[0]).toBeVisible();

  await fill({ "Issued to": "Test mechanic" });
  for (const text of ["WO-1", `WO-1${labelOf(gauge)}`]) fireEvent.changeText(screen.getByLabelText(JOB), text);
  await act(async () => fireEvent(screen.getByLabelText(JOB), "submitEditing"));
  await press("Issue 2 lines");
  expect(lineOf("GAUGE").getByText("Confirm that you know it is overdue.")).toBeVisible();
  await press("Issue it though overdue", "checkbox");

  const full = jest.spyOn(storage, "setMany").mockRejectedValue(new Error("database or disk is full"));
  await press("Issue 2 lines");
  expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
  full.mockRestore();
  await press("Issue 2 lines");
  expect(await screen.findByRole("button", { name: "Undo" })).toBeVisible();
  expect(screen.getByLabelText("Issued to")).toHaveDisplayValue("");

  await syncRound();
  const { transactions } = await asAdmin().get("/transactions?type=issue");
  const { handoverId } = transactions[0];
  expect(transactions).toMatchObject([
    { itemId: gauge.id, toFrom: "Test mechanic", jobRef: "WO-1", pastDueOn: "2020-01-01", handoverId },
    { itemId: nuts.id, quantity: 0.03, handoverId },
  ]);
  expect((await asAdmin().get("/signed-out")).holdings[0].dueAt).toEqual(expect.any(String));
});

test("nine digits that are scanned into the empty job field are the job, unless they are a NIIN here", async () => {
  await standIn.addItem({ nomenclature: "NUT", niin: "010000001", quantity: 2 });
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("Counter");
  // A scanner's Enter comes at once, however long this machine takes to draw.
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now());
  for (const digits of ["010000001", "270100045"]) {
    fireEvent.changeText(screen.getByLabelText(JOB), digits);
    await act(async () => fireEvent(screen.getByLabelText(JOB), "submitEditing"));
  }
  clock.mockRestore();
  expect(await screen.findByRole("button", { name: "Issue 1 line" })).toBeVisible();
  expect(screen.getByLabelText(JOB)).toHaveDisplayValue("270100045");
  expect(screen.queryByText(/^Nothing here is numbered/)).toBeNull();
});

test("a person returns all that they hold but one, with one of three broken, and the log shows one handover", async () => {
  const lent = { type: "issue", toFrom: "Test mechanic", jobRef: "WO-1" };
  const tools = [];
  for (const [nomenclature, quantity] of Object.entries({ SOCKET: 3, JACK: 1 })) {
    tools.push(await standIn.addItem({ nomenclature, category: "tool", quantity }));
    await asAdmin().post("/transactions", { ...lent, clientId: newId(), itemId: tools.at(-1).id, quantity });
  }
  await standIn.enterAs(standIn.unit.maintainer);
  const navigation = await renderScreen("Counter", { params: { mode: "return" } });

  await press("Test mechanic · 2", "checkbox");
  await press("Include JACK", "checkbox");
  await press(/^SOCKET/);
  await press("Broken", "checkbox");
  await press("Turn in 2 lines");
  expect(screen.getByText("Say why, in at least 3 characters.")).toBeVisible();
  await fill({ "What happened?": "Cracked" });
  await press("Turn in 2 lines");
  await syncRound();

  const [socket, jack] = await Promise.all(tools.map(({ id }) => asAdmin().get(`/items/${id}`)));
  expect(socket).toMatchObject({ quantity: 2, quantityOut: 0, quantityMissing: 1 });
  expect(jack).toMatchObject({ quantity: 0, quantityOut: 1 });
  await act(async () => navigation.navigate("Transactions"));
  const handover = within(await screen.findByRole("button", { name: /Turned in by Test mechanic/ }));
  for (const line of ["2 EA · SOCKET", "1 EA · SOCKET · Broken"]) expect(handover.getByText(line)).toBeVisible();
});
