import { screen } from "@testing-library/react-native";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();

async function openIssueOf(fields) {
  const item = await standIn.addItem({ nomenclature: "NUT,PLAIN", quantity: 5, ...fields });
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("Issue", { params: { itemId: item.id } });
  return item;
}

test("four nuts from stock that comes by the hundred are four, and half a nut is refused", async () => {
  const item = await openIssueOf({ unitOfIssue: "HD", fsc: "5310", niin: "010000001" });
  expect(screen.getByText(/^5310-01-000-0001 · 5 HD \(500 pieces\) on hand/)).toBeVisible();
  expect(screen.getByText("Leaves 4.99 HD (499 pieces) on hand")).toBeVisible();

  await press("Hundreds", "radio");
  expect(screen.getByText("Quantity (HD, hundred)")).toBeVisible();
  expect(screen.getByText("Leaves 4 HD (400 pieces) on hand")).toBeVisible();
  await press("Pieces", "radio");

  await fill({ Quantity: "3.5", "Issued to": "Test mechanic" });
  await press("Confirm issue");
  expect(screen.getByText("Enter a whole number of pieces.")).toBeVisible();
  await fill({ Quantity: "3" });
  await press("One more");
  await press("Confirm issue");
  await syncRound();
  expect((await standIn.as(standIn.unit.admin).get(`/items/${item.id}`)).quantity).toBe(4.96);
});

test("gloves go by the pair unless pieces are chosen", async () => {
  await openIssueOf({ unitOfIssue: "PR" });
  expect(screen.getByText("Leaves 4 PR (8 pieces) on hand")).toBeVisible();
  await press("Pieces", "radio");
  expect(screen.getByText("Leaves 4.5 PR (9 pieces) on hand")).toBeVisible();
});

test("a transfer and an adjustment of stock that comes by the hundred go by the piece", async () => {
  const { id: itemId } = await standIn.addItem({ unitOfIssue: "HD", quantity: 5 });
  await standIn.enterAs(standIn.unit.admin);
  await renderScreen("Transfer", { params: { itemId } });
  await fill({ Quantity: "30" });
  expect(screen.getByText("Leaves 4.7 HD (470 pieces) on hand")).toBeVisible();
  await renderScreen("Adjust", { params: { itemId } });
  await fill({ "Counted quantity": "437" });
  expect(screen.getByText("Leaves 4.37 HD (437 pieces) on hand")).toBeVisible();
});

test("a count tells two nuts of one name apart, and takes their number in pieces", async () => {
  const nut = { nomenclature: "NUT", niin: "010000001", unitOfIssue: "HD", quantity: 5 };
  await standIn.addItem({ ...nut, partNumber: "P-1", shopName: "Fine" });
  await standIn.addItem({ ...nut, partNumber: "P-2", shopName: "Coarse" });
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("NewCount");
  await press("Start counting");
  expect(await screen.findByText("01-000-0001 · P-1")).toBeVisible();
  await press("Number: NUT · Coarse · P-2");
  await fill({ "On the shelf (pieces)": "437" });
  await press("Save");
  expect(screen.getByText("Counted 437 pcs (−63)")).toBeVisible();
});
