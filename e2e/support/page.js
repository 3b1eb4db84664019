import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { ROOT } from "../../scripts/steps/run.js";

const AXE = fs.readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");

// Screens beneath the top one stay in the page, hidden, so these look only at what is shown. A string matches whole.
export const text = (scope, content) => scope.getByText(content, { exact: true }).filter({ visible: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const heading = (scope, name) => scope.getByRole("heading", { name, exact: true });
export const dialog = (page) => page.getByRole("dialog");

export async function fill(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await field(scope, label).fill(value);
}

/** Opens a place from the menu's card, or from the side of a wide window. */
export async function openFromMenu(page, place) {
  const side = page.getByRole("navigation", { name: "Menu" });
  const hasSide = await side.isVisible();
  if (!hasSide) await button(page, "Menu").click();
  const entry = (name) => (hasSide ? side : dialog(page)).getByRole("button", { name });
  await entry("Profile").or(entry("More")).first().waitFor();
  if (!(await entry(place).count())) await entry("More").click();
  await entry(place).click();
}

export async function signIn(page, { email, password }) {
  await fill(page, { Email: email, Password: password });
  await button(page, "Sign in").click();
}

export async function signOut(page) {
  await button(page, "Profile").click();
  await button(page, "Sign out").click();
  await button(dialog(page), "Sign out").click();
  await heading(page, "Sign in").waitFor();
}

/** Picks an organization on Org Select, unless it is the user's only one and so opens by itself. */
export async function chooseOrganization(page, { name }) {
  const choice = page.getByRole("button", { name });
  await choice.or(heading(page, name)).first().waitFor();
  if (await choice.count()) await choice.click();
  await page.waitForURL((url) => url.pathname === "/");
}

/** Only with SCREENSHOTS=1. The pictures are for people to look at: no test reads them. */
export async function screenshot(page, name) {
  if (process.env.SCREENSHOTS) await page.screenshot({ path: path.join(ROOT, "e2e/screenshots", `${name}.png`) });
}

export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"], preload: false }));
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(
    serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`)),
  ).toEqual([]);
}

/** Runs in the page. */
const isDrawnIn = (theme) => Number(document.body.style.backgroundColor.match(/\d+/)) < 128 === (theme === "dark");

/** Checks the screen as it is, in the dark theme and then in the light one. */
export async function expectAccessibleInBothThemes(page, name) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(isDrawnIn, colorScheme);
    await screenshot(page, `${name}-${colorScheme}`);
    await expectAccessible(page);
  }
}
