// Metro runs a module when it is first used, so this is no part of the app's start.
import { encode } from "uqr";
import { element, htmlDocument } from "../sheets/html";
import { labelsPerSheet } from "./papers";

const QR_OPTIONS = { ecc: "M", border: 4 };
// In points. The code's own blank border is the label's margin on that side.
const PADDING = 5;
const LINE_HEIGHT = 1.15;
// A bold capital's width over its size, with room for the ragged ends of lines.
const CHARACTER_WIDTH = 0.78;
const SMALLEST_TYPE = 4;

const pt = (length) => `${length.toFixed(2)}pt`;

/** One stroke for each run of dark squares, which keeps a hundred sheets to a few megabytes. */
function codeSvg({ data, size }) {
  const runs = data.flatMap((row, y) =>
    [...row.map(Number).join("").matchAll(/1+/g)].map((run) => `M${run.index} ${y}.5h${run[0].length}`),
  );
  return `<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path stroke="#000" d="${runs.join("")}"/></svg>`;
}

/** The largest type, up to `largest`, in which a text fits a box. */
function typeToFit(text, width, height, largest) {
  const linesAt = (size) => Math.ceil((text.length * size * CHARACTER_WIDTH) / width);
  const longestWord = Math.max(...text.split(/[ ,]/).map(({ length }) => length));
  let size = Math.min(largest, Math.max(width / (longestWord * CHARACTER_WIDTH), largest / 3));
  while (size > SMALLEST_TYPE && linesAt(size) * size * LINE_HEIGHT > height) size -= 0.25;
  return size;
}

function layoutOf({ width, height }) {
  const side = Math.min(height, width * 0.38);
  return { side, textWidth: width - side - PADDING, textHeight: height - 2 * PADDING, lineType: side / 9 };
}

function textHtml({ title, lines }, { textWidth, textHeight, lineType }) {
  const lineHeight = lineType * LINE_HEIGHT;
  const sized = (name, text, height, largest) =>
    // A browser would not break a name after a bare comma.
    element(
      name,
      text.replaceAll(",", ",\u200b"),
      ` style="font-size: ${pt(typeToFit(text, textWidth, height, largest))}"`,
    );
  const heading = sized("h2", title, textHeight - lines.length * lineHeight, lineType * (lines.length > 1 ? 1.4 : 3));
  return (
    heading +
    lines.map((line) => element("p", line, ` style="font-size: ${pt(typeOfLine(line, textWidth, lineType))}"`)).join("")
  );
}

const typeOfLine = (line, width, largest) => Math.max(SMALLEST_TYPE, Math.min(largest, width / (line.length * 0.62)));

const styleOf = ({ page, width, height, columns, left, top, gap }, { side }) => `
  @page { ${page ? `size: ${pt(page.width)} ${pt(page.height)}; margin: 0` : "margin: 36pt"}; }
  * { box-sizing: border-box; margin: 0; }
  body { color: #000; background: #fff; font: 8pt/${LINE_HEIGHT} Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none; }
  section { display: grid; grid-template-columns: repeat(${columns}, ${pt(width)}); grid-auto-rows: ${pt(height)};
    column-gap: ${pt(gap)}; padding: ${pt(top)} 0 0 ${pt(left)}; }
  section + section { page-break-before: always; }
  article { display: flex; align-items: center; overflow: hidden; ${page ? "" : "border: 0.5pt dashed #999;"} }
  svg { flex: none; width: ${pt(side)}; height: ${pt(side)}; }
  article div { display: flex; flex-direction: column; min-width: 0; max-height: 100%; padding: ${pt(PADDING)};
    padding-left: 0; overflow-wrap: anywhere; }
  h2 { min-height: 0; overflow: hidden; }
`;

/** A printable document of `labels` on a `paper`, after `skipped` places that have been used already. */
export function labelsHtml({ title, labels, paper, skipped }) {
  const layout = layoutOf(paper);
  const cells = [
    ...Array(skipped).fill("<span></span>"),
    ...labels.map(
      (label) => `<article>${codeSvg(encode(label.code, QR_OPTIONS))}<div>${textHtml(label, layout)}</div></article>`,
    ),
  ];
  const perSheet = labelsPerSheet(paper);
  const sheets = Array.from(
    { length: Math.ceil(cells.length / perSheet) },
    (_, at) => `<section>${cells.slice(at * perSheet, (at + 1) * perSheet).join("\n")}</section>`,
  );
  return htmlDocument({ title, style: styleOf(paper, layout), body: sheets.join("\n") });
}
