import { requests } from "../database/tables.js";
import { change } from "./support/changes.js";
import {
  apply,
  backend,
  box,
  bringBack,
  check,
  fill,
  kitPerTest,
  lacking,
  lend,
  lostList,
  made,
  push,
  reportsOf,
  serial,
  shortNow,
  socket,
  unit,
  wrench,
} from "./support/kits.js";
import { at } from "./support/shelf.js";

kitPerTest();

describe("filling a shortage", () => {
  let stock;
  beforeEach(async () => {
    stock = await unit.addItem({ category: "tool", quantity: 5 });
    await apply(check([lacking(wrench, 2)], at(30)));
  });
  const fromStock = (fields) => fill(wrench, "stock", { fromItemId: stock.id, ...fields });

  test("from stock takes it off the shelf, and never more than is short", async () => {
    expect(await push(fromStock({ quantity: 2 }), fromStock())).toEqual(["ok", "out_of_date"]);
    expect(await unit.readItem(stock)).toMatchObject({ quantity: 3, quantityOut: 0 });
    expect([await shortNow(), await lostList()]).toEqual([[], []]);
  });

  test("late, moves the stock but not what a check has already seen", async () => {
    await apply(check([lacking(wrench)], at(10)), fromStock(at(20)));
    expect([await shortNow(), (await unit.readItem(stock)).quantity]).toEqual([[lacking(wrench)], 4]);
  });

  test("closes the report that it names, before an older one", async () => {
    await apply(lend("Smith", at(20)), check([lacking(wrench, 3)], at(10)));
    const { id: incidentId } = (await reportsOf()).find(({ holder }) => holder === "Smith");
    await apply(fill(wrench, "found", { incidentId }));
    expect(await lostList()).toEqual(["2 WRENCH: null"]);
  });

  test("by settling its report as found", async () => {
    const [{ id }] = await reportsOf();
    await apply(change("incident.settle", { incidentId: id, result: "found", quantity: 1 }));
    expect([await shortNow(), await lostList()]).toEqual([[lacking(wrench)], ["1 WRENCH: null"]]);
  });
});

describe("a request for what a kit lacks", () => {
  let request;
  const isOpen = async () => (await unit.lead.get("/requests")).body.requests.some(({ id }) => id === request.id);
  const requestNow = () => requests.byId(backend.services.db, unit.organization.id, request.id);
  const editList = (fields) => change("kit.edit", { itemId: box.id, ...fields });
  const editSerial = (fields) => change("serial.update", { serialId: serial.id, ...fields });

  async function settleWrench(result) {
    const { id: incidentId } = (await reportsOf()).find(({ componentId }) => componentId === wrench.id);
    return change("incident.settle", { incidentId, result, note: "Looked for" });
  }

  beforeEach(async () => {
    await apply(check([lacking(wrench, 2), lacking(socket)], at(50)));
    request = await made(
      unit.maintainer.post("/requests", { sectionId: box.sectionId, description: "WRENCH · K-1", quantity: 2 }),
    );
  });

  test.each([
    ["a check", () => check([lacking(socket)])],
    ["a fill", () => fill(wrench, "receipt")],
    ["settling its report", () => settleWrench("found")],
  ])("is in when %s leaves none lacking", async (_, putBack) => {
    await apply(check([lacking(wrench, 1)], at(40)));
    expect(await isOpen()).toBe(true);
    await apply(await putBack());
    expect(await requestNow()).toMatchObject({ state: "in" });
  });

  test.each([
    ["the component is taken off the list", () => editList({ removeIds: [wrench.id] })],
    ["the kit leaves the unit", () => editSerial({ status: "turned_in", note: "Sent back" })],
    ["its item is deleted", () => change("item.delete", { itemId: box.id })],
  ])("is declined, and its author told why, when %s", async (_, end) => {
    await apply(end());
    expect(await requestNow()).toMatchObject({
      state: "declined",
      note: "The kit no longer needs it.",
      deletedAt: null,
    });
  });

  test("stays open through a write-off and the removal of another component", async () => {
    await apply(await settleWrench("written_off"), editList({ removeIds: [socket.id] }));
    expect(await isOpen()).toBe(true);
  });

  test.each([
    ["a new name", () => editList({ set: [{ ...wrench, nomenclature: "SPANNER" }] }), "SPANNER · K-1", "a"],
    ["a new serial number", () => editSerial({ serialNumber: "K-9" }), "WRENCH · K-9", "a"],
    [
      "a transfer",
      (to) => change("transfer", { itemId: box.id, serialId: serial.id, toSectionId: to }),
      "WRENCH · K-1",
      "b",
    ],
    ["its item's move", (to) => change("item.update", { itemId: box.id, sectionId: to }), "WRENCH · K-1", "b"],
  ])("follows %s, and still ends with the shortage", async (_, alter, description, section) => {
    const { id: sectionId } = unit.sections[section];
    await apply(alter(sectionId));
    expect(await requestNow()).toMatchObject({ state: "open", description, sectionId });
    await apply(check([]));
    expect(await isOpen()).toBe(false);
  });

  test("is open again if the check that found it is undone with its turn-in", async () => {
    const back = bringBack();
    await apply(lend("Smith", at(40)), back, check([], { turnInId: back.clientId }));
    expect(await isOpen()).toBe(false);
    await apply(lend("Smith", { undoes: back.clientId, isUndo: true }));
    expect(await isOpen()).toBe(true);
  });
});
