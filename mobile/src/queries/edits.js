const placeOf = ({ version }) => version ?? Number.MAX_SAFE_INTEGER;

/** An item's edits from the device and from the server, each once. The one that stands, which arrived last, is first. */
export function editsOfItem(view, itemId, serverEdits = []) {
  const edits = new Map([...view.state.editsOf(itemId), ...serverEdits].map((edit) => [edit.id, edit]));
  return [...edits.values()].reverse().sort((a, b) => placeOf(b) - placeOf(a));
}
