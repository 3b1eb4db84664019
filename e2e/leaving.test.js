import { button, dialog, eventually, expectAccessible, field, setUpApp, text } from "./support/index.js";
import { printedBy } from "./support/printing.js";

const app = setUpApp();

test("with no signal, a person's loans are passed and signed for, and their slip is printed", async () => {
  const org = await app.api.createOrganization();
  const call = (...request) => app.api.call(org.admin, ...request);
  let personId;
  for (const nomenclature of ["WRENCH,TORQUE", "HAMMER,HAND"]) {
    const { id: itemId } = await app.api.createItem(org, { nomenclature, category: "tool", quantity: 3 });
    const issue = { type: "issue", itemId, quantity: 1, toFrom: "SPC Example", jobRef: "WO-1" };
    ({ personId } = await call("POST", "/transactions", { ...issue, clientId: crypto.randomUUID() }));
  }
  const { page, goOffline, goOnline } = await app.open(org.admin);
  await page.goto(`/people/${personId}`);
  await text(page, "2 open loans").waitFor();
  await goOffline();

  await button(page, "Pass to someone").click();
  await field(page, "Passed to").fill("SGT Relief");
  await expectAccessible(page);
  await button(page, "Sign").click();
  const { x, y } = await field(page, "Sign here with a finger").boundingBox();
  await page.mouse.move(x + 40, y + 90);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 30, { steps: 4 });
  await page.mouse.up();
  await button(dialog(page), "Confirm").click();
  await page.getByRole("img", { name: "Signed by SGT Relief" }).waitFor();
  expect(await printedBy(page, button(page, "Print this handover"))).toContain("Passed to SGT Relief");

  await button(page, "Back").click();
  expect(await printedBy(page, button(page, "Print a clearance slip"))).toContain("SPC Example holds no tool");
  await goOnline();
  await eventually(async () =>
    expect((await call("GET", "/signed-out")).holdings).toMatchObject(Array(2).fill({ holder: "SGT Relief" })),
  );
});
