/** Runs in the page before the app, whose own request for the database therefore waits for this one. */
function createStoreWith(session) {
  const opening = indexedDB.open("benchstock");
  opening.onupgradeneeded = () => opening.result.createObjectStore("values").put(session, "session");
  opening.onsuccess = () => opening.result.close();
}

/** Has a new device open as if a user had signed in and chosen their organization. Dispose of the result after that. */
export async function storeSession(page, { server, api }, { email, password, org }) {
  const { token } = await api.call(null, "POST", "/auth/signin", { email, password });
  const status = await api.call({ token }, "GET", "/auth/status");
  const state = { server: server.url, token, ...status, orgId: org?.id ?? null };
  return page.addInitScript(createStoreWith, JSON.stringify({ state, version: 1 }));
}
