/** Holds a screen against the server's database, which the phone cannot see. */
import assert from "node:assert/strict";
import { canSeeReview } from "#domain/permissions.js";
import { entriesOn, isQueued, stored } from "./copies.js";
import { statement } from "./statements.js";

export const thousandths = (quantity) => Math.round(quantity * 1000);
const deltaOf = ({ kind, type, quantity }) =>
  (type === "issue" || kind === "transfer" ? -1 : 1) * thousandths(quantity);

/** The refusals that only a device holds, as its users are shown them. */
export const refusedHere = ({ clerks }, view) => clerks.flatMap(({ member }) => view.seenBy(member).refusedHereOnly);

const outcomeOf = (sqlite, { member }, { clientId }) =>
  statement(sqlite, "select * from outcomes where orgId = ? and clientId = ?").get(member.orgId, clientId);

/** Whether a change had left the queue before the server lost it. The device then has it sealed, and cannot show it. */
function isFromLostHistory(world, device, { clientId }) {
  const { era } = stored(device, "journal");
  return entriesOn(world, device).some((entry) => entry.era < era && entry.facts.includes(clientId));
}

function checkRefusalExpected({ expectedRefusal, refusedAs, change: { replaces, undoes } }) {
  assert.ok(refusedAs || replaces || undoes || expectedRefusal.code === "forbidden", "a good change is not shown");
}

/**
 * The item that never runs out must show the ledger's balance at the row's version, plus each of the phone's own changes
 * that came after it, once.
 */
export function checkScreen(world, device, view) {
  for (const item of view.findItems()) assert.ok(item.quantity >= 0, `${item.nomenclature} shows ${item.quantity}`);
  for (const review of view.all("reviews")) assert.ok(canSeeReview(view.actor, review), "another's review is shown");
  const item = view.item(world.server.unit.plentyId);
  if (!item) return assert.ok(!view.complete, "a phone that has pulled everything lacks an item");
  const [{ cursor }, { commit }] = [stored(device, "cursor"), stored(device, "meta")];
  const sqlite = world.server.databaseKnowing([cursor, commit].filter(Boolean));
  const pending = new Map(view.pending.map((entry) => [entry.change.clientId, entry]));
  const own = [...device.confirmed, ...device.confirming.filter(({ clientId }) => pending.has(clientId))];
  const balanceAt = statement(sqlite, "select sum(delta) from transactions where itemId = ? and version <= ?");
  let expected = balanceAt.pluck().get(item.id, item.version);

  for (const change of own.filter(({ itemId, quantity }) => itemId === item.id && quantity)) {
    const [outcome, entry] = [outcomeOf(sqlite, device, change), pending.get(change.clientId)];
    if (entry?.expectedRefusal) checkRefusalExpected(entry);
    const isInRow = outcome?.status === 201 && outcome.version <= item.version;
    if (isInRow || entry?.expectedRefusal) continue;
    if (entry || (outcome?.status === 201 && isQueued(device, change))) {
      // The Undo of an issue gives back only what has not been turned in.
      const givenBack = change.undoes && change.type === "turn_in" && view.state.transaction(change.clientId);
      expected += deltaOf(givenBack ? { ...change, quantity: givenBack.quantity } : change);
    } else {
      const isRefused =
        outcome?.status >= 300 || refusedHere(device, view).some((each) => each.change.clientId === change.clientId);
      assert.ok(isRefused || isFromLostHistory(world, device, change), "a confirmed change is not shown");
    }
  }
  assert.equal(thousandths(item.quantity), expected, "the screen does not count each change once");
}

/** After a round, a change that is in neither the queue nor the rows is one that the screen says is held behind a gap. */
export function checkHeldIsShown(world, device) {
  const { sqlite, version } = device.lastRound;
  const isMissing = (change) => !isQueued(device, change) && !(outcomeOf(sqlite, device, change)?.version <= version);
  if (!device.confirmed.some(isMissing)) return;
  world.count("rounds that ended with a change held");
  const { owed } = stored(device, "journal");
  // It is owed "now" if the server has lost it again. The next round then begins by handing it in.
  const isSaidToBeHeld = owed === "held" && device.phone.view().organization.heldChanges > 0;
  assert.ok(isSaidToBeHeld || owed === "now", "a change is missing, and nothing says so");
}
