// What release 0.1.0 stored is brought up to date as it is read.

/** An entry named one `item`, and now has `subjects`. */
export function upgradeEntry({ item, ...entry }) {
  if (!item) return entry;
  const { id, ...names } = item;
  return { ...entry, subjects: [{ itemId: id, ...names }] };
}
