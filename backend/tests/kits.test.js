import fc from "fast-check";
import { v7 as uuid } from "uuid";
import * as v from "valibot";
import { componentFields, componentsOf, kitWith } from "#domain/kits/list.js";
import { uploadPhoto } from "./access/places.js";
import { change } from "./support/changes.js";
import { startCount } from "./support/counts.js";
import { nextMoment } from "./support/nextMoment.js";
import {
  addComponent,
  apply,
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

describe("the list", () => {
  test("is given with its item, and its components are not stock", async () => {
    expect(await unit.readItem(box)).toMatchObject({
      quantity: 1,
      components: [
        { id: socket.id, nomenclature: "SOCKET 3/4", niin: "012340012", fsc: "5120", quantity: 1 },
        { id: wrench.id, nomenclature: "WRENCH", niin: null, quantity: 12 },
      ],
      serials: [{ short: [] }],
    });
  });

  test("takes a repeated request once, and refuses a second line for one component", async () => {
    const file = { clientId: uuid(), nomenclature: "FILE", quantity: 1 };
    expect([(await addComponent(file)).id, (await addComponent(file)).id]).toEqual([file.clientId, file.clientId]);
    await unit.lead.post(`/items/${box.id}/components`, { nomenclature: "file ", quantity: 2 }).expect(422);
    expect((await unit.readItem(box)).components).toHaveLength(3);
  });

  test("is only for a serialized item", async () => {
    const { id } = await unit.addItem({ category: "tool" });
    await unit.lead.post(`/items/${id}/components`, { nomenclature: "BIT", quantity: 1 }).expect(422);
  });

  test("keeps whatever a name holds", () => {
    const component = fc.record({
      id: fc.uuid(),
      nomenclature: fc.string({ unit: "binary" }).filter((name) => v.is(componentFields.nomenclature, name)),
      niin: fc.constantFrom(null, "012340012"),
      fsc: fc.constantFrom(null, "5120"),
      quantity: fc.integer({ min: 1, max: 9999 }),
      listedAt: fc.constantFrom("2026-01-01T00:00:00.000Z", "2026-02-01T00:00:00.000Z"),
    });
    const isKept = (list) => expect(componentsOf(kitWith("id", list))).toEqual(list);
    fc.assert(fc.property(fc.array(component), isKept), { seed: 1, numRuns: 50 });
  });

  test("leaves no kit short of more than it lists, and the reports for a lead", async () => {
    await apply(check([lacking(socket), lacking(wrench, 5)]));
    await apply(change("kit.edit", { itemId: box.id, set: [{ ...wrench, quantity: 3 }], removeIds: [socket.id] }));
    expect(await shortNow()).toEqual([lacking(wrench, 3)]);
    await apply(change("kit.edit", { itemId: box.id, set: [socket] }), check([lacking(socket), lacking(wrench, 3)]));
    expect(await lostList()).toEqual(["1 SOCKET 3/4: null", "5 WRENCH: null"]);
  });
});

describe("a shortage", () => {
  test("is the holder's, unless it was known at the issue", async () => {
    await apply(check([lacking(wrench, 2)], at(50)), lend("Smith", at(40)));
    const back = bringBack();
    await apply(back, check([lacking(wrench, 3), lacking(socket)], { turnInId: back.clientId }));
    expect(await lostList()).toEqual(["1 SOCKET 3/4: Smith", "1 WRENCH: Smith", "2 WRENCH: null"]);
    expect(await unit.readItem(box)).toMatchObject({
      quantity: 1,
      quantityMissing: 0,
      serials: [{ status: "on_hand" }],
    });
  });

  test.each([
    ["while the kit is out", () => [lend("Smith", at(40))], "Smith"],
    ["soon after an unchecked turn-in", () => [lend("Smith", at(40)), bringBack(at(30))], "Smith"],
    ["after a checked turn-in", () => [lend("Smith", at(40)), bringBack(at(30)), check([], at(29))], null],
    ["days after an unchecked turn-in", () => [lend("Smith", at(4000)), bringBack(at(3000))], null],
  ])("that is found %s is against %s", async (_, before, holder) => {
    await apply(change("kit.edit", { itemId: box.id, removeIds: [socket.id] }));
    await apply(change("kit.edit", { itemId: box.id, set: [socket], ...at(5000) }), ...before());
    await made(unit.maintainer.post(`/serials/${serial.id}/checks`, { short: [lacking(socket)] }));
    expect(await lostList()).toEqual([`1 SOCKET 3/4: ${holder}`]);
  });

  test("is not against someone whose issue was undone, nor of what was listed after the issue", async () => {
    const lent = lend("Smith", at(40));
    await apply(lent, bringBack({ undoes: lent.clientId, isUndo: true }), check([lacking(socket)]), lend("Jones"));
    await nextMoment();
    const file = await addComponent({ nomenclature: "FILE", quantity: 1 });
    await apply(check([lacking(socket), lacking(file)]));
    expect(await lostList()).toEqual(["1 FILE: null", "1 SOCKET 3/4: null"]);
  });

  test("stays when its report is written off, and is not reported again", async () => {
    await apply(check([lacking(socket)]));
    const [{ id }] = await reportsOf();
    await unit.lead.post(`/incidents/${id}/settle`, change("", { result: "written_off", note: "Memo 4" })).expect(200);
    await apply(check([lacking(socket)]));
    expect([await shortNow(), await lostList()]).toEqual([[lacking(socket)], []]);
    const [{ fields }] = (await unit.lead.get(`/items/${box.id}/edits`)).body.edits;
    expect(fields.kit.to).toMatchObject({ note: "Memo 4", events: [{ event: "written_off", quantity: 1 }] });
  });

  test("is not taken for the kit itself when that is lost and turns up", async () => {
    await apply(check([lacking(socket)]));
    await apply(change("incident.report", { itemId: box.id, serialId: serial.id, cause: "lost", note: "Gone" }));
    await apply(bringBack({ unrecorded: true }));
    expect([await lostList(), (await unit.readItem(box)).quantity]).toEqual([["1 SOCKET 3/4: null"], 1]);
  });
});

describe("checks from several phones", () => {
  test.each([
    ["in order", [0, 1]],
    ["the later first", [1, 0]],
  ])("report each shortage once, arriving %s", async (_, order) => {
    await apply(lend("Smith", at(40)));
    const checks = [check([lacking(socket)], at(20)), check([lacking(socket), lacking(wrench, 2)], at(10))];
    await apply(...order.map((place) => ({ ...checks[place], knownShort: [] })));
    expect(await lostList()).toEqual(["1 SOCKET 3/4: Smith", "2 WRENCH: Smith"]);
    await apply(check([lacking(wrench)]));
    expect([await shortNow(), await lostList()]).toEqual([[lacking(wrench)], ["1 WRENCH: Smith"]]);
  });

  test("move a report to whoever had the kit when the component was first missed", async () => {
    const back = bringBack(at(50));
    await apply(lend("Smith", at(60)), back, lend("Jones", at(40)), check([lacking(wrench, 3)], at(10)));
    await apply(check([lacking(wrench, 2)], { turnInId: back.clientId, ...at(50) }));
    expect([await shortNow(), await lostList()]).toEqual([
      [lacking(wrench, 3)],
      ["1 WRENCH: Jones", "2 WRENCH: Smith"],
    ]);
  });

  test("do not reopen what was filled after them", async () => {
    await apply(check([lacking(wrench)], at(30)), fill(wrench, "receipt", at(10)));
    await apply(check([lacking(wrench, 3)], { knownShort: [lacking(wrench)], ...at(20) }));
    expect([await shortNow(), await lostList()]).toEqual([[lacking(wrench, 2)], ["2 WRENCH: null"]]);
  });

  test("go to review when one repeats a shortage that its phone did not see filled", async () => {
    await apply(check([lacking(socket)], at(30)), fill(socket, "found", at(20)));
    const stale = check([lacking(socket)], { knownShort: [lacking(socket)] });
    expect([await push(stale), await shortNow()]).toEqual([["out_of_date"], []]);
    await apply({ ...stale, clientId: uuid(), replaces: stale.clientId });
    expect(await shortNow()).toEqual([lacking(socket)]);
  });

  test("say nothing of components that their list lacked, or that have been removed", async () => {
    const file = await addComponent({ nomenclature: "FILE", quantity: 1, ...at(30) });
    await apply(check([lacking(file)], at(20)), change("kit.edit", { itemId: box.id, removeIds: [socket.id] }));
    await apply(check([lacking(socket), lacking(wrench)], { listedUpTo: wrench.listedAt }));
    expect(await shortNow()).toEqual([lacking(file), lacking(wrench)]);
  });

  test.each([
    ["an unknown component", () => [{ componentId: uuid(), quantity: 1 }]],
    ["more than is listed", () => [lacking(socket, 2)]],
    ["one component twice", () => [lacking(wrench), lacking(wrench)]],
    ["no list", () => undefined],
  ])("are refused with %s", async (_, short) => {
    const { body } = await unit.lead.post(`/serials/${serial.id}/checks`, { short: short() }).expect(422);
    expect(Object.keys(body.details)).toEqual(["short"]);
  });
});

test("the Undo of a turn-in takes back its check", async () => {
  await apply(check([lacking(wrench, 2)], at(50)), lend("Smith", at(40)));
  const back = bringBack(at(30));
  await apply(back, check([lacking(socket)], { turnInId: back.clientId, ...at(30) }));
  await apply(lend("Smith", { undoes: back.clientId, isUndo: true }));
  expect([await shortNow(), await lostList()]).toEqual([[lacking(wrench, 2)], ["2 WRENCH: null"]]);
  await apply(bringBack(), check([lacking(wrench, 2), lacking(socket)]));
  expect(await lostList()).toEqual(["1 SOCKET 3/4: Smith", "2 WRENCH: null"]);
});

test("the Undo of an unserviceable turn-in takes back its check too", async () => {
  const back = bringBack({ unserviceable: true });
  await apply(lend("Smith", at(40)), back, check([lacking(socket)], { turnInId: back.clientId }));
  await apply(change("incident.settle", { incidentId: back.clientId, result: "undone" }));
  expect([await shortNow(), await lostList()]).toEqual([[], []]);
});

test("a component has one photo, apart from its item's", async () => {
  const parent = { itemId: box.id, componentId: socket.id };
  expect(await made(uploadPhoto(unit.maintainer, parent))).toMatchObject(parent);
  await uploadPhoto(unit.maintainer, parent).expect(409);
  await uploadPhoto(unit.maintainer, { ...parent, componentId: uuid() }).expect(404);
  expect((await unit.readItem(box)).photos).toEqual([]);
});

test("a full count's record keeps the loans and the shortages of its finish", async () => {
  const counted = await unit.addItem({ quantity: 1 });
  await apply(lend("Smith"), check([lacking(wrench, 2)]));
  const count = await startCount(unit);
  await count.line(counted, 1).expect(201);
  await count.finish().expect(200);
  await apply(bringBack(), check([]));
  expect((await count.read()).uncounted.find(({ itemId }) => itemId === box.id)).toMatchObject({
    loans: [{ holder: "Smith", serialNumber: "K-1" }],
    shortages: [{ serialNumber: "K-1", nomenclature: "WRENCH", quantity: 2 }],
  });
});

describe("a kit that leaves", () => {
  const transferTo = (toItemId) =>
    change("transfer", { itemId: box.id, serialId: serial.id, toSectionId: unit.sections.b.id, toItemId });

  test("for another section takes its list and its shortages, and a late check follows it", async () => {
    const there = { id: uuid() };
    await apply(check([lacking(socket)], at(30)), transferTo(there.id));
    await apply(check([lacking(socket), lacking(wrench)], at(20)));
    expect((await unit.readItem(there)).components).toEqual((await unit.readItem(box)).components);
    expect(await shortNow(there)).toEqual([lacking(socket), lacking(wrench)]);
    expect((await reportsOf()).map(({ itemId }) => itemId)).toEqual([there.id, there.id]);
  });

  test("joins a list that the other section already has", async () => {
    const there = await unit.addSerialized([], { nomenclature: box.nomenclature, sectionId: unit.sections.b.id });
    const theirs = await made(
      unit.admin.post(`/items/${there.id}/components`, { nomenclature: "wrench", quantity: 6 }),
    );
    await apply(check([lacking(socket), lacking(wrench, 2)]), transferTo(there.id));
    expect(await shortNow(there)).toEqual([lacking(socket), lacking(theirs, 2)]);
    await apply(check([]));
    expect(await lostList()).toEqual([]);
  });

  test("by deletion has its reports written off, and a late check goes to review", async () => {
    await apply(check([lacking(socket)]), change("item.delete", { itemId: box.id }));
    expect([await lostList(), await push(check([lacking(wrench)]))]).toEqual([[], ["item_deleted"]]);
  });
});
