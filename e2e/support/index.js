import { createApi } from "./api.js";
import { createDevice, launchBrowser } from "./device.js";
import { startServer } from "./server.js";
import { storeSession } from "./session.js";

export { newEmail, PASSWORD } from "./api.js";
export * from "./page.js";
export { eventually } from "./waiting.js";

/**
 * Call once at the top of a test file. Its tests share `app.server` and `app.api`, and each opens its own devices.
 * A page error, a console error (such as a missing text key) or a request to another host fails the test.
 */
export function setUpApp({ settings, browserArgs } = {}) {
  const devices = [];
  const problems = [];
  let browser;

  const app = {
    /** Opens a device: signed out, or signed in as a user, and inside their organization if they are a member. */
    async open(user, { address, ...options } = {}) {
      const device = await createDevice({ browser, browserArgs, serverUrl: app.server.url, problems, ...options });
      devices.push(device);
      const { page } = device;
      if (user) await storeSession(page, app, user);
      await page.goto(address ?? "/");
      if (user) await page.getByRole("main").first().waitFor();
      return device;
    },
  };

  async function describePages() {
    const pages = devices.flatMap(({ context }) => context.pages());
    const describe = async (page) => `${page.url()}: ${await page.innerText("body", { timeout: 2000 }).catch(String)}`;
    const lines = [...(await Promise.all(pages.map(describe))), ...problems];
    return lines.map((line) => line.replace(/\s+/g, " ").slice(0, 600)).join("\n");
  }

  beforeAll(async () => {
    globalThis.describePages = describePages;
    browser = await launchBrowser(browserArgs);
    app.server = await startServer(settings);
    app.api = createApi(app.server);
  });

  afterEach(async () => {
    const found = [...problems];
    await Promise.all(devices.splice(0).map((device) => device.close()));
    problems.length = 0;
    expect(found).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), app.server?.dispose()]));

  return app;
}
