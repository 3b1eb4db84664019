import { screen } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import { i18n } from "../src/i18n";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile } from "./support/standIn";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

const standIn = standInForFile();

test("an item's label prints offline, from edge to edge on label stock and within margins on plain paper", async () => {
  const item = await standIn.addItem({ nomenclature: "NUT <b>", fsc: "5310", niin: "010000001", location: "A-1" });
  await standIn.enterAs(standIn.unit.viewer);
  standIn.setOffline(true);
  await renderScreen("ItemDetail", { params: { itemId: item.id } });
  await press("Print label");
  await press("Print 1 label");
  const [{ html, ...layout }] = printAsync.mock.lastCall;
  expect(html).toMatch(/<svg.*NUT &[^;]+;b&.*5310-01-000-0001.*Bin A-1/);
  expect(layout).toMatchObject({ width: 612, height: 792, margins: { top: 0, left: 0 } });

  await press(/^Paper:/);
  await press("Plain paper, to cut out", "radio");
  await press("Print 1 label");
  expect(printAsync.mock.lastCall[0].margins.top).toBe(36);
  expect(screen.getByText("1 sheet")).toBeVisible();
});

test("sheets and labels open on the section that was chosen, and bin D-1 is not D-10", async () => {
  const sectionId = standIn.unit.sections.b.id;
  for (const location of ["D-1", "D-10", "D-14"]) await standIn.addItem({ sectionId, location });
  await standIn.enterAs(standIn.unit.lead);
  await renderScreen("Due", { params: { section: sectionId } });
  await press(/^Print/);
  await press(/^Labels/);
  expect(screen.getByRole("button", { name: "Print 3 labels" })).toBeVisible();
  await fill({ [i18n.t("labels.narrow")]: "d-1" });
  expect(screen.getByRole("button", { name: "Print 1 label" })).toBeVisible();
});
