import { randomUUID } from "node:crypto";
import { labelCode } from "#domain/labelCodes.js";
import { button, dialog, eventually, expectAccessible, field, screenshot, setUpApp, text } from "./support/index.js";
import { handheldScanner } from "./support/scanner.js";

const app = setUpApp();

const at = (minutes) => ({ occurredAt: new Date(Date.now() - minutes * 60_000).toISOString() });
const checkbox = (page, name) => page.getByRole("checkbox", { name, exact: true });

async function newShop() {
  const org = await app.api.createOrganization();
  const post = (route, fields) => app.api.call(org.admin, "POST", route, { clientId: randomUUID(), ...fields });
  const move = (type, { id }, toFrom, fields) =>
    post("/transactions", { type, itemId: id, quantity: 1, toFrom, jobRef: "WO-1", ...fields });
  async function standing({ id }) {
    const { quantity, quantityOut, quantityMissing, needsRecount } = await app.api.call(
      org.admin,
      "GET",
      `/items/${id}`,
    );
    return [quantity, quantityOut, quantityMissing, needsRecount];
  }
  return {
    org,
    post,
    move,
    add: (nomenclature, category, quantity) =>
      app.api.createItem(org, { nomenclature, category, quantity, location: "A-1", ...at(600) }),
    expectStanding: (item, expected) => eventually(async () => expect(await standing(item)).toEqual(expected)),
    async count(lines, scope) {
      const { id } = await post("/counts", { sectionId: org.main.id, scope });
      for (const [item, counted] of lines) await post(`/counts/${id}/lines`, { itemId: item.id, counted, ...at(20) });
      await post(`/counts/${id}/finish`);
      return id;
    },
  };
}

test("a lead posts a count offline, and then explains each tool that turned up", async () => {
  const { org, add, move, count, expectStanding } = await newShop();
  const [socket, hammer, pliers] = [
    await add("SOCKET", "tool", 3),
    await add("HAMMER", "tool", 2),
    await add("PLIERS", "tool", 3),
  ];
  const nuts = await add("NUT", "bench_stock", 10);
  for (const tool of [socket, hammer, pliers]) await move("issue", tool, "SGT Example", at(60));
  await move("turn_in", pliers, "Example J", { unrecorded: true, ...at(40) });
  const countId = await count([
    [socket, 3],
    [hammer, 2],
    [pliers, 3],
    [nuts, 900],
  ]);

  const device = await app.open(org.admin, { address: `/counts/${countId}` });
  const { page } = device;
  await button(page, "It is theirs · SGT Example · SOCKET").waitFor();
  await device.goOffline();
  await screenshot(page, "shelf-post");
  await expectAccessible(page);
  await button(page, "It is theirs · SGT Example · SOCKET").click();
  await checkbox(page, "Leave out · NUT").click();
  await field(page, "Reason").fill("Monthly count");
  await button(page, "Post the differences").click();
  await button(page, "Post the differences").waitFor({ state: "detached" });
  await device.goOnline();
  await expectStanding(socket, [3, 0, 0, false]);
  await expectStanding(nuts, [10, 0, 0, true]);
  await expectStanding(hammer, [1, 1, 0, true]);

  await page.goto(`/items/${hammer.id}`);
  await button(page, "Explain").click();
  await text(page, "Came back unrecorded").waitFor();
  await screenshot(page, "shelf-to-explain");
  await expectAccessible(page);
  await button(page, "It is theirs · SGT Example · PLIERS").click();
  await button(page, "It is an extra · HAMMER · 1 EA").click();
  await button(dialog(page), "Confirm").click();
  await text(page, "Nothing needs explaining").waitFor();
  await expectStanding(pliers, [3, 0, 0, false]);
  await expectStanding(hammer, [2, 1, 0, false]);
});

test("at the Counter a lost drill is found, and Undo takes back a return with its report", async () => {
  const { org, add, move, post, expectStanding } = await newShop();
  const [drill, socket, hammer] = [
    await add("DRILL", "tool", 1),
    await add("SOCKET", "tool", 3),
    await add("HAMMER", "tool", 2),
  ];
  await post("/incidents", {
    loanId: (await move("issue", drill, "SGT Example")).id,
    cause: "lost",
    note: "In the field",
  });
  for (const tool of [socket, hammer]) await move("issue", tool, "SPC Sample");

  const { page } = await app.open(await app.api.addMember(org), { address: "/counter?mode=return" });
  await text(page, "SPC Sample · 2").waitFor();
  const scan = await handheldScanner(page);
  await scan(labelCode(org.id, "item", drill.id));
  await text(page, "DRILL is recorded as lost.").waitFor();
  await screenshot(page, "shelf-counter-found");
  await button(page, "It is found").click();
  await expectStanding(drill, [1, 0, 0, false]);

  await text(page, "SPC Sample · 2").click();
  const line = page.getByRole("listitem", { name: "HAMMER" });
  await line.getByRole("button", { name: "HAMMER" }).click();
  await checkbox(line, "Broken").click();
  await field(page, "What happened?").fill("Split handle");
  await button(page, "Turn in 2 lines").click();
  await expectStanding(hammer, [1, 0, 1, false]);
  await button(page, "Undo").click();
  await expectStanding(hammer, [1, 1, 0, false]);
  await expectStanding(socket, [2, 1, 0, false]);
});

test("a count asks again if stock moves under its number box, and the rest of the serials are present", async () => {
  const { org, add, move, post, expectStanding } = await newShop();
  const [socket, meter] = [await add("SOCKET", "tool", 8), await add("METER", "serialized", 0)];
  for (const number of ["M1", "M2", "M3", "M4"]) await app.api.createSerial(org, meter, number);
  const { id: countId } = await post("/counts", { sectionId: org.main.id, scope: "shift" });

  const { page } = await app.open(org.admin, { address: `/counts/${countId}` });
  await button(page, "Number: SOCKET").click();
  await field(page, "On the shelf (EA)").fill("8");
  await move("issue", socket, "SGT Example", { quantity: 3 });
  await text(page, "The record moved from 8 to 5 while this was open. Check your count.").waitFor();
  await button(dialog(page), "Save").click();
  await text(page, "Check your count against the stock that has just moved.").waitFor();
  await screenshot(page, "shelf-number-box");
  await button(dialog(page), "Checked").click();
  await field(page, "On the shelf (EA)").fill("5");
  await button(dialog(page), "Save").click();

  await checkbox(page, "M2").click();
  await button(page, "The rest are present: A-1").click();
  await text(page, "Counted 4").waitFor();
  await button(page, "Finish").click();
  await text(page, "No differences").waitFor();
  await button(page, "Finish the count").click();
  await eventually(async () =>
    expect((await app.api.call(org.admin, "GET", `/counts/${countId}`)).state).toBe("finished"),
  );
  await expectStanding(meter, [4, 0, 0, false]);
  await expectStanding(socket, [5, 3, 0, false]);
});
