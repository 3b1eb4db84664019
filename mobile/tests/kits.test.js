import { newId } from "../src/platform/ids";
import { expectShown, lendingWith } from "./support/lending";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();
const { admin, addSerials } = lendingWith(standIn);

test("filling all of a shortage ends the requests for it, and filling a part does not", async () => {
  const { lead, maintainer } = standIn.unit;
  const [kit, serial] = await addSerials("K-1");
  const componentId = newId();
  await admin().patch(`/items/${kit.id}/components`, {
    set: [{ id: componentId, nomenclature: "PLIERS", quantity: 2 }],
  });
  await admin().post(`/serials/${serial.id}/checks`, { short: [{ componentId, quantity: 2 }] });
  const ask = (member, description) =>
    standIn.as(member).post("/requests", { sectionId: kit.sectionId, description, quantity: 2 });
  await ask(lead, "PLIERS · K-1");
  await ask(maintainer, "PLIERS · K-1");
  const another = await ask(maintainer, "PLIERS · K-2");
  await standIn.enterAs(lead);
  await renderScreen("Reorder", { params: { list: "kits" } });
  await expectShown("Requested");

  await press(/^Fill · PLIERS/);
  await fill({ Quantity: "1" });
  await press("Put it in the kit");
  await syncRound();
  expect((await admin().get("/requests")).requests).toHaveLength(3);

  await press(/^Fill · PLIERS/);
  await press("Put it in the kit");
  await syncRound();
  expect((await admin().get("/requests")).requests).toMatchObject([{ id: another.id }]);
});
