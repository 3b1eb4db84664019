/** What a device has stored. It cannot read its copy of the journal, so that is opened here with the server's key. */
import assert from "node:assert/strict";
import { unlock } from "../backend/services/journal/bundles.js";
import { dropOthersBundles } from "../mobile/src/sync/journal.js";
import { prefixOf } from "../mobile/src/sync/keys.js";

const keyOf = ({ phone }, name) => prefixOf(phone.scope) + name;

export const stored = (device, name) => JSON.parse(device.values.get(keyOf(device, name)) ?? "{}");

export const isQueued = (device, { clientId }) => device.values.has(keyOf(device, `queue/${clientId}`));

/** A fact is a change, by its id, or something that was done to a member, by this name. */
export const nameOfEvent = ({ userId, action, createdAt }) =>
  `${action} ${userId} ${new Date(createdAt).toISOString()}`;

export function withFacts(entry) {
  const { changes = [], rows = [] } = JSON.parse(entry.body);
  const events = rows.flatMap(([table, row]) => (table === "memberEvents" ? nameOfEvent(row) : []));
  return { ...entry, facts: [...changes.map(({ change }) => change.clientId), ...events] };
}

function opened({ server, openedBundles }, sealed) {
  if (!openedBundles.has(sealed)) {
    const entries = unlock(server.services.journalKey, server.unit.admin.orgId, sealed);
    openedBundles.set(sealed, entries.map(withFacts));
  }
  return openedBundles.get(sealed);
}

/** The entries on a device, each with its `facts`, and the `era` and `isOwn` of its bundle. */
export function entriesOn(world, device) {
  const texts = [...device.values].flatMap(([key, text]) => (key.startsWith(keyOf(device, "journal/")) ? text : []));
  const bundles = texts.flatMap((text) => JSON.parse(text).bundles);
  return bundles.flatMap(({ sealed, era, isOwn }) => opened(world, sealed).map((entry) => ({ ...entry, era, isOwn })));
}

export const factsIn = (entries) => new Set(entries.flatMap(({ facts }) => facts));

/** A device has each change that was confirmed on it: in its queue, or among the bundles that it never drops. */
export function checkOwnAreKept(world, device) {
  const kept = factsIn(entriesOn(world, device).filter(({ isOwn }) => isOwn));
  for (const change of device.confirmed)
    assert.ok(isQueued(device, change) || kept.has(change.clientId), "a device has no copy of its own change");
}

/** As the app does when the device is full. Other people's entries go, and their facts are noted as `dropped`. */
export async function makeRoom(world, device) {
  const marksOf = (entries) => entries.map(({ mark }) => mark);
  const before = entriesOn(world, device);
  device.hasMadeRoom = true;
  for (const fact of factsIn(before.filter(({ isOwn }) => !isOwn))) device.dropped.add(fact);
  if (!(await device.attempt(({ storage }) => dropOthersBundles(storage)))) return;
  const own = before.filter(({ isOwn }) => isOwn);
  assert.deepEqual(marksOf(entriesOn(world, device)), marksOf(own), "making room left more or less than its own");
  checkOwnAreKept(world, device);
}
