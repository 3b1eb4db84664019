/* global document, location, window */

const secureAddress = (path) => new URL(path, document.getElementById("app").href);

/** Past a certificate warning, pages load and requests are answered. Only the worker that stores the app is refused. */
async function mayRegisterWorker() {
  const registration = await navigator.serviceWorker.register(new URL("emptyWorker.js", import.meta.url));
  await registration.unregister();
}

function show(outcome) {
  for (const notice of document.querySelectorAll("[data-outcome]")) notice.hidden = notice.dataset.outcome !== outcome;
}

async function check() {
  try {
    if (location.protocol === "http:") {
      // A plain page can register no worker. Once the HTTPS one opens, the check goes on there.
      await fetch(secureAddress("/api/health"), { mode: "no-cors" });
      location.replace(secureAddress(`${location.pathname}#install`));
    } else if (navigator.serviceWorker) {
      await mayRegisterWorker();
      show("trusted");
    } else {
      show("unable");
    }
  } catch {
    show("untrusted");
  }
}

// People come back here from the device's settings.
window.addEventListener("focus", check);
document.addEventListener("visibilitychange", check);
check();
