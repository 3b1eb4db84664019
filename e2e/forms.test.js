import { button, eventually, field, fill, setUpApp, text } from "./support/index.js";

const app = setUpApp();
const SMALL_PHONE = { width: 320, height: 380 };

test("a form scrolls to a missing field, asks what 1,000 means, and takes a double tap as one", async () => {
  const org = await app.api.createOrganization();
  const item = await app.api.createItem(org, { quantity: 5000 });
  const { page } = await app.open(org.admin, { address: `/items/${item.id}`, viewport: SMALL_PHONE });
  await button(page, "Issue").click();
  await fill(page, { Quantity: "1,000" });
  await button(page, "One more").click();
  await expect(text(page, /^Do you mean 1000 or 1\?/)).toBeShown();
  expect(await field(page, "Quantity").inputValue()).toBe("1,000");

  await fill(page, { Quantity: "2" });
  const confirm = button(page, "Confirm issue");
  async function isInView(locator) {
    const [box, body] = [await locator.boundingBox(), await page.getByRole("main").boundingBox()];
    return box.y >= body.y && box.y + box.height <= body.y + body.height;
  }
  expect(await isInView(field(page, "Issued to"))).toBe(false);
  await confirm.click();
  await eventually(async () => expect(await isInView(page.getByRole("alert"))).toBe(true));

  await fill(page, { "Issued to": "Test mechanic" });
  const { x, y, width, height } = await confirm.boundingBox();
  // Looks at what is under the finger at the moment that the form has gone.
  const secondTapHitsAButton = page.evaluate(
    ([left, top]) =>
      new Promise((resolve) => {
        const form = document.elementFromPoint(left, top).closest("button");
        new MutationObserver(
          () => form.isConnected || resolve(!!document.elementFromPoint(left, top).closest("button")),
        ).observe(document, { subtree: true, childList: true });
      }),
    [x + width - 30, y + height / 2],
  );
  await confirm.click({ position: { x: width - 30, y: height / 2 } });
  expect(await secondTapHitsAButton).toBe(false);
  await button(page, "Issue").click();
  await expect(confirm).toBeShown();
});

test("on a narrow row a name shows whole, and breaks after its comma", async () => {
  const org = await app.api.createOrganization();
  const long = "WRENCH SET,COMBINATION BOX AND OPEN END,TWELVE POINT,";
  const names = [`${long}INCH`, `${long}METRIC`, "SCREWDRIVER,ELECTROMECHANICAL"];
  for (const nomenclature of names) await app.api.createItem(org, { nomenclature });
  const { page } = await app.open(org.admin, { address: "/inventory", viewport: { width: 320, height: 844 } });
  for (const name of names) {
    const isCut = (label) => label.scrollHeight > label.clientHeight || label.scrollWidth > label.clientWidth;
    expect(await text(page, name).evaluate(isCut)).toBe(false);
  }
  const linesOfEachWord = await text(page, names[2]).evaluate((label) =>
    [label.firstChild, label.lastChild].map((word) => {
      const range = document.createRange();
      range.selectNode(word);
      return [...range.getClientRects()].map(({ top }) => top);
    }),
  );
  expect(linesOfEachWord.map((lines) => lines.length)).toEqual([1, 1]);
  expect(linesOfEachWord[1][0]).toBeGreaterThan(linesOfEachWord[0][0]);
});
