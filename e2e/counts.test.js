import { randomUUID } from "node:crypto";
import {
  button,
  dialog,
  eventually,
  expectAccessible,
  field,
  fill,
  openFromMenu,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";
import { printedBy } from "./support/printing.js";

const app = setUpApp();

const numbered = (name, at) => `${name} ${String(at + 1).padStart(3, "0")}`;

/** Adds items in batches, and gives their ids. */
async function stock(org, count, fieldsAt) {
  const usual = { kind: "item.create", sectionId: org.main.id, category: "bench_stock", unitOfIssue: "EA" };
  const changes = Array.from({ length: count }, (_, at) => ({ ...usual, clientId: randomUUID(), ...fieldsAt(at) }));
  await app.api.call(org.admin, "POST", "/changes", { changes });
  return changes.map(({ clientId }) => clientId);
}

/** Every click and key in the page counts as a tap. Scrolling does not. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    for (const type of ["click", "keydown"]) addEventListener(type, () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

/** Runs in the page: presses each button, scrolling down until the list has drawn it. */
async function pressAll(labels) {
  const frame = () => new Promise(requestAnimationFrame);
  for (const label of labels) {
    const find = () => document.querySelector(`[aria-label="${label}"]`);
    for (const deadline = Date.now() + 20_000; !find(); await frame()) {
      if (Date.now() > deadline) throw new Error(`There is no ${label}.`);
      [...document.querySelectorAll('[aria-label^="Matches: "]')].at(-1)?.scrollIntoView();
    }
    find().click();
    await frame();
  }
}

const solidButtons = (page) =>
  page
    .getByRole("button")
    .evaluateAll((buttons) =>
      buttons
        .filter((one) => getComputedStyle(one).backgroundColor === "rgb(124, 58, 237)")
        .map((one) => one.ariaLabel),
    );

const quantities = async (org) =>
  (await app.api.call(org.admin, "GET", "/items?limit=1000")).items.map(({ quantity }) => quantity);

test("a count of 383 items with 5 differences takes at most 420 taps, and prints", async () => {
  const org = await app.api.createOrganization();
  const lead = await app.api.addMember(org, { role: "lead" });
  await stock(org, 383, (at) => ({
    nomenclature: numbered("PART", at),
    quantity: 10,
    location: `A-${1 + Math.floor(at / 10)}`,
  }));
  const { page } = await app.open(lead);
  await button(page, "383 Items").waitFor();
  const taps = await countTaps(page);

  await openFromMenu(page, "Counts");
  await button(page, "New count").click();
  await button(page, "Start counting").click();
  await text(page, "0 of 383 counted").waitFor();
  for (let from = 0; from < 383; from += 77) {
    const names = Array.from({ length: Math.min(77, 383 - from) }, (_, at) => numbered("PART", from + at));
    await page.evaluate(pressAll, [`Number: ${names[0]}`]);
    await field(page, "On the shelf (EA)").press("8");
    await button(dialog(page), "Save").click();
    await dialog(page).waitFor({ state: "hidden" });
    await page.evaluate(
      pressAll,
      names.slice(1).map((name) => `Matches: ${name}`),
    );
  }
  await text(page, "383 of 383 counted").waitFor();
  await screenshot(page, "count");
  await button(page, "Finish").click();
  await text(page, "5 differences").waitFor();
  await field(page, "Witness").click();
  await fill(page, { Witness: "SGT Example" });
  await button(page, "Finish the count").click();
  await field(page, "Reason").click();
  await fill(page, { Reason: "Monthly count" });
  await screenshot(page, "count-to-post");
  await button(page, "Post the differences").click();
  await text(page, "Posted").waitFor();
  expect(await taps()).toBeLessThanOrEqual(420);

  await eventually(async () =>
    expect((await quantities(org)).filter((quantity) => quantity !== 10)).toEqual(Array(5).fill(8)),
  );
  const printed = await printedBy(page, button(page, "Print"));
  for (const part of [
    "Counted by: Test lead",
    "Witness: SGT Example",
    "5 differences",
    "383 items counted",
    "PART 383",
  ]) {
    expect(printed).toContain(part);
  }
});

test("a shift check of 300 tools in 20 bins takes at most 30 taps", async () => {
  const org = await app.api.createOrganization();
  const maintainer = await app.api.addMember(org);
  const [itemId] = await stock(org, 300, (at) => ({
    nomenclature: numbered("TOOL", at),
    category: "tool",
    quantity: 1,
    location: `T-${1 + (at % 20)}`,
  }));
  const loan = { clientId: randomUUID(), type: "issue", itemId, quantity: 1, toFrom: "Test mechanic", jobRef: "WO-1" };
  await app.api.call(maintainer, "POST", "/transactions", loan);
  const { page } = await app.open(maintainer);
  await button(page, "300 Items").waitFor();
  const taps = await countTaps(page);

  await openFromMenu(page, "Counts");
  await button(page, "Shift check").click();
  await text(page, "0 of 300 counted").waitFor();
  expect(await solidButtons(page)).toEqual(["All present: T-1"]);
  await screenshot(page, "shift-check");
  await page.evaluate(
    pressAll,
    Array.from({ length: 20 }, (_, bin) => `All present: T-${bin + 1}`),
  );
  await text(page, "300 of 300 counted").waitFor();
  expect(await solidButtons(page)).toEqual(["Finish"]);
  await button(page, "Finish").click();
  await text(page, "Test mechanic · 1 EA · WO-1").waitFor();
  await page.getByRole("checkbox", { name: "Each is accounted for" }).click();
  await screenshot(page, "shift-check-finish");
  await button(page, "Finish the count").click();
  await text(page, "300 items counted").waitFor();
  expect(await taps()).toBeLessThanOrEqual(30);
  await eventually(async () => {
    const { counts } = await app.api.call(maintainer, "GET", "/counts");
    expect(counts).toMatchObject([{ lineCount: 300, differenceCount: 0, loansAccounted: true }]);
  });
});

test("offline, a scanned serial is ticked, the check survives a restart, and what is missing is lost", async () => {
  const org = await app.api.createOrganization();
  const maintainer = await app.api.addMember(org);
  await stock(org, 30, (at) => ({
    nomenclature: numbered("TOOL", at),
    category: "tool",
    quantity: 2,
    location: "T-1",
  }));
  const meter = await app.api.createItem(org, { nomenclature: "MULTIMETER", category: "serialized", location: "Z-1" });
  for (const number of ["RT-1001", "RT-1002"]) await app.api.createSerial(org, meter, number);
  const { page, goOffline, goOnline } = await app.open(maintainer, { address: "/counts" });
  await text(page, "No counts yet").waitFor();
  await goOffline();

  await button(page, "Shift check").click();
  await button(page, "Number: TOOL 001").click();
  await fill(page, { "On the shelf (EA)": "1.5" });
  await button(dialog(page), "Save").click();
  await text(page, "Tools and serialized items are counted in whole numbers.").waitFor();
  await fill(page, { "On the shelf (EA)": "1" });
  await button(dialog(page), "Save").click();
  await button(page, "The rest are present: T-1").click();
  await button(page, "Matches: TOOL 001").focus();
  await page.keyboard.type("RT1002\n");
  await page.getByRole("checkbox", { name: "RT-1002", checked: true }).waitFor();
  await expectAccessible(page);
  await screenshot(page, "count-serials");

  await page.reload();
  await text(page, "31 of 31 counted").waitFor();
  await button(page, "Finish").click();
  await text(page, "1 EA short · Not seen: RT-1001 · Goes on the lost list").waitFor();
  await button(page, "Finish the count").click();
  await text(page, "1 EA short · Reported lost").waitFor();
  await expectAccessible(page);
  await screenshot(page, "count-record");
  await goOnline();
  await eventually(async () => expect((await app.api.call(maintainer, "GET", "/incidents")).incidents).toHaveLength(2));
});
