import { timeOf } from "./shared.js";

/** The row of an item's history that keeps what a change overwrote, or none if it changed nothing. */
export function recordEdit(context, { itemId, serial, before, edits }) {
  const { actor, change, now } = context;
  const changed = Object.entries(edits).filter(([field, value]) => value !== (before[field] ?? null));
  if (!changed.length) return [];
  const edit = {
    id: change.clientId,
    itemId,
    serialId: serial?.id ?? null,
    serialNumber: serial?.serialNumber ?? null,
    fields: Object.fromEntries(changed.map(([field, to]) => [field, { from: before[field] ?? null, to }])),
    userId: actor.userId,
    userName: actor.displayName,
    occurredAt: timeOf(context),
    decidedAt: now,
  };
  return [["edit", edit]];
}
