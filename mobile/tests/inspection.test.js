import { screen } from "@testing-library/react-native";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { submitChange } from "../src/actions/queue";
import { newId } from "../src/platform/ids";
import { wrap } from "../src/screens/inspection/sheets/layout";
import { press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const standIn = standInForFile();
const addTool = (fields) => standIn.addItem({ nomenclature: "WRENCH", category: "tool", quantity: 5, ...fields });
const issueOf = (item, toFrom, fields) => ({
  ...{ kind: "transaction", clientId: newId(), type: "issue", quantity: 1, jobRef: "WO-1" },
  ...{ itemId: item.id, toFrom, ...fields },
});
const lend = (...loan) => standIn.as(standIn.unit.admin).post("/transactions", issueOf(...loan));

async function printed(title) {
  await press(`Print: ${title}`);
  return printAsync.mock.lastCall[0].html.replaceAll("\n", " ");
}

test("Signed out groups by person, oldest first, with queued loans, and leads to the turn-in", async () => {
  const tool = await addTool();
  await lend(tool, "Test driver", { occurredAt: "2021-01-01" });
  await lend(tool, "Test mechanic", { occurredAt: "2020-01-01", jobRef: "WO-OLD", quantity: 2 });
  await standIn.enterAs(standIn.unit.maintainer);
  standIn.setOffline(true);
  await submitChange(issueOf(tool, "test  MECHANIC", { jobRef: "WO-NEW" }));
  await renderScreen("SignedOut");

  const shown = screen.getAllByText(/^test +(mechanic|driver)$|WO-/i).map(({ props }) => props.children);
  expect(shown.map((line) => line.replace(" · Main", ""))).toEqual([
    "Test mechanic",
    "2 EA · WO-OLD",
    "1 EA · WO-NEW",
    "Test driver",
    "1 EA · WO-1",
  ]);
  await press("Turn in · WRENCH · 2 EA · Test mechanic");
  expect(screen.getByLabelText("Turned in by")).toHaveDisplayValue("Test mechanic");
  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("2");
});

test("Signed out opens on a section, and offers a viewer no turn-in", async () => {
  const { sections, viewer } = standIn.unit;
  await lend(await addTool(), "Test driver");
  await lend(await addTool({ sectionId: sections.b.id }), "Test mechanic");
  await standIn.enterAs(viewer);
  await renderScreen("SignedOut", { params: { section: sections.b.id } });
  expect(screen.getByText("Test mechanic")).toBeVisible();
  expect(screen.queryByText(/^(Test driver|Turn in)$/)).toBeNull();
});

test("a sheet holds only its section, keeps text as text, and lists what is unsettled", async () => {
  const { sections, lead } = standIn.unit;
  const tool = await addTool({ nomenclature: "<script>X</script>" });
  await addTool({ nomenclature: "ELSEWHERE", sectionId: sections.b.id });
  await expect(lend(tool, "Test driver", { quantity: 9 })).rejects.toMatchObject({ status: 409 });
  await standIn
    .as(lead)
    .post("/incidents", { clientId: newId(), itemId: tool.id, cause: "broken", quantity: 2, note: "Bent" });
  await standIn.enterAs(lead);
  await renderScreen("Sheets");
  const html = await printed("Inventory by bin");
  expect(html.replace(/<[^>]+>/g, " ")).toMatch(/Out +Lost or +broken +Count.* EA +3 +2 /);
  expect(html).toContain("* &#60;script&#62;X");
  expect(html).toMatch(/Unsettled: 1.*Refused, not in the figures.*Test driver/);
  expect(html).not.toMatch(/<script|ELSEWHERE|Others.+ refused/);
});

test("a difference that waits to be posted is marked on the sheet", async () => {
  const { lead, sections } = standIn.unit;
  const item = await standIn.addItem({ quantity: 10 });
  const post = (route, fields) => standIn.as(lead).post(route, { clientId: newId(), ...fields });
  const count = await post("/counts", { sectionId: sections.a.id });
  await post(`/counts/${count.id}/lines`, { itemId: item.id, counted: 7 });
  await post(`/counts/${count.id}/finish`);
  await standIn.enterAs(lead);
  await renderScreen("Sheets");
  expect(await printed("Inventory by bin")).toMatch(/Unsettled: 1.*\* WASHER.*Counted, not in the figures.*3 EA short/);
});

test("the signed-out sheet says what is overdue", async () => {
  await lend(await addTool(), "Test driver", { occurredAt: "2020-01-01", dueAt: "2020-01-05T12:00:00Z" });
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen("Sheets");
  expect((await printed("Signed-out list")).replace(/<[^>]+>/g, " ")).toMatch(/Due +back.*Test +driver.*Overdue/);
});

test("a sheet says when its printer cannot see everyone's refusals, and can be shared as a PDF", async () => {
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("Sheets");
  await syncRound();
  expect(await printed("Low-stock list")).toMatch(/Page 1 of 1.*Others.+ refused.*No item is at or below/);

  printToFileAsync.mockRejectedValueOnce(new Error("Test fault")).mockResolvedValue({ uri: "file:///sheet.pdf" });
  await press("Share PDF: Serial register");
  await press("Retry");
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///sheet.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("a cell's text is broken to its width, and nothing is lost", () => {
  expect(wrap("RIFLE,5.56 MILLIMETER-X ABCDEFGHIJKLM", 11)).toEqual([
    "RIFLE,5.56",
    "MILLIMETER-",
    "X ABCDEFGHI",
    "JKLM",
  ]);
});
