import { createApi } from "./api.js";
import { createDevice, launchBrowser } from "./device.js";
import { startServer } from "./server.js";
import { storeSession } from "./session.js";
import { sharedBrowser, sharedServer } from "./shared.js";

export { newEmail, PASSWORD } from "./api.js";
export * from "./page.js";
export { eventually } from "./waiting.js";

/**
 * Call once at the top of a test file. Its tests share `app.server` and `app.api`, and each opens its own devices.
 * A page error, a console error (such as a missing text key) or a request to another host fails the test.
 * Other files use the same server, so `app.server` has only its `url` unless the file asks for its `ownServer`.
 */
export function setUpApp({ ownServer, settings, browserArgs } = {}) {
  const devices = [];
  const problems = [];
  let browser;

  const app = {
    /** Opens a device: signed out, or signed in as a user, and inside their organization if they are a member. */
    async open(user, { address, ...options } = {}) {
      const usual = { browser, browserArgs, serverUrl: app.server.url, problems, defersStoring: true };
      const device = await createDevice({ ...usual, ...options });
      devices.push(device);
      const { page } = device;
      const session = user && (await storeSession(page, app, user));
      await page.goto(address ?? "/");
      await session?.dispose();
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
    browser = await (browserArgs ? launchBrowser(browserArgs) : sharedBrowser());
    const server = await (ownServer ? startServer(settings) : sharedServer());
    app.server = ownServer ? server : { url: server.url };
    app.api = createApi(server);
  });

  afterEach(async () => {
    const found = [...problems];
    await Promise.all(devices.splice(0).map((device) => device.close()));
    problems.length = 0;
    expect(found).toEqual([]);
  });

  afterAll(() => Promise.all([browserArgs && browser?.close(), ownServer && app.server?.dispose()]));

  return app;
}
