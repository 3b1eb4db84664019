import { CHARACTER_WIDTH, CHARACTERS_PER_LINE, paginate, wrap } from "./layout.js";

test("a column widens for a long word, and the table stays within the page", () => {
  const columns = [{ heading: "Bin", width: 9 }, { heading: "Item" }, { heading: "Unit", width: 4 }];
  const rows = [["CONEX12SHELF3", "LUBRICATING OIL,ENGINE", "GALLONS"]];
  const [[table]] = paginate([], [{ columns, rows }]);
  expect(table.rows).toEqual([rows[0].map((cell) => [cell])]);
  const points = table.columns.reduce((sum, column) => sum + column.points, 0);
  expect(points).toBeLessThanOrEqual(CHARACTERS_PER_LINE * CHARACTER_WIDTH);
});

test("a word longer than the page can spare is broken, and takes no room from the names", () => {
  const columns = [{ heading: "Bin", width: 30 }, { heading: "Item" }, { heading: "Note", width: 40 }];
  const [[table]] = paginate([], [{ columns, rows: [["X".repeat(60), "SCREWDRIVER,ELECTRIC", ""]] }]);
  expect(table.rows[0].slice(0, 2)).toEqual([["X".repeat(30), "X".repeat(30)], ["SCREWDRIVER,ELECTRIC"]]);
});

test("a stock number breaks at a hyphen only where no line could hold it", () => {
  expect(wrap("BELT,V · 9999-01-234-0005", 20)).toEqual(["BELT,V ·", "9999-01-234-0005"]);
  expect(wrap("9999-01-234-0005", 12)).toEqual(["9999-01-234-", "0005"]);
});
