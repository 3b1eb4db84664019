import { SIGNATURE_GRID } from "@benchstock/domain/handovers.js";
import { escapeHtml } from "@benchstock/domain/html.js";
import { t } from "../../../i18n";
import { element, htmlDocument } from "./html";
import { CHARACTER_WIDTH, CHARACTERS_PER_LINE, FONT_SIZE, LINE_HEIGHT, paginate, ROW_PADDING } from "./layout";

const STYLE = `
  @page { margin: 36pt; }
  * { box-sizing: border-box; margin: 0; }
  body { color: #000; font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt Menlo, Consolas, "Liberation Mono", monospace;
    overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  section { width: ${CHARACTERS_PER_LINE * CHARACTER_WIDTH}pt; margin: 0 auto; }
  section + section { page-break-before: always; }
  header, footer { display: flex; justify-content: space-between; align-items: baseline; }
  h1 { font: bold 15pt/24pt Helvetica, Arial, sans-serif; }
  h2 { font: inherit; font-weight: bold; padding: 10pt 0 3pt; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { border: 0.5pt solid #666; padding: ${ROW_PADDING}pt 3pt; text-align: left; vertical-align: top;
    white-space: pre; }
  th { border-bottom: 1pt solid #000; }
  .number { text-align: right; }
  footer { position: relative; padding-top: 32pt; }
  footer svg { position: absolute; left: 34.5%; top: 0; width: 31%; height: 38pt; }
  footer p { width: 31%; border-top: 0.75pt solid #000; }
`;

function tableHtml({ caption, columns, headings, rows }) {
  const rowHtml = (name, cells) =>
    `<tr>${cells.map((lines, at) => element(name, lines.join("\n"), columns[at].isNumber ? ' class="number"' : "")).join("")}</tr>`;
  const widths = columns.map(({ points }) => `<col style="width: ${points.toFixed(1)}pt">`).join("");
  const body = rows.map((cells) => rowHtml("td", cells)).join("\n");
  return `${element("h2", caption)}<table>${widths}<thead>${rowHtml("th", headings)}</thead>${body}</table>`;
}

const paragraphs = (texts) => texts.map((text) => element("p", text)).join("");

function signatureHtml(name, signed) {
  const [signature, date] = ["signature", "date"].map((blank) => t(`inspection.page.${blank}`));
  if (!signed) return paragraphs([name, signature, date]);
  const ink = `<path d="${escapeHtml(signed.path)}" fill="none" stroke="#000" stroke-width="6" stroke-linecap="round"/>`;
  const svg = `<svg viewBox="0 0 ${SIGNATURE_GRID.width} ${SIGNATURE_GRID.height}">${ink}</svg>`;
  return paragraphs([signed.name, signature, signed.date]) + svg;
}

/**
 * A document whose every page has the title, the `facts`, the ledger's `seal`, its number and a line to sign on. `signed` fills that in,
 * from `{name, path, date}`. `signers` gives each of several people a line, by their part.
 */
export function pagesHtml({ title, facts: given, seal, tables, signed, signers = [t("inspection.page.name")] }) {
  const facts = seal ? [...given, t("inspection.page.seal", { seal })] : given;
  const footers = signers.map((name) => `<footer>${signatureHtml(name, signed)}</footer>`).join("");
  const pages = paginate(facts, tables, signers.length).map((parts, at, { length }) => {
    const number = element("p", t("inspection.page.number", { page: at + 1, pages: length }));
    const top = `<header>${element("h1", title)}${number}</header>${paragraphs(facts)}`;
    return `<section>${top}${parts.map(tableHtml).join("")}${footers}</section>`;
  });
  return htmlDocument({ title, style: STYLE, body: pages.join("\n") });
}
