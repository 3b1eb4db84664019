/** Takes up to one row more than `limit`, which shows whether a next page exists. */
export const toPage = (name, rows, limit, positionOf) => ({
  [name]: rows.slice(0, limit),
  next: rows.length > limit ? positionOf(rows[limit - 1]) : null,
});
