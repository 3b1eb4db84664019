import { escapeHtml } from "@benchstock/domain/html.js";
import { renderSVG } from "uqr";
import { i18n, t } from "../i18n";

// It fits both Letter and A4.
const STYLE = `
  @page { margin: 36pt; }
  * { margin: 0; }
  body { max-width: 480pt; margin: auto; color: #000; font: 15pt/1.35 Helvetica, Arial, sans-serif; text-align: center;
    overflow-wrap: anywhere; }
  h1 { font-size: 24pt; line-height: 1.15; }
  h2 { margin-top: 16pt; font-size: 18pt; }
  svg { display: block; width: 210pt; height: 210pt; margin: auto; shape-rendering: crispEdges; }
  code { display: block; font-family: Menlo, Consolas, "Liberation Mono", monospace; font-weight: bold; }
  .join { margin: 8pt auto; width: fit-content; padding: 4pt 18pt; border: 2pt dashed; border-radius: 14pt;
    font-size: 40pt; letter-spacing: 4pt; }
  footer { margin-top: 16pt; padding-top: 8pt; border-top: 1pt solid; font-size: 11pt; }
  footer code { width: 48ch; margin: 4pt auto; }
`;

const words = (key) => escapeHtml(t(`device.poster.${key}`));

const hashes = (fingerprint, thumbprint) => `<footer>
  ${words("fingerprint")}<code>${escapeHtml(fingerprint.replace(/:/g, " "))}</code>
  ${words("thumbprint")}<code>${escapeHtml(thumbprint)}</code></footer>`;

/** A page for the shop's wall: the server's QR code, the join code, and the fingerprint to check a download against. */
export const posterHtml = ({ orgName, joinCode, firstTimeUrl, fingerprint, thumbprint }) => `<!doctype html>
  <html lang="${i18n.language}"><meta charset="utf-8"><title>${words("title")}</title><style>${STYLE}</style>
  <p>${words("title")}</p>
  <h1>${escapeHtml(orgName)}</h1>
  <h2>${words("scan")}</h2>
  ${renderSVG(firstTimeUrl, { ecc: "M", border: 4 })}
  <code>${escapeHtml(firstTimeUrl)}</code>
  <h2>${words("signUp")}</h2>
  <h2>${words("join")}</h2>
  <code class="join">${escapeHtml(joinCode)}</code>
  <p>${words("approval")}</p>
  ${fingerprint ? hashes(fingerprint, thumbprint) : ""}
  </html>`;
