import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { sendImport } from "../src/services/imports";
import { press, renderScreen } from "./support/render";
import { standInForFile } from "./support/standIn";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
// Only a phone can send a file by its address. The browser tests send real ones.
jest.mock("../src/services/imports", () => ({
  ...jest.requireActual("../src/services/imports"),
  sendImport: jest.fn(),
}));

const standIn = standInForFile();

const ANSWER = {
  ...{ rowsRead: 2, itemCount: 1, serialCount: 0, totalQuantity: 4, headerRow: 1, warnings: [] },
  ...{ version: 7, changed: [], same: [], possiblySame: [] },
  questions: [{ id: "unit", kind: "unit", options: ["EA", "BX"], answer: "EA", row: 2, count: 1 }],
  columns: [
    { index: 0, heading: "Item", field: "nomenclature" },
    { index: 1, heading: "Have", field: null },
  ],
  preview: [{ row: 2, nomenclature: "BOLT", category: "bench_stock", quantity: 4, unitOfIssue: "EA" }],
  problems: [{ row: 3, column: "Item", message: "This row has no item name." }],
};

async function chooseFile(size, answer = ANSWER) {
  sendImport.mockReset().mockResolvedValue(answer);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "list.csv", uri: "file:///list.csv", size }] });
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen("Import");
  await press("Choose a file");
}

test("a lead previews a file, corrects a column and a unit, and confirms again after a lost connection", async () => {
  await chooseFile(100);
  for (const shown of ["BOLT", "Row 3 · Item", "Left out: Have"]) expect(await screen.findByText(shown)).toBeVisible();
  await press("Change");
  await press("Have: Leave out");
  await press("Quantity", "radio");
  await press("Unit where none is given: EA, each");
  await press("BX, box", "radio");
  expect(sendImport.mock.calls.map(([, { commit }]) => commit)).toEqual([undefined, undefined, undefined]);

  sendImport.mockRejectedValueOnce({ status: 0 });
  await press("Import 1 item");
  expect(await screen.findByText(/Importing again does only the rest/)).toBeVisible();
  await press("Import 1 item");
  expect(await screen.findByText("Imported into Main")).toBeVisible();
  expect(sendImport.mock.lastCall[1]).toMatchObject({
    file: { uri: "file:///list.csv" },
    sectionId: standIn.unit.sections.a.id,
    columns: { nomenclature: 0, quantity: 1 },
    answers: { unit: "BX" },
    seenVersion: 7,
    commit: true,
  });
});

test("an import whose rows went to another section does not name the chosen one", async () => {
  const question = { id: "section:B", kind: "section", options: [standIn.unit.sections.b.id], row: 2, count: 1 };
  await chooseFile(100, { ...ANSWER, questions: [{ ...question, answer: question.options[0] }] });
  await press("Import 1 item");
  expect(await screen.findByText("Imported into each row's section")).toBeVisible();
});

test("a change is unticked, and one that may undo newer work starts so", async () => {
  const changes = [
    { id: "change:2:minLevel", answer: "file", field: "minLevel", from: 1, to: 2 },
    { id: "change:2:notes", answer: "app", field: "notes", from: "DO NOT USE", to: "Old", isConflict: true },
  ];
  await chooseFile(100, { ...ANSWER, itemCount: 0, preview: [], changed: [{ ...ANSWER.preview[0], changes }] });
  expect(await screen.findByRole("checkbox", { name: /DO NOT USE/ })).not.toBeChecked();
  await press(/Minimum level: 1 → 2/, "checkbox");
  expect(sendImport.mock.lastCall[1].answers).toEqual({ "change:2:minLevel": "app" });
});

test("a file past the limit is refused without being sent", async () => {
  await chooseFile(21 * 1024 * 1024);
  expect(await screen.findByText(/larger than 20 MB/)).toBeVisible();
  expect(sendImport).not.toHaveBeenCalled();
});

test("a maintainer is told that importing is not theirs", async () => {
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("Import");
  expect(screen.getByText(/Your role does not allow this/)).toBeVisible();
});
