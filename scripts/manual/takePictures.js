import path from "node:path";
import sharp from "sharp";
import { DEMO_PASSWORD, demoEmail } from "../../backend/demo/unit.js";
import { createApi } from "../../e2e/support/api.js";
import { createDevice, launchBrowser } from "../../e2e/support/device.js";
import { startServer } from "../../e2e/support/server.js";
import { storeSession } from "../../e2e/support/session.js";
import { ROOT } from "../steps/run.js";
import { SCENES } from "./scenes.js";

const PHONE = { width: 390, height: 700 };
const GAP = 12;
const SLIDE_MS = 600;

async function saveSideBySide(shots, file) {
  const sizes = await Promise.all(shots.map((shot) => sharp(shot).metadata()));
  const leftOf = (index) => sizes.slice(0, index).reduce((left, { width }) => left + width + GAP, GAP);
  const size = { width: leftOf(shots.length), height: sizes[0].height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: "#d9d2e6" } })
    .composite(shots.map((input, index) => ({ input, left: leftOf(index), top: GAP })))
    .png({ palette: true, quality: 80, dither: 0 })
    .toFile(path.join(ROOT, "docs", file));
}

/** Plays one scene on a demo unit of its own, and returns its screenshots. */
async function play(browser, { role, viewport = PHONE, act }) {
  const server = await startServer({}, [], "backend/demo.js");
  const problems = [];
  const device = await createDevice({ browser, serverUrl: server.url, problems, viewport });
  try {
    const api = createApi(server);
    const account = { email: demoEmail(role), password: DEMO_PASSWORD };
    const session = await api.call(null, "POST", "/auth/signin", account);
    const [{ orgId }] = (await api.call(session, "GET", "/auth/status")).memberships;
    const { page } = device;
    await storeSession(page, { server, api }, { ...account, org: { id: orgId } });
    // As an installed app is promised its storage, so that no warning about it shows.
    await page.addInitScript("navigator.storage.persisted = navigator.storage.persist = async () => true");
    await page.goto("/");
    await page.getByRole("heading", { name: "Needs action" }).waitFor();
    const shots = [];
    async function shoot() {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(SLIDE_MS);
      shots.push(await page.screenshot());
    }
    await act({ ...device, api, member: await api.call(session, "POST", "/auth/org", { orgId }), shoot });
    if (problems.length) throw new Error(problems.join("\n"));
    return shots;
  } finally {
    await device.close();
    await server.dispose();
  }
}

export async function takePictures() {
  const browser = await launchBrowser();
  try {
    for (const [file, scene] of Object.entries(SCENES)) {
      await saveSideBySide(await play(browser, scene), file);
      console.log(`Wrote docs/${file}.`);
    }
  } finally {
    await browser.close();
  }
}
