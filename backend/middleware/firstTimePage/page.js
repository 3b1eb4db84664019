import { FIRST_TIME_PATH } from "#domain/firstTime.js";
import { escapeHtml } from "#domain/html.js";
import { DEVICES } from "./devices.js";

export const AUTHORITY_FILE = "benchstock-authority.crt";

function stepsByDevice(part, userAgent) {
  const own = DEVICES.find(({ agent }) => agent.test(userAgent));
  const stepsOf = (device) => `
    <details name="${part}" data-device="${device.id}" ${device === own ? "open" : ""}>
      <summary>${device.name}</summary>
      <ol>${device[part].map((step) => `<li>${step}</li>`).join("")}</ol>
    </details>`;
  return `<div>${[own, ...DEVICES.filter((device) => device !== own)].map(stepsOf).join("")}</div>`;
}

const trustSection = ({ fingerprint, thumbprint }, userAgent) => `
  <section>
    <h2>Trust this server</h2>
    <p>Its certificate lets the app start with no signal and use the camera. It is good only for this server and for
      addresses on the local network.</p>
    <a class="button" href="${FIRST_TIME_PATH}/${AUTHORITY_FILE}">Download the certificate</a>
    ${stepsByDevice("trust", userAgent)}
    <p class="notice">Compare the fingerprint that your device shows with the one on your unit's poster, or in
      the server's terminal. If they differ, remove the certificate and tell whoever runs the server.</p>
    <figure><figcaption>SHA-256 fingerprint</figcaption><code>${fingerprint.replaceAll(":", " ")}</code></figure>
    <figure><figcaption>Windows shows this thumbprint instead</figcaption><code>${thumbprint}</code></figure>
  </section>`;

const trustCheck = (authority) => `
  <div role="status">
    <p data-outcome="trusted" class="notice good" hidden>This device trusts the server.</p>
    <p data-outcome="untrusted" class="notice" hidden>This device does not trust the server yet.
      ${authority ? "Finish the steps above." : "Ask whoever runs it for the unit's certificate."}
      Going past the browser's warning is not enough: the app would not start with no signal.</p>
    <p data-outcome="unable" class="notice" hidden>This browser cannot store the app, so it would not start with no
      signal. Leave a private window, or use another browser.</p>
  </div>
  <script type="module" src="${FIRST_TIME_PATH}/trustCheck.js"></script>`;

const WITHOUT_HTTPS = `
  <p class="notice">This server has no HTTPS, so on another device the app cannot start with no signal or use the
    camera. Whoever runs it can turn that on.</p>`;

/** `authority` is the server's own, if it has one. */
export const renderPage = ({ address, authority }, userAgent) => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Set up this device · Benchstock</title>
  <link rel="stylesheet" href="${FIRST_TIME_PATH}/page.css">
  <script type="module" src="${FIRST_TIME_PATH}/iPad.js"></script>
</head>
<body>
<main>
  <header>
    <h1>Benchstock</h1>
    <p>Set up this device. It is done once, and this page never asks for a password.</p>
  </header>
  ${authority ? trustSection(authority, userAgent) : ""}
  <section id="install">
    <h2>Install the app</h2>
    ${address.startsWith("https:") ? trustCheck(authority) : WITHOUT_HTTPS}
    <p>Open <b>${escapeHtml(address)}</b>, and add it to the Home Screen before you sign in. A browser is less likely
      to erase the unsent work of an installed app.</p>
    ${stepsByDevice("install", userAgent)}
    <a id="app" class="button" href="${escapeHtml(address)}/">Open Benchstock</a>
  </section>
</main>
</body>
</html>`;
