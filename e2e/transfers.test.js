import { button, eventually, expectAccessible, fill, screenshot, setUpApp, text } from "./support/index.js";

const app = setUpApp();

test("a lead transfers stock offline, and brings some back from Also stocked in", async () => {
  const org = await app.api.createOrganization();
  const annex = await app.api.createSection(org, "Annex");
  const lead = await app.api.addMember(org, { role: "lead", sectionIds: [org.main.id, annex.id] });
  const item = await app.api.createItem(org, { niin: "001234567", quantity: 10 });
  const { page, goOffline, goOnline } = await app.open(lead, { address: `/items/${item.id}` });
  await button(page, "Transfer").waitFor();
  await goOffline();

  await button(page, "Transfer").click();
  await fill(page, { Quantity: "11" });
  await button(page, "Confirm transfer").click();
  await text(page, "Only 10 EA on hand.").waitFor();
  await fill(page, { Quantity: "4" });
  await text(page, "Leaves 6 EA on hand").waitFor();
  await expectAccessible(page);
  await screenshot(page, "transfer");
  await button(page, "Confirm transfer").click();
  await text(page, "Transferred to Annex").waitFor();
  await screenshot(page, "transfer-made");

  await button(page, "Bring here from Annex").click();
  await page.getByRole("radio", { name: /BOLT,MACHINE.*6 EA on hand/, checked: true }).waitFor();
  await button(page, "Confirm transfer").click();
  await text(page, "Offline – 2 changes pending").waitFor();
  await goOnline();
  await eventually(async () => {
    const { items } = await app.api.call(lead, "GET", "/items");
    const bySection = Object.fromEntries(items.map(({ sectionId, quantity }) => [sectionId, quantity]));
    expect(bySection).toEqual({ [org.main.id]: 7, [annex.id]: 3 });
  });
});
