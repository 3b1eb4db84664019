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
const ROW_EXTRA = 2 * ROW_PADDING + 1;
const CAPTION_HEIGHT = 25;
/** The characters of a column that its padding and rule take. */
const GUTTER = 1.5;

// East Asian characters and emoji are drawn about twice as wide.
const widthOf = (text) => text.length + (text.match(/[\u2600-\ud7ff\uf900-\uffff]/g)?.length ?? 0);

/** The most lines that text takes in a column so many characters wide. */
export function linesIn(text, width) {
  let lines = 1;
  let used = -1;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const length = widthOf(word);
    if (used + 1 + length <= width) used += 1 + length;
    else {
      lines += Math.ceil(length / width) - (used < 0 ? 1 : 0);
      used = length % width || width;
    }
  }
  return lines;
}

function withWidths(columns) {
  const taken = columns.reduce((sum, { width }) => sum + (width ?? 0) + GUTTER, 0);
  return columns.map((column) => {
    const width = column.width ?? Math.floor(CHARACTERS_PER_LINE - taken);
    return { ...column, width, points: (width + GUTTER) * CHARACTER_WIDTH };
  });
}

/** Spreads tables over pages. A page is a list of tables, each with its share of the rows. */
export function paginate(facts, tables) {
  const height = BODY_HEIGHT - LINE_HEIGHT * facts.reduce((sum, fact) => sum + linesIn(fact, CHARACTERS_PER_LINE), 0);
  const pages = [[]];
  let room = height;
  for (const table of tables) {
    const columns = withWidths(table.columns);
    const heightOf = (cells) =>
      ROW_EXTRA + LINE_HEIGHT * Math.max(...cells.map((cell, at) => linesIn(cell, columns[at].width)));
    const headHeight = CAPTION_HEIGHT + heightOf(columns.map(({ heading }) => heading));
    const rows = table.rows.map((cells) => cells.map((cell) => String(cell ?? "")));
    let part;

    function startPart(firstRowHeight) {
      if (headHeight + firstRowHeight > room) {
        pages.push([]);
        room = height;
      }
      part = { caption: table.caption, columns, rows: [] };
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
