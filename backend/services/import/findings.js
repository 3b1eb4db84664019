/** Collects what an import has to say about rows. A problem's row is left out; a warning's row is imported. */
export function createFindings(columns) {
  const headings = new Map(columns.map(({ field, heading }) => [field, heading]));
  const lists = { problems: [], warnings: [] };
  const addTo = (list) => (row, field, message, code) =>
    void list.push({ row, column: (field && (headings.get(field) ?? field)) ?? null, message, code });
  return {
    problem: addTo(lists.problems),
    warning: addTo(lists.warnings),
    alreadyThere: (row, message) => addTo(lists.problems)(row, null, message, "already_there"),
    hasColumn: (field) => headings.has(field),
    inRowOrder() {
      for (const list of Object.values(lists)) list.sort((a, b) => a.row - b.row);
      return lists;
    },
  };
}
