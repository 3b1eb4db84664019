import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { chromium } from "playwright-core";
import { findChromium } from "../../scripts/steps/browser.js";
import { startNetwork } from "./network.js";
import { PATIENCE_MS } from "./waiting.js";

const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-US",
  permissions: ["clipboard-read", "clipboard-write"],
};

// Playwright would otherwise keep this process from being stopped.
const launchOptions = async (args) => ({ executablePath: await findChromium(), args, handleSIGTERM: false });

export const launchBrowser = async (args) => chromium.launch(await launchOptions(args));

function watchForProblems(context, serverUrl, problems) {
  context.on("weberror", (failure) => problems.push(`Page error: ${failure.error().stack}`));
  context.on("console", (message) => {
    // The browser logs every refused or offline request, which the app is expected to handle.
    const isRequestLog = message.text().startsWith("Failed to load resource");
    if (message.type() === "error" && !isRequestLog) problems.push(`Console error: ${message.text()}`);
  });
  context.on("request", (request) => {
    const url = new URL(request.url());
    if (url.protocol !== "data:" && url.origin !== serverUrl) problems.push(`Request to another host: ${url}`);
  });
}

/** Runs in the page: the app's request for its service worker waits for `releaseServiceWorker()`. */
function holdServiceWorker() {
  if (!navigator.serviceWorker) return;
  const { register } = ServiceWorkerContainer.prototype;
  const released = new Promise((resolve) => (window.releaseServiceWorker = resolve));
  ServiceWorkerContainer.prototype.register = function (...args) {
    return released.then(() => register.apply(this, args));
  };
}

/** Runs in the page: a tap stays with what it pressed, though late content moves that before the tap ends. */
function keepTapsOnTarget() {
  addEventListener("pointerdown", ({ target, pointerId }) => target.setPointerCapture(pointerId), true);
}

/**
 * A phone-sized browser with its own storage and network. Other options go to Playwright's context.
 * Storing the whole app is a fifth of a short test's work. With `defersStoring` it waits for `storeApp` or `goOffline`.
 */
export async function createDevice({
  browser,
  browserArgs,
  serverUrl,
  problems,
  theme = "light",
  persistent,
  defersStoring,
  ...options
}) {
  const network = await startNetwork(serverUrl);
  const profile = persistent && (await fs.mkdtemp(path.join(os.tmpdir(), "benchstock-profile-")));
  const settings = { ...PHONE, baseURL: serverUrl, colorScheme: theme, proxy: { server: network.address }, ...options };

  let hold;

  async function launch() {
    device.context = profile
      ? await chromium.launchPersistentContext(profile, { ...(await launchOptions(browserArgs)), ...settings })
      : await browser.newContext(settings);
    device.context.setDefaultTimeout(PATIENCE_MS);
    watchForProblems(device.context, serverUrl, problems);
    await device.context.setOffline(network.isOffline());
    await device.context.addInitScript(keepTapsOnTarget);
    if (defersStoring) hold = await device.context.addInitScript(holdServiceWorker);
    device.page = await device.context.newPage();
  }

  const device = {
    link: network,

    /** Lets the app finish storing itself, so that it loads with no server. */
    async storeApp() {
      if (defersStoring) await hold.dispose();
      defersStoring = false;
      await device.page.evaluate(async () => {
        window.releaseServiceWorker?.();
        await navigator.serviceWorker.ready;
      });
    },

    /** Airplane mode. */
    async goOffline() {
      await device.storeApp();
      network.setOffline(true);
      await device.context.setOffline(true);
    },

    async goOnline() {
      network.setOffline(false);
      await device.context.setOffline(false);
    },

    /** Quits a `persistent` browser and starts it again. Returns the new page. */
    async reopen(address = "/") {
      if (!profile) throw new Error("Only a device opened with { persistent: true } keeps its storage.");
      await device.context.close();
      await launch();
      await device.page.goto(address);
      return device.page;
    },

    async close() {
      await device.context.close();
      network.close();
      if (profile) await fs.rm(profile, { recursive: true, force: true, maxRetries: 5 });
    },
  };
  await launch();
  return device;
}
