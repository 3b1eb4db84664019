/**
 * Not every browser or phone can number printed pages, so the pages are laid out here. The text is monospaced, which
 * makes its size known without measuring. Lengths are in points, and a page fits both Letter and A4.
 */
export const FONT_SIZE = 8.5;
export const LINE_HEIGHT = 11;
export const ROW_PADDING = 4;
export const CHARACTERS_PER_LINE = 100;
export const CHARACTER_WIDTH = 5.2;
const BODY_HEIGHT = 620;
const SIGNER_HEIGHT = 44;
const ROW_EXTRA = 2 * ROW_PADDING + 1;
const CAPTION_HEIGHT = 25;
/** The characters of a column that its padding and rule take. */
const GUTTER = 1.5;
const LONGEST_USUAL_WORD = 20;

// East Asian characters and emoji are drawn about twice as wide.
const widthOf = (text) => text.length + (text.match(/[\u2600-\ud7ff\uf900-\uffff]/g)?.length ?? 0);

const wordsOf = (text) => text.match(/[^ ,-]+[,-]? ?|[ ,-]/g) ?? [];
const flowingText = (cell) => String(cell ?? "").replace(/\s+/g, " ");

/** Breaks text into lines of so many characters: after a space or comma, or else a hyphen, or else inside a word. */
export function wrap(text, width) {
  const fits = (line) => widthOf(line.trimEnd()) <= width;
  const flowing = flowingText(text);
  if (fits(flowing)) return [flowing];
  const lines = [""];
  // A stock number is read more surely from one line.
  const words = flowing.match(/[^ ,]+,? ?|[ ,]/g).flatMap((whole) => (fits(whole) ? [whole] : wordsOf(whole)));
  for (const word of words) {
    for (const piece of fits(word) ? [word] : [...word]) {
      if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
      else lines.push(piece);
    }
  }
  return lines.map((line) => line.trimEnd());
}

const heightOf = (cells) => ROW_EXTRA + LINE_HEIGHT * Math.max(...cells.map((lines) => lines.length));

function longestWord(cells) {
  let longest = 0;
  for (const cell of new Set(cells)) {
    for (const word of wordsOf(flowingText(cell))) longest = Math.max(longest, widthOf(word.trimEnd()));
  }
  return longest;
}

/** A column grows to hold its longest word, with room that the column of no set width can spare. */
function withWidths({ columns, rows }) {
  const widths = columns.map(({ width }) => width);
  const rest = () => Math.floor(widths.reduce((left, width) => left - (width ?? 0) - GUTTER, CHARACTERS_PER_LINE));
  const needs = columns.map(({ heading }, at) => longestWord([heading, ...rows.map((cells) => cells[at])]));
  const kept = Math.min(needs[widths.findIndex((width) => !width)] ?? 0, LONGEST_USUAL_WORD);
  const shortOf = (at) => needs[at] - widths[at];
  const tooNarrow = [...widths.keys()].filter((at) => widths[at] && shortOf(at) > 0);
  for (const at of tooNarrow.sort((a, b) => shortOf(a) - shortOf(b))) {
    if (rest() - shortOf(at) >= kept) widths[at] = needs[at];
  }
  return columns.map((column, at) => {
    const width = widths[at] ?? rest();
    return { ...column, width, points: (width + GUTTER) * CHARACTER_WIDTH };
  });
}

/** Spreads tables over pages. A page is a list of tables, each with its share of the rows, and a cell is its lines. */
export function paginate(facts, tables, signerCount = 1) {
  const factLines = facts.reduce((sum, fact) => sum + wrap(fact, CHARACTERS_PER_LINE).length, 0);
  const height = BODY_HEIGHT - LINE_HEIGHT * factLines - SIGNER_HEIGHT * (signerCount - 1);
  const pages = [[]];
  let room = height;
  for (const table of tables) {
    const columns = withWidths(table);
    const wrapped = (cells) => cells.map((cell, at) => wrap(cell, columns[at].width));
    const headings = wrapped(columns.map(({ heading }) => heading));
    const headHeight = CAPTION_HEIGHT + heightOf(headings);
    const rows = table.rows.map(wrapped);
    let part;

    function startPart(firstRowHeight) {
      if (headHeight + firstRowHeight > room) {
        pages.push([]);
        room = height;
      }
      part = { caption: table.caption, columns, headings, rows: [] };
      pages.at(-1).push(part);
      room -= headHeight;
    }

    startPart(rows.length ? heightOf(rows[0]) : 0);
    for (const cells of rows) {
      const rowHeight = heightOf(cells);
      if (rowHeight > room && part.rows.length) startPart(rowHeight);
      part.rows.push(cells);
      room -= rowHeight;
    }
  }
  return pages;
}
