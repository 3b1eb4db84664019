import assert from "node:assert/strict";
import { can, canSeeReview } from "#domain/permissions.js";

const thousandths = (quantity) => Math.round(quantity * 1000);
const deltaOf = ({ type, quantity }) => (type === "issue" ? -1 : 1) * thousandths(quantity);
const byKey = (rows, key) => new Map(rows.map((row) => [row[key], row]));
const outcomesIn = (sqlite) => byKey(sqlite.prepare("select * from outcomes").all(), "clientId");

const epochOf = (device) => JSON.parse([...device.values].find(([key]) => key.endsWith("/meta"))[1]).epoch;

/**
 * Holds a screen against the server's database, which the phone cannot see. The item that never runs out must show
 * the ledger's balance at the row's version, plus each of the phone's own changes that came after it, once.
 */
export function checkScreen(world, device, view) {
  for (const item of view.findItems()) assert.ok(item.quantity >= 0, `${item.nomenclature} shows ${item.quantity}`);
  const item = view.item(world.server.unit.plentyId);
  if (!item) return;
  const sqlite = world.server.databaseOf(epochOf(device));
  const outcomes = outcomesIn(sqlite);
  const pending = new Map(view.pending.map((entry) => [entry.change.clientId, entry]));
  const own = [...device.confirmed, ...(pending.has(device.confirming?.clientId) ? [device.confirming] : [])];
  let expected = sqlite
    .prepare("select sum(delta) from transactions where itemId = ? and version <= ?")
    .pluck()
    .get(item.id, item.version);

  for (const change of own.filter(({ itemId, kind }) => itemId === item.id && kind === "transaction")) {
    const [outcome, entry] = [outcomes.get(change.clientId), pending.get(change.clientId)];
    const isRefusedHere = view.refusedHereOnly.some((refused) => refused.change.clientId === change.clientId);
    assert.ok(outcome || entry || isRefusedHere, "a confirmed change is neither on the server nor pending");
    if (entry?.expectedRefusal) {
      const { replaces, undoes } = entry.change;
      assert.ok(
        entry.refusedAs || replaces || undoes || !can(view.actor, "issue", item.sectionId),
        "a good change is not shown",
      );
    }
    const counts = entry ? !entry.expectedRefusal : outcome?.status === 201;
    const isInRow = outcome?.status === 201 && outcome.version <= item.version;
    if (counts && !isInRow) expected += deltaOf(change);
  }
  assert.equal(thousandths(item.quantity), expected, "the screen does not count each change once");
}

function checkLedger(sqlite) {
  const balances = new Map();
  for (const { itemId, delta, balance } of sqlite.prepare("select * from transactions order by version").all()) {
    balances.set(itemId, (balances.get(itemId) ?? 0) + delta);
    assert.equal(balance, balances.get(itemId), "a balance is not the sum of the ledger");
    assert.ok(balance >= 0, "stock went negative");
  }
  const serialCount = sqlite.prepare("select count(*) from serials where itemId = ? and status = ?").pluck();
  for (const item of sqlite.prepare("select * from items").all()) {
    assert.equal(item.quantity, balances.get(item.id) ?? 0, "a quantity differs from its ledger");
    assert.equal(item.serialsOut, serialCount.get(item.id, "issued"));
    if (item.category === "serialized") assert.equal(item.quantity, thousandths(serialCount.get(item.id, "on_hand")));
  }
  assert.deepEqual(
    sqlite
      .prepare("select sectionId, category, items, low from stockCounts where items != 0 or low != 0 order by 1, 2")
      .raw()
      .all(),
    sqlite
      .prepare(
        "select sectionId, category, count(*), sum(minLevel > 0 and quantity <= minLevel) from items where deletedAt is null group by 1, 2 order by 1, 2",
      )
      .raw()
      .all(),
  );
}

function checkNothingLostOrDoubled(world) {
  const { sqlite } = world.server;
  const outcomes = outcomesIn(sqlite);
  const reviews = byKey(sqlite.prepare("select * from reviews").all(), "id");
  const timesPosted = sqlite.prepare("select count(*) from transactions where id = ?").pluck();
  const settled = new Set();
  for (const device of world.devices) {
    const shownRefused = new Set(device.phone.view().refusedHereOnly.map(({ change }) => change.clientId));
    for (const { clientId, kind, replaces, reviewId } of device.confirmed) {
      const outcome = outcomes.get(clientId);
      const isAccepted = outcome?.status < 300;
      assert.ok(timesPosted.get(clientId) <= 1, "a change was posted twice");
      if (kind === "transaction")
        assert.equal(timesPosted.get(clientId), Number(isAccepted), "an outcome and the ledger differ");
      assert.ok(isAccepted || reviews.has(outcome?.reviewId) || shownRefused.has(clientId), "a change was lost");
      world.count(isAccepted ? "accepted changes" : "refused changes");
      const original = replaces ?? reviewId;
      if (!isAccepted || !original) continue;
      assert.ok(!settled.has(original) && !(outcomes.get(original)?.status < 300), "a review was settled twice");
      settled.add(original);
    }
  }
}

function checkPhonesAgree({ server: { sqlite }, devices }) {
  const rowsOf = (sql) => sqlite.prepare(sql).all();
  const sorted = (rows) => [...rows].map((row) => JSON.stringify(row)).sort();
  for (const { phone } of devices) {
    const view = phone.view();
    assert.deepEqual(view.pending, [], "a queue is stuck");
    assert.deepEqual(
      sorted(
        view
          .findItems()
          .map(({ id, version, quantity, holdings }) => [id, version, thousandths(quantity), JSON.stringify(holdings)]),
      ),
      sorted(rowsOf("select id, version, quantity, holdings from items where deletedAt is null").map(Object.values)),
    );
    assert.deepEqual(
      sorted(view.serials().map(({ id, status, holder }) => [id, status, holder])),
      sorted(rowsOf("select id, status, holder from serials").map(Object.values)),
    );
    assert.deepEqual(
      sorted(view.transactions().map(({ id }) => id)),
      sorted(rowsOf("select id from transactions").map(({ id }) => id)),
    );
    const visible = rowsOf("select * from reviews where state = 'open'").filter((review) =>
      canSeeReview(view.actor, review),
    );
    assert.deepEqual(sorted(view.reviews().map(({ id }) => id)), sorted(visible.map(({ id }) => id)));
  }
}

export function checkEnd(world) {
  checkNothingLostOrDoubled(world);
  checkLedger(world.server.sqlite);
  checkPhonesAgree(world);
}
