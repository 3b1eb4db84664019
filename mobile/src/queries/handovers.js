/**
 * Some rows with each handover's gathered where its first one stood, as `{id, handoverId, lines}`. A handover of one
 * row stays a row.
 */
export function groupHandovers(rows, handoverIdOf = (row) => row.handoverId) {
  const groups = new Map();
  for (const row of rows) {
    const key = handoverIdOf(row) ?? row;
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return [...groups].map(([id, lines]) => (lines.length > 1 ? { id, handoverId: id, lines } : lines[0]));
}

/** A handover as far as it is known, from the device and from any answer of the server. */
export function handoverWithId(view, id, fromServer) {
  const known = [...(fromServer?.transactions ?? []), ...view.state.linesOfHandover(id)];
  return {
    lines: [...new Map(known.map((line) => [line.id, line])).values()],
    signature: view.state.signature(id) ?? fromServer?.signature,
    refused: view.reviews().filter(({ change }) => change.handoverId === id),
  };
}
