/** A row never changes, so what is worked out from it is kept, from when it is first needed. */
export function perRow(workOut) {
  const kept = new WeakMap();
  return (row) => kept.get(row) ?? kept.set(row, workOut(row)).get(row);
}
