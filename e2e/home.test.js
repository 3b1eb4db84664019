import {
  button,
  dialog,
  eventually,
  expectAccessible,
  field,
  heading,
  openFromMenu,
  screenshot,
  setUpApp,
  signIn,
  text,
} from "./support/index.js";
import { tapCounter } from "./support/taps.js";

const app = setUpApp();
let org, wrench, washer;

beforeAll(async () => {
  org = await app.api.createOrganization();
  wrench = await app.api.createItem(org, { nomenclature: "WRENCH,TORQUE", category: "tool", quantity: 2 });
  washer = await app.api.createItem(org, { nomenclature: "WASHER,FLAT", quantity: 9 });
});

const isOnScreen = (locator) =>
  locator.evaluate((element) => element.getBoundingClientRect().bottom <= window.innerHeight);

test("a mechanic goes straight in, turns in a tool in 2 taps and draws a part in 4", async () => {
  const mechanic = await app.api.addMember(org, { displayName: "SPC Example" });
  const toMechanic = { toUserId: mechanic.id, toFrom: "SPC Example", jobRef: "WO-1" };
  const loan = { type: "issue", itemId: wrench.id, quantity: 1, clientId: crypto.randomUUID(), ...toMechanic };
  await app.api.call(org.admin, "POST", "/transactions", loan);
  const { page } = await app.open(null);
  await signIn(page, mechanic);
  const turnIn = page.getByRole("button", { name: "Turn in · WRENCH,TORQUE" });
  expect(await isOnScreen(turnIn)).toBe(true);
  expect(await button(page, "Profile").innerText()).toBe("E");
  await screenshot(page, "home-maintainer");
  await expectAccessible(page);
  const taps = await tapCounter(page);

  await turnIn.click();
  await button(page, "Confirm turn-in").click();
  await text(page, "Nothing is signed out to you.").waitFor();
  const toTurnIn = await taps();

  await field(page, "Search name, NIIN, serial or bin").click();
  await page.keyboard.type("wash");
  await button(page, "Issue WASHER,FLAT").click();
  await button(page, "Me").click();
  await button(page, "Confirm issue").click();
  await text(page, "8 EA").waitFor();

  expect({ toTurnIn, toDraw: await taps() }).toEqual({ toTurnIn: 2, toDraw: 4 });
  await eventually(async () => {
    const { transactions } = await app.api.call(org.admin, "GET", "/transactions?limit=2");
    expect(transactions).toMatchObject([
      { type: "issue", itemId: washer.id, toFrom: "SPC Example", balance: 8 },
      { type: "turn_in", itemId: wrench.id, balance: 2 },
    ]);
  });
});

test.each([
  ["maintainer", 7],
  ["lead", 9],
  ["admin", 9],
])("the menu of a %s has %i entries on one screen, and the rest behind More", async (role, entries) => {
  const { page } = await app.open(await app.api.addMember(org, { role }));
  await button(page, "Menu").click();
  expect(await isOnScreen(button(dialog(page), "More"))).toBe(true);
  expect(
    await dialog(page)
      .getByRole("button", { name: /^(?!Close)/ })
      .count(),
  ).toBe(entries);
  await button(page, "Close").click();
  await openFromMenu(page, "Due dates");
  await expect(heading(page, "Due dates").first()).toBeShown();
});
