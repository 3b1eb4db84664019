import { idOfName } from "#domain/custody.js";
import { labelCode } from "#domain/labelCodes.js";
import { button, eventually, expectAccessible, field, screenshot, setUpApp, text } from "./support/index.js";
import { printedBy } from "./support/printing.js";
import { handheldScanner } from "./support/scanner.js";
import { tapCounter } from "./support/taps.js";

const PEOPLE = [..."ABCDEFGH"].map((letter) => `Test mechanic ${letter}`);
const TOOLS = ["WRENCH,TORQUE", "HAMMER,HAND", "PLIERS,SLIP JOINT"];
const PARTS = ["WASHER,FLAT", "BOLT,MACHINE", "GASKET", "PIN,COTTER", "CLAMP,HOSE", "FILTER ELEMENT"];

const app = setUpApp();

async function newShop() {
  const org = await app.api.createOrganization();
  const stock = (names, fields) =>
    Promise.all(names.map((nomenclature, at) => app.api.createItem(org, { nomenclature, ...fields(at) })));
  for (const name of PEOPLE) await app.api.call(org.admin, "POST", "/people", { name, clientId: crypto.randomUUID() });
  return {
    org,
    tools: await stock(TOOLS, (at) => ({ category: "tool", quantity: 8, niin: `01000000${at}`, location: `T${at}` })),
    parts: await stock(PARTS, () => ({ quantity: 50 })),
    get: (route) => app.api.call(org.admin, "GET", route),
    labelOf: ({ id }) => labelCode(org.id, "item", id),
  };
}

/** A device on the Dashboard. `taps()` gives how many the page has had since it was last asked. */
async function openClerk({ org }, options) {
  const device = await app.open(org.admin, options);
  const { page } = device;
  await button(page, "9 Items").waitFor();
  return { ...device, taps: await tapCounter(page), scan: await handheldScanner(page) };
}

const lineOf = (page, name) => page.getByRole("listitem", { name, exact: true });

async function confirm(page, label) {
  await button(page, label).click();
  await page.getByRole("list", { name: "The list" }).waitFor({ state: "detached" });
}

const choosePerson = (page, name) => button(page, name).click();
const openLine = (page, name) => lineOf(page, name).getByRole("button", { name }).click();

test.each(["online", "offline"])("a morning at the counter takes fewer taps than a paper log, %s", async (state) => {
  const shop = await newShop();
  const { page, taps, scan, goOffline, goOnline } = await openClerk(shop);
  if (state === "offline") await goOffline();

  await button(page, "Counter").click();
  for (const [at, name] of PEOPLE.entries()) {
    await choosePerson(page, name);
    await page.locator('input[aria-label^="Work order"]:focus').waitFor();
    await page.keyboard.type(`WO-${at}`);
    for (const tool of shop.tools) await scan(shop.labelOf(tool));
    await confirm(page, "Issue 3 lines");
  }
  const toDraw = await taps();

  // Everyone holds the same three tools, which is the most that a scan can have to ask.
  await page.getByRole("radio", { name: "Turn-in" }).click();
  for (const name of PEOPLE) {
    for (const tool of shop.tools) await scan(shop.labelOf(tool));
    if (name !== PEOPLE.at(-1)) await lineOf(page, "Whose is it?").first().getByRole("button", { name }).click();
    if (name === PEOPLE[0]) await screenshot(page, "counter-turn-in");
    await confirm(page, "Turn in 3 lines");
  }
  const toReturn = await taps();

  await page.getByRole("radio", { name: "Issue" }).click();
  await choosePerson(page, PEOPLE[0]);
  await button(page, "WO-0").click();
  await field(page, "Scan or search").click();
  for (const name of PARTS) {
    await page.keyboard.type(name.slice(0, 5));
    await page
      .getByRole("group", { name: "Found" })
      .getByRole("button", { name: name.split(",")[0] })
      .click();
  }
  const { y: footer } = await page.getByRole("region", { name: "Actions" }).boundingBox();
  const last = await lineOf(page, PARTS[0]).boundingBox();
  expect(last.y + last.height).toBeLessThan(footer);
  await screenshot(page, "counter-six");
  await confirm(page, "Issue 6 lines");
  const forParts = await taps();

  expect({ toDraw, toReturn, forParts }).toEqual({ toDraw: 17, toReturn: 16, forParts: 11 });
  await goOnline();
  const { transactions } = await eventually(async () => {
    const log = await shop.get("/transactions?q=WO-");
    expect(log.transactions).toHaveLength(54);
    return log;
  });
  const toolLines = transactions.filter(({ loanId }) => loanId);
  const expected = PEOPLE.flatMap((name, at) => Array(6).fill(`${name} WO-${at}`));
  expect(toolLines.map(({ toFrom, jobRef }) => `${toFrom} ${jobRef}`).sort()).toEqual(expected);
  expect(new Set(transactions.map(({ handoverId }) => handoverId)).size).toBe(17);
  expect((await shop.get("/signed-out")).holdings).toEqual([]);
});

test("eight people draw their usual three tools with no scanner in 25 taps", async () => {
  const shop = await newShop();
  const post = (line) =>
    app.api.call(shop.org.admin, "POST", "/transactions", { ...line, quantity: 1, clientId: crypto.randomUUID() });
  for (const [at, toFrom] of PEOPLE.entries()) {
    for (const type of ["issue", "turn_in"]) {
      await Promise.all(shop.tools.map(({ id }) => post({ type, itemId: id, toFrom, jobRef: `WO-${at}` })));
    }
  }
  const { page, taps } = await openClerk(shop);

  await button(page, "Counter").click();
  for (const name of PEOPLE) {
    await choosePerson(page, name);
    if (name === PEOPLE[0]) await screenshot(page, "counter-last-time");
    await page.getByRole("button", { name: "Same as last time" }).click();
    await confirm(page, "Issue 3 lines");
  }

  expect(await taps()).toBe(25);
  const expected = PEOPLE.flatMap((name, at) => shop.tools.map(({ id }) => `${name} WO-${at} ${id}`)).sort();
  await eventually(async () => {
    const { holdings } = await shop.get("/signed-out");
    expect(holdings.map((loan) => `${loan.holder} ${loan.jobRef} ${loan.itemId}`).sort()).toEqual(expected);
  });
});

test("a list outlives a reload, is signed for offline, and loses only its refused line to review", async () => {
  const shop = await newShop();
  const [wrench, hammer] = shop.tools;
  const { page, scan, goOffline, goOnline } = await openClerk(shop);
  await goOffline();
  await button(page, "Counter").click();
  await scan(labelCode(shop.org.id, "person", idOfName(PEOPLE[1])));
  await page.getByLabel("Work order").fill("WO-7");
  await scan(shop.labelOf(wrench));
  await openLine(page, "WRENCH,TORQUE");
  await field(page, "Quantity of WRENCH,TORQUE").click();
  await scan(shop.labelOf(hammer));
  await openLine(page, "HAMMER,HAND");
  await button(lineOf(page, "HAMMER,HAND"), "One more").click();
  await scan("5120-01-000-0001");
  await scan("NO SUCH 1");
  await text(page, "Nothing here is numbered NO SUCH 1.").waitFor();
  await screenshot(page, "counter-issue");
  await expectAccessible(page);
  await page.reload();
  await lineOf(page, "HAMMER,HAND").getByText("Leaves 5 EA").waitFor();
  await lineOf(page, "WRENCH,TORQUE").getByText("Leaves 7 EA").waitFor();

  await button(page, "Sign").click();
  const { x, y } = await field(page, "Sign here with a finger").boundingBox();
  await page.mouse.move(x + 40, y + 90);
  await page.mouse.down();
  for (const step of [1, 2, 3, 4]) await page.mouse.move(x + 40 + step * 50, y + (step % 2 ? 30 : 100));
  await page.mouse.up();
  await screenshot(page, "counter-sign");
  await confirm(page, "Confirm");
  await page.goto("/pending");
  await page.getByRole("button", { name: `Issued to ${PEOPLE[1]}` }).click();
  await page.getByRole("img", { name: `Signed by ${PEOPLE[1]}` }).waitFor();

  const elsewhere = { type: "issue", itemId: wrench.id, quantity: 8, toFrom: PEOPLE[0], jobRef: "WO-1" };
  await app.api.call(shop.org.admin, "POST", "/transactions", { ...elsewhere, clientId: crypto.randomUUID() });
  await goOnline();
  await text(page, "Only 0 EA on hand.").waitFor();
  // After a failure the first change goes alone, so the others may still be on their way.
  await eventually(async () => expect((await shop.get(new URL(page.url()).pathname)).signature).toBeTruthy());
  await screenshot(page, "counter-handover");
  const { transactions, signature } = await shop.get(new URL(page.url()).pathname);
  expect(transactions).toMatchObject([{ itemId: hammer.id, quantity: 3, toFrom: PEOPLE[1], jobRef: "WO-7" }]);
  expect(signature.path).toMatch(/^M\d+ \d+(L\d+ \d+){5}$/);
  expect(await printedBy(page, button(page, "Print this handover"))).toContain(`d="${signature.path}"`);

  await page.getByRole("button", { name: PEOPLE[1] }).click();
  const receipt = await printedBy(page, button(page, "Print a receipt"));
  expect(receipt).toMatch(/Held by Test mechanic B.*HAMMER,HAND.*3 EA.*WO-7/s);
  expect(receipt).not.toContain("WRENCH");
});
