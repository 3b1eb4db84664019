const channel = new BroadcastChannel("benchstock-session");

/** Tabs share one stored session, so each tells the others of a sign-in or sign-out. */
export const sessionChannel = {
  announce: () => channel.postMessage("changed"),
  listen: (listener) => channel.addEventListener("message", listener),
};
