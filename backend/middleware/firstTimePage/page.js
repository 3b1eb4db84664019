import { FIRST_TIME_PATH } from "#domain/firstTime.js";
import { escapeHtml } from "#domain/html.js";
import { DEVICES } from "./devices.js";

export const AUTHORITY_FILE = "benchstock-authority.crt";

function stepsByDevice(part, userAgent) {
  const own = DEVICES.find(({ agent }) => agent.test(userAgent));
  const stepsOf = (device) => `
    <details name="${part}" ${device === own ? "open" : ""}>
      <summary>${device.name}</summary>
      <ol>${device[part].map((step) => `<li>${step}</li>`).join("")}</ol>
    </details>`;
  return [own, ...DEVICES.filter((device) => device !== own)].map(stepsOf).join("");
}

const trustSection = (fingerprint, userAgent) => `
  <section>
    <h2>Trust this server</h2>
    <p>Its certificate lets the app start with no signal and use the camera. It is good only for this server and for
      addresses on the local network.</p>
    <a class="button" href="${FIRST_TIME_PATH}/${AUTHORITY_FILE}">Download the certificate</a>
    ${stepsByDevice("trust", userAgent)}
    <p class="notice">Compare the SHA-256 fingerprint that your device shows with the one on your unit's poster, or in
      the server's terminal. If they differ, remove the certificate and tell whoever runs the server.</p>
    <code>${fingerprint.replaceAll(":", " ")}</code>
  </section>`;

const TRUST_CHECK = `
  <div role="status">
    <p id="trusted" class="notice good" hidden>This device trusts the server.</p>
    <p id="untrusted" class="notice" hidden>This device does not trust the server yet. Finish the steps above.</p>
  </div>
  <script type="module" src="${FIRST_TIME_PATH}/trustCheck.js"></script>`;

const WITHOUT_HTTPS = `
  <p class="notice">This server has no HTTPS, so on another device the app cannot start with no signal or use the
    camera. Whoever runs it can turn that on.</p>`;

/** `fingerprint` is that of the server's own authority, if it has one. */
export const renderPage = ({ address, fingerprint }, userAgent) => `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Set up this device · Benchstock</title>
  <link rel="stylesheet" href="${FIRST_TIME_PATH}/page.css">
</head>
<body>
<main>
  <header>
    <h1>Benchstock</h1>
    <p>Set up this device. It is done once, and this page never asks for a password.</p>
  </header>
  ${fingerprint ? trustSection(fingerprint, userAgent) : ""}
  <section>
    <h2>Install the app</h2>
    ${fingerprint ? TRUST_CHECK : ""}
    ${address.startsWith("https:") ? "" : WITHOUT_HTTPS}
    <p>Open <b>${escapeHtml(address)}</b>, and add it to the Home Screen before you sign in. A browser is less likely
      to erase the unsent work of an installed app.</p>
    ${stepsByDevice("install", userAgent)}
    <a id="app" class="button" href="${escapeHtml(address)}/">Open Benchstock</a>
  </section>
</main>
</body>
</html>`;
