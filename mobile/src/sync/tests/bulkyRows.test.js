import { v7 as uuid } from "uuid";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { change } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";

const backend = backendForFile();
let unit, box, phone;

const addComponent = (nomenclature) => change("component.create", { itemId: box.id, nomenclature, quantity: 1 });

beforeAll(async () => (unit = await newUnit(backend, "Test unit", ["lead"])));

beforeEach(async () => {
  box = await unit.addSerialized([uuid()]);
  phone = openPhone({ server: backend.url, person: unit.lead });
  await phone.syncOnce();
});

const startAgain = () =>
  openPhone({ server: backend.url, person: unit.lead, storage: memoryStorage(phone.storage.values) });

test("a start shows the items before the kits' lists, and saves nothing until those are read", async () => {
  const socket = addComponent("SOCKET");
  await phone.submit(socket);
  await phone.syncOnce();
  const started = startAgain();
  await started.open();
  expect([started.view().item(box.id).id, started.view().state.kit(box.id)]).toEqual([box.id, undefined]);
  const short = [{ componentId: socket.clientId, quantity: 1 }];
  await started.submit(change("kit.check", { serialId: box.serials[0].id, short }));
  expect([started.view().isPartlyRead, started.view().serial(box.serials[0].id).short]).toEqual([false, short]);
});

test("a list that is typed line by line leaves few old copies on the device", async () => {
  for (let count = 0; count < 50; count++) {
    await phone.submit(addComponent(`SOCKET ${count}`));
    await phone.syncOnce();
  }
  const copies = [...phone.storage.values.values()].filter((text) => text.includes("componentText"));
  expect(copies.length).toBeLessThan(15);
  const started = startAgain();
  await started.refresh();
  expect(started.view().state.kit(box.id).componentCount).toBe(50);
});
