import { screen } from "@testing-library/react-native";
import { newId } from "../src/platform/ids";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();
const other = () => standIn.as(standIn.unit.lead);
const onServer = ({ id }) => other().get(`/items/${id}`);

async function open(name, params) {
  await standIn.enterAs(standIn.unit.admin);
  await renderScreen(name, { params });
}

async function meanwhile(method, route, fields) {
  await other()[method](route, { clientId: newId(), ...fields });
  await syncRound();
}

async function confirm(label) {
  await press(label);
  await syncRound();
}

test("an open editor shows another's note before it saves, and follows the fields that it left alone", async () => {
  const item = await standIn.addItem({ notes: "Top shelf", location: "A-1" });
  await open("ItemEditor", { itemId: item.id });
  await fill({ Notes: "Top shelf\nBox is torn" });
  await meanwhile("patch", `/items/${item.id}`, { notes: "DO NOT USE", location: "B-2" });
  expect(screen.getByText("Notes, by Test lead: DO NOT USE")).toBeVisible();
  expect(screen.getByLabelText("Location / bin")).toHaveDisplayValue("B-2");
  await confirm("Save");
  expect(screen.getByText("Answer this first.")).toBeVisible();
  expect((await onServer(item)).notes).toBe("DO NOT USE");

  await press("Keep both notes");
  await confirm("Save");
  expect(await onServer(item)).toMatchObject({ notes: "DO NOT USE\nBox is torn", location: "B-2" });
});

test("a serial's editor shows another's note first, and Next date keeps another's date", async () => {
  const item = await standIn.addItem({ category: "serialized" });
  const serial = await other().post(`/items/${item.id}/serials`, { serialNumber: "S1", dueOn: "2020-01-01" });
  const route = `/serials/${serial.id}`;
  await open("SerialEditor", { itemId: item.id, serialId: serial.id });
  await fill({ Notes: "Case is torn" });
  await meanwhile("patch", route, { notes: "DO NOT USE" });
  await confirm("Save");
  expect(screen.getByText("Notes, by Test lead: DO NOT USE")).toBeVisible();
  await press("Keep both notes");
  await confirm("Save");

  await renderScreen("Due", { params: { section: "all" } });
  await press(/^Next date/);
  await meanwhile("patch", route, { dueOn: "2020-06-01" });
  await confirm("Save");
  expect((await onServer(item)).serials).toMatchObject([{ notes: "DO NOT USE\nCase is torn", dueOn: "2020-06-01" }]);
});

test("a section's Rename that was left alone does not bring the old name back", async () => {
  const { admin, sections } = standIn.unit;
  await open("Sections");
  await press("Rename Section B");
  await standIn.as(admin).patch(`/sections/${sections.b.id}`, { name: "Generators" });
  await confirm("Save");
  expect(await screen.findByText("Generators")).toBeVisible();
  expect((await other().get("/sections")).sections.map(({ name }) => name)).toContain("Generators");
});

test("what was typed as a quantity does not block a serialized item", async () => {
  await open("ItemEditor");
  await fill({ Nomenclature: "MULTIMETER", Quantity: "3 ea" });
  await press("Serialized", "radio");
  await confirm("Save");
  expect((await other().get("/items")).items).toMatchObject([{ category: "serialized", quantity: 0 }]);
});

test("a maintainer's note is not blocked by levels that the editor does not show", async () => {
  const item = await standIn.addItem({ minLevel: 9, stockTo: 2 });
  await standIn.enterAs(standIn.unit.maintainer);
  await renderScreen("ItemEditor", { params: { itemId: item.id } });
  await fill({ Notes: "Box is torn" });
  await confirm("Save");
  expect((await onServer(item)).notes).toBe("Box is torn");
});

test("a transfer asks again when a match appears, and can make a new item in its place", async () => {
  const { admin, sections } = standIn.unit;
  const item = await standIn.addItem({ quantity: 5, dueOn: "2020-03-31" });
  await open("Transfer", { itemId: item.id });
  const there = await standIn.addItem({ sectionId: sections.b.id, quantity: 7 });
  await syncRound();
  await confirm("Confirm transfer");
  expect(screen.getByText(/^The earlier date stands, so all of that item/)).toBeVisible();
  await press(/^A new item/, "radio");
  await confirm("Confirm transfer");
  const { items } = await standIn.as(admin).get(`/items?section=${sections.b.id}`);
  expect(items.map(({ id, quantity, dueOn }) => [id === there.id, quantity, dueOn]).sort()).toEqual([
    [false, 1, "2020-03-31"],
    [true, 7, null],
  ]);
});

test("an order, and then its receipt, each ask when another lead got there first", async () => {
  const item = await standIn.addItem({ minLevel: 5 });
  const orderId = newId();
  await open("Reorder");
  await press("Select all");
  await press("Mark 1 as ordered");
  await meanwhile("post", "/orders", { id: orderId, itemId: item.id, quantity: 10 });
  await confirm("Confirm the order");
  expect(screen.getByText("WASHER,FLAT: 10 EA due in · Test lead")).toBeVisible();
  await press("Leave it out");

  await press("On order", "radio");
  await press("Receive WASHER,FLAT");
  await fill({ Quantity: "8" });
  await meanwhile("post", "/transactions", { type: "receive", itemId: item.id, quantity: 8, orderId });
  await confirm("Confirm receipt");
  expect(screen.getByText("This is 6 EA more than is due in on this order.")).toBeVisible();
  expect((await onServer(item)).quantity).toBe(8);

  await press("This is another delivery");
  await fill({ Quantity: "2" });
  await confirm("Confirm receipt");
  expect((await onServer(item)).quantity).toBe(10);
  expect(await screen.findByText("Nothing is on order")).toBeVisible();
});
