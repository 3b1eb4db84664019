function openChannel(name) {
  const channel = new BroadcastChannel(`benchstock-${name}`);
  return {
    announce: (news) => channel.postMessage(news),
    listen: (listener) => channel.addEventListener("message", ({ data }) => listener(data)),
  };
}

/** Tabs share one stored session, so each tells the others of a sign-in or sign-out. */
export const sessionChannel = openChannel("session");
/** Carries the key prefix under which a tab has just written. */
export const syncChannel = openChannel("sync");
