const inches = (length) => length * 72;
const millimetres = (length) => inches(length / 25.4);
const LETTER = { width: inches(8.5), height: inches(11) };
const A4 = { width: millimetres(210), height: millimetres(297) };

/**
 * Sheets of labels, in points. `left` and `top` place the first label, and `gap` is between columns.
 * Plain paper has no `page`: it keeps the usual margins, fits both Letter and A4, and has lines to cut along.
 */
export const PAPERS = {
  letter30: {
    page: LETTER,
    columns: 3,
    rows: 10,
    width: inches(2.625),
    height: inches(1),
    left: inches(0.1875),
    top: inches(0.5),
    gap: inches(0.125),
  },
  letter10: {
    page: LETTER,
    columns: 2,
    rows: 5,
    width: inches(4),
    height: inches(2),
    left: inches(0.15625),
    top: inches(0.5),
    gap: inches(0.1875),
  },
  a4by21: {
    page: A4,
    columns: 3,
    rows: 7,
    width: millimetres(63.5),
    height: millimetres(38.1),
    left: millimetres(7.25),
    top: millimetres(15.15),
    gap: millimetres(2.5),
  },
  plain: { columns: 3, rows: 9, width: 172, height: 76, left: 0, top: 0, gap: 0 },
};

export const labelsPerSheet = ({ columns, rows }) => columns * rows;
