import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { press, renderScreen } from "./support/render";
import { standInForFile } from "./support/standIn";

const standIn = standInForFile();

test("a tablet has the menu at its side, and a table that sorts and opens an item beside it", async () => {
  const tablet = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  Dimensions.set({ window: tablet, screen: tablet });
  await standIn.addItem({ nomenclature: "BELT,V", quantity: 2 });
  await standIn.addItem({ nomenclature: "FUSE,CARTRIDGE", quantity: 30 });
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("Dashboard");
  await press("Inventory");
  fireEvent(await screen.findByTestId("table"), "layout", { nativeEvent: { layout: { width: 900 } } });
  await press("Sort by On hand");
  expect(screen.getAllByText(/^\d+ EA$/).map(({ children }) => children.join(""))).toEqual(["30 EA", "2 EA"]);
  await press(/BELT,V/, "row");
  expect(screen.getByRole("heading", { name: "2 EA" })).toBeVisible();
  await press("Close Item");
  expect(screen.queryByRole("heading", { name: "2 EA" })).toBeNull();
});
