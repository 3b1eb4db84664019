import { randomUUID } from "node:crypto";
import { button, eventually, expectAccessible, fill, heading, screenshot, setUpApp, text } from "./support/index.js";

const app = setUpApp();
const DESKTOP = { width: 1440, height: 900 };
let org;

beforeAll(async () => {
  org = await app.api.createOrganization();
  const changes = Array.from({ length: 120 }, (_, at) => ({
    ...{ kind: "item.create", clientId: randomUUID(), sectionId: org.main.id, category: "other", unitOfIssue: "EA" },
    ...{ nomenclature: `PART ${100 + at}`, location: `A-${120 - at}`, quantity: 1 + ((at * 7) % 120), minLevel: 5 },
  }));
  await app.api.call(org.admin, "POST", "/changes", { changes });
});

const pane = (page) => page.getByRole("region", { name: "Item" });
const rowAt = (page, place) => page.locator(`[aria-rowindex="${place + 1}"]`).filter({ visible: true });

// Rows are placed by a guess at their height, until they have been measured.
const expectRowsInView = (page, count) =>
  eventually(async () => {
    const [last, table] = [await rowAt(page, count).boundingBox(), await page.getByRole("grid").boundingBox()];
    expect(last.y + last.height).toBeLessThanOrEqual(table.y + table.height);
  });

test("a desktop shows 18 rows, and a keyboard alone sorts them, opens one beside the list and issues it", async () => {
  const { page } = await app.open(org.admin, { viewport: DESKTOP });
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  async function tabTo(locator) {
    await locator.waitFor();
    for (let tabs = 0; !(await locator.evaluate((control) => control === document.activeElement)); tabs++) {
      expect(tabs).toBeLessThan(40);
      await press("Tab");
    }
  }
  const menu = page.getByRole("navigation");
  await tabTo(button(menu, "Inventory"));
  await press("Enter");
  await expectRowsInView(page, 18);
  await tabTo(button(page, "Sort by Bin"));
  await press("Enter");
  await expect(text(rowAt(page, 2), "A-2")).toBeShown();

  await press("ArrowDown", "ArrowDown", "Enter");
  await expect(heading(pane(page), "PART 218")).toBeShown();
  await press("End");
  await expect(heading(pane(page), "PART 100")).toBeShown();
  await eventually(async () => expect(await page.locator(":focus").innerText()).toContain("PART 100"));
  await press("ArrowUp");
  await expect(heading(pane(page), "PART 101")).toBeShown();
  await expectAccessible(page);
  await screenshot(page, "wide-inventory");

  await tabTo(button(pane(page), "Issue"));
  await press("Enter");
  await fill(page, { "Issued to": "Test mechanic" });
  await tabTo(button(page, "Confirm issue"));
  await press("Enter");
  await expect(heading(pane(page), "7 EA")).toBeShown();
  await expect(button(pane(page), "Issue").and(page.locator(":focus"))).toBeShown();
  await press("Escape");
  await expect(pane(page)).toBeGone();

  await page.goto("/transactions");
  await expectRowsInView(page, 18);
  await rowAt(page, 1).click();
  await expect(heading(pane(page), "PART 101")).toBeShown();
  await expectAccessible(page);
});

test("a tablet gets the table with rows for a thumb, and keeps its search when it becomes a narrow window", async () => {
  const viewport = { width: 820, height: 1180 };
  const { page } = await app.open(org.admin, { address: "/inventory", viewport, hasTouch: true, theme: "dark" });
  const search = page.getByRole("textbox");
  await search.fill("part 11");
  await rowAt(page, 1).tap();
  await expect(heading(pane(page), /^PART \d+/)).toBeShown();
  expect((await rowAt(page, 1).boundingBox()).height).toBeGreaterThanOrEqual(44);
  await expectAccessible(page);
  await screenshot(page, "tablet-inventory");
  await page.setViewportSize({ width: 400, height: 1180 });
  await button(page, "Menu").waitFor();
  expect(await search.inputValue()).toBe("part 11");
});

test("the Dashboard's overdue loans open as a table of just those, and what is lost opens its list", async () => {
  const unit = await app.api.createOrganization();
  const tool = await app.api.createItem(unit, { nomenclature: "WRENCH,TORQUE", category: "tool", quantity: 30 });
  const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
  const loans = Array.from({ length: 25 }, (_, at) => ({
    ...{ kind: "transaction", clientId: randomUUID(), type: "issue", itemId: tool.id, quantity: 1, jobRef: "WO-1" },
    ...{ toFrom: `Test mechanic ${at}`, occurredAt: daysAgo(20), dueAt: daysAgo(at < 21 ? 19 : -1) },
  }));
  const loss = { kind: "incident.report", clientId: randomUUID(), loanId: loans[0].clientId, cause: "lost" };
  await app.api.call(unit.admin, "POST", "/changes", { changes: [...loans, { ...loss, note: "Left in the field" }] });
  const { page } = await app.open(unit.admin, { viewport: DESKTOP });
  await button(page, "20 Overdue loans").click();
  await expect(page.locator('[aria-rowcount="21"]')).toBeShown();
  await expectRowsInView(page, 18);
  await rowAt(page, 1).press("Enter");
  await expect(heading(pane(page), "WRENCH,TORQUE")).toBeShown();
  await page.goBack();
  await button(page, "1 To explain").click();
  await expect(text(page, "Left in the field")).toBeShown();
});
