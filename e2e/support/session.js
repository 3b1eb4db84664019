import { writeDeviceStore } from "./deviceStore.js";

/** Leaves a device as if a user had signed in and chosen their organization, without running the app for that. */
export async function storeSession(page, { server, api }, { email, password, org }) {
  const { token } = await api.call(null, "POST", "/auth/signin", { email, password });
  const status = await api.call({ token }, "GET", "/auth/status");
  const state = { server: server.url, token, ...status, orgId: org?.id ?? null };
  await page.goto("/favicon.ico");
  await page.evaluate(writeDeviceStore, {
    benchstock: { values: [["session", JSON.stringify({ state, version: 1 })]] },
  });
}
