import fs from "node:fs";
import path from "node:path";
import { issue } from "../backend/tests/support/changes.js";
import { dropOthersBundles } from "../mobile/src/sync/journal.js";
import { openPhone } from "../simulation/phone.js";
import { storedText } from "./support/deviceStore.js";
import { button, dialog, eventually, expectAccessible, setUpApp, text } from "./support/index.js";

const app = setUpApp({ ownServer: true });

test("after a rollback a browser hands in what it pulled, and an admin goes on past a gap", async () => {
  const { server, api } = app;
  const org = await api.createOrganization();
  const lead = await api.addMember(org, { role: "lead" });
  const item = await api.createItem(org, { quantity: 100 });
  const admin = await app.open(org.admin, { address: `/items/${item.id}` });
  await admin.storeApp();
  const file = path.join(server.dataDir, "benchstock.sqlite");
  await server.stop();
  const copy = fs.readFileSync(file);
  await server.start();

  const draw = (quantity) => api.call(lead, "POST", "/transactions", issue(item, quantity));
  const { version } = await draw(1);
  // The journal's copy can follow the rows by one request.
  await eventually(async () => expect(await storedText(admin.page)).toMatch(new RegExp(`reach\\W+${version}\\b`)));
  await admin.goOffline();
  // Only a phone that is short of room has pulled this one, and it keeps just its own that follows.
  await draw(20);
  const person = { token: lead.token, member: { userId: lead.id, orgId: org.id } };
  const phone = openPhone({ server: server.url, person });
  await phone.syncOnce();
  await phone.submit(issue(item, 4));
  await phone.syncOnce();
  await dropOthersBundles(phone.storage);

  await server.stop();
  fs.writeFileSync(file, copy);
  fs.rmSync(path.join(server.dataDir, "backups"), { recursive: true, force: true });
  await server.start();
  await phone.syncOnce();
  await admin.goOnline();
  const quantity = async () => (await api.call(lead, "GET", `/items/${item.id}`)).quantity;
  await eventually(async () => expect(await quantity()).toBe(99));

  const { page } = admin;
  await page.goto("/admin");
  await text(page, "1 change is waiting to come back").waitFor();
  await expectAccessible(page);
  await button(page, "Go on without the missing changes").click();
  await button(dialog(page), "Go on").click();
  await text(page, "The server's data went back to an older copy").waitFor();
  expect(await quantity()).toBe(95);
});
