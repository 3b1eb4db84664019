/* global document, window */

/** The HTTPS address answers only a device that trusts its certificate. */
async function check() {
  const health = new URL("/api/health", document.getElementById("app").href);
  const isTrusted = await fetch(health, { mode: "no-cors" }).then(Boolean, () => false);
  document.getElementById("trusted").hidden = !isTrusted;
  document.getElementById("untrusted").hidden = isTrusted;
}

// People come back here from the device's settings.
window.addEventListener("focus", check);
document.addEventListener("visibilitychange", check);
check();
