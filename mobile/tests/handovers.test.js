import { screen } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { newId } from "../src/platform/ids";
import { lendingWith } from "./support/lending";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const standIn = standInForFile();
const { admin, addTool, lend, takeBack } = lendingWith(standIn);
const HOLDER = "Test mechanic";

async function printedAs(member, handoverId) {
  await standIn.enterAs(member);
  await renderScreen("Handover", { params: { handoverId } });
  await syncRound();
  await press("Print this handover");
  return printAsync.mock.lastCall[0].html.replace(/<[^>]+>|\n/g, " ").replace(/ +/g, " ");
}

/** Three lines are signed for: one stands, one is undone, and one is refused. */
async function signedHandover() {
  const handoverId = newId();
  const lineIds = [newId(), newId(), newId()];
  const tools = [];
  for (const [at, nomenclature] of ["WRENCH", "JACK", "DRILL"].entries()) {
    tools.push(await addTool({ nomenclature, quantity: at < 2 ? 1 : 0 }));
    await Promise.allSettled([lend(tools[at], HOLDER, { clientId: lineIds[at], handoverId })]);
  }
  await admin().post(`/handovers/${handoverId}/signature`, {
    clientId: newId(),
    name: HOLDER,
    path: "M1 1L9 9",
    lineIds,
  });
  await takeBack(tools[1], HOLDER, { undoes: lineIds[1], isUndo: true });
  return handoverId;
}

test("a printed handover marks the line that was undone, and lists the one that was refused", async () => {
  const page = await printedAs(standIn.unit.lead, await signedHandover());
  expect(page).toMatch(/WRENCH 1 EA Issue Test.*JACK 1 EA Issue · Undone/);
  expect(page).toMatch(/1 line was refused.*1 EA · DRILL Refused/);
  expect(screen.getByText("Refused · 1 EA · DRILL")).toBeVisible();
});

test("a member who may not read the review still sees that a signed line was refused", async () => {
  const page = await printedAs(standIn.unit.viewer, await signedHandover());
  expect(page).toMatch(/1 line was refused.*A line that was signed for Refused/);
  expect(page).not.toContain("DRILL");
});

test("a turn-in whose only line is lost is headed as lost", async () => {
  const { id: loanId } = await lend(await addTool(), HOLDER);
  const handoverId = newId();
  await admin().post("/incidents", { clientId: newId(), loanId, cause: "lost", note: "In the field", handoverId });
  expect(await printedAs(standIn.unit.lead, handoverId)).toContain("Reported lost: held by Test mechanic");
  expect(screen.queryByText(/Turned in by/)).toBeNull();
});

test.each([
  ["SignedOut", undefined, /^Search/],
  ["Counter", { mode: "return" }, "Scan or search to turn in"],
])("%s finds a loan by its whole NSN", async (name, params, label) => {
  await lend(await addTool({ fsc: "5120", niin: "010000001" }), HOLDER);
  await lend(await addTool({ nomenclature: "JACK" }), HOLDER);
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen(name, { params });
  await fill({ [screen.getByLabelText(label).props["aria-label"]]: "5120-01-000-0001" });
  expect(await screen.findByText(/WRENCH/)).toBeVisible();
  expect(screen.queryByText(/JACK/)).toBeNull();
});
