import { button, dialog, field, fill, text } from "../../e2e/support/page.js";
import { handheldScanner } from "../../e2e/support/scanner.js";

const SHEET = `NSN,Nomenclature,UI,Qty,Min,Bin
9999-01-234-0021,"CLAMP,HOSE",EA,30,10,E-01
9999-01-234-0022,GASKET,EA,12,4,E-02
9999-01-234-0023,"PIN,COTTER",HD,2,1,E-03
`;

const press = (scope, name) => scope.getByRole("button", { name }).first().click();
const choose = (scope, name) => scope.getByRole("radio", { name }).click();

async function fillInIssue(page) {
  await button(page, "Issue WRENCH,TORQUE").click();
  await button(page, "Me").click();
  await button(page, "DEMO-WO-2").click();
}

async function fillCounter(page) {
  await page.goto("/counter");
  await button(page, "SGT Example").click();
  await button(page, "DEMO-WO-2").click();
  const scan = await handheldScanner(page);
  for (const niin of ["012340004", "012340007"]) await scan(niin);
  await button(page, "Issue 2 lines").waitFor();
}

async function search(page, words) {
  await page.goto("/");
  await field(page, "Search name, NIIN, serial or bin").fill(words);
}

/** Each picture under docs/: who is signed in to the demo, and what they do. `shoot()` adds the screen to the picture. */
export const SCENES = {
  "screens.png": {
    role: "lead",
    viewport: { width: 390, height: 844 },
    async act({ page, goOffline, shoot }) {
      await shoot();
      await fillCounter(page);
      await goOffline();
      await shoot();
      await button(page, "Issue 2 lines").click();
      await text(page, "Offline – 2 changes pending").waitFor();
      for (const address of ["/inventory", "/signed-out"]) {
        await page.goto(address);
        await text(page, "Offline – 2 changes pending").waitFor();
        await shoot();
      }
    },
  },
  "pictures/issue.png": {
    role: "maintainer",
    async act({ page, shoot }) {
      await search(page, "wrench");
      await shoot();
      await fillInIssue(page);
      await field(page, "Quantity").evaluate((input) => input.scrollIntoView({ block: "end" }));
      await shoot();
      await button(page, "Confirm issue").click();
      await button(page, "Clear search").click();
      await page.getByRole("button", { name: "Turn in · WRENCH,TORQUE" }).waitFor();
      await shoot();
      await fillCounter(page);
      await shoot();
    },
  },
  "pictures/review.png": {
    role: "maintainer",
    async act({ page, api, member, goOffline, goOnline, shoot }) {
      await search(page, "belt");
      await goOffline();
      await button(page, "Issue BELT,V").click();
      await fill(page, { Quantity: "3", "Issued to": "Demo mechanic" });
      await button(page, "Confirm issue").click();
      await text(page, "Offline – 1 change pending").click();
      await shoot();
      const { items } = await api.call(member, "GET", "/items?q=B-04");
      const issue = { type: "issue", itemId: items[0].id, quantity: 1, toFrom: "SGT Example" };
      await api.call(member, "POST", "/transactions", { ...issue, clientId: crypto.randomUUID() });
      await goOnline();
      await text(page, "1 of your changes needs review").click();
      await shoot();
    },
  },
  "pictures/count.png": {
    role: "lead",
    async act({ page, shoot }) {
      await page.goto("/new-count");
      await button(page, "Start counting").waitFor();
      await shoot();
      await button(page, "Start counting").click();
      await button(page, "Matches: WASHER,FLAT").click();
      await button(page, "Number: BOLT,MACHINE").click();
      await fill(page, { "On the shelf (EA)": "78" });
      await button(dialog(page), "Save").click();
      await shoot();
      for (const step of ["Finish", "Finish the count"]) await button(page, step).click();
      await fill(page, { Reason: "Monthly count" });
      await shoot();
    },
  },
  "pictures/set-up.png": {
    role: "lead",
    async act({ page, shoot }) {
      await page.goto("/import");
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Choose a file")]);
      await chooser.setFiles({ name: "made-up.csv", mimeType: "text/csv", buffer: Buffer.from(SHEET) });
      await text(page, "PIN,COTTER").scrollIntoViewIfNeeded();
      await shoot();
      await page.goto("/labels");
      await page.getByRole("button", { name: /^Print \d+ labels/ }).waitFor();
      await shoot();
    },
  },
  "pictures/lost.png": {
    role: "lead",
    async act({ page, shoot }) {
      await shoot();
      await press(page, "To explain");
      await shoot();
      await press(page, /^Write off/);
      await press(dialog(page), "Not found after a search");
      await shoot();
    },
  },
  "pictures/reorder.png": {
    role: "lead",
    async act({ page, shoot }) {
      await press(page, "To order");
      await press(page, "Select all");
      await shoot();
      await choose(page, "On order");
      await shoot();
      await press(page, /^Receive /);
      await shoot();
    },
  },
  "pictures/admin.png": {
    role: "admin",
    async act({ page, shoot }) {
      await page.goto("/admin");
      await text(page, "Join code").waitFor();
      await shoot();
      await press(page, /Members/);
      await press(page, /Demo maintainer/);
      await shoot();
    },
  },
  "pictures/overview.png": {
    role: "viewer",
    viewport: { width: 1440, height: 640 },
    async act({ page, shoot }) {
      await page.goto("/overview");
      await page.getByRole("button", { name: /^Demo Motor Pool/ }).click();
      await shoot();
    },
  },
};
