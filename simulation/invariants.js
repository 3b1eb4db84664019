import { RECORDS } from "#domain/records.js";
import assert from "node:assert/strict";
import { TABLE_OF_LIST } from "../backend/database/queries/records.js";
import { auditRecords } from "../backend/services/auditRecords.js";
import { canUndo } from "../mobile/src/queries/undo.js";
import { refusedHere, thousandths } from "./screen.js";
import { hadNothingToSettle } from "./settling.js";

const byKey = (rows, key) => new Map(rows.map((row) => [row[key], row]));
const outcomesIn = (sqlite) => byKey(sqlite.prepare("select * from outcomes").all(), "clientId");

function checkLedger(sqlite) {
  const balances = new Map();
  for (const { itemId, delta, balance } of sqlite.prepare("select * from transactions order by version, line").all()) {
    balances.set(itemId, (balances.get(itemId) ?? 0) + delta);
    assert.equal(balance, balances.get(itemId), "a balance is not the sum of the ledger");
    assert.ok(balance >= 0, "stock went negative");
  }
  const serialCount = sqlite.prepare("select count(*) from serials where itemId = ? and status = ?").pluck();
  for (const item of sqlite.prepare("select * from items").all()) {
    assert.equal(item.quantity, balances.get(item.id) ?? 0, "a quantity differs from its ledger");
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

/** Each transfer is one line out and one line in, in the same commit, so it never changes the organization's total. */
function checkTransfers(world) {
  const { sqlite } = world.server;
  const outcomes = outcomesIn(sqlite);
  const linesOf = sqlite.prepare(
    "select * from transactions where version = ? and transferId is not null order by line",
  );
  for (const { kind, clientId, quantity = 1 } of world.devices.flatMap(({ confirmed }) => confirmed)) {
    const outcome = outcomes.get(clientId);
    if (kind !== "transfer" || outcome?.status !== 201) continue;
    const lines = linesOf.all(outcome.version);
    const moved = thousandths(quantity ?? 1);
    assert.equal(lines.map(({ delta }) => delta).join(), `${-moved},${moved}`, "a transfer changed the total");
    assert.notEqual(lines[0].sectionId, lines[1].sectionId);
  }
}

function checkNothingLostOrDoubled(world) {
  const { sqlite } = world.server;
  const outcomes = outcomesIn(sqlite);
  const reviews = byKey(sqlite.prepare("select * from reviews").all(), "id");
  const timesPosted = sqlite.prepare("select count(*) from transactions where id = ?").pluck();
  const postedAs = sqlite.prepare("select userId from transactions where id = ?");
  const settled = new Set();
  for (const device of world.devices) {
    const shownRefused = new Set(refusedHere(device, device.phone.view()).map(({ change }) => change.clientId));
    for (const { clientId, kind, replaces, reviewId } of device.confirmed) {
      const outcome = outcomes.get(clientId);
      const isAccepted = outcome?.status < 300;
      // A correction's line is under the name of whoever made the change that it corrects. A posting moved
      // nothing on the shelf, and is the decision of whoever may post.
      const named = [
        [outcome, clientId],
        [reviews.get(clientId), clientId],
        [postedAs.get(clientId), kind === "count.post" ? clientId : (replaces ?? clientId)],
      ];
      for (const [row, id] of named)
        if (row) assert.equal(row.userId, world.authorIds.get(id), `a ${kind} is another's`);
      if (device.isShared && isAccepted) world.count("changes accepted from the shared device");
      assert.ok(timesPosted.get(clientId) <= 1, "a change was posted twice");
      if (kind === "transaction")
        assert.equal(timesPosted.get(clientId), Number(isAccepted), "an outcome and the ledger differ");
      const isShown = isAccepted || reviews.has(outcome?.reviewId) || shownRefused.has(clientId);
      assert.ok(isShown || (outcome && hadNothingToSettle(world, outcome)), "a change was lost");
      if (!isShown) world.count("changes that came back with nothing to settle");
      assert.ok(!(isAccepted && reviews.has(clientId)), "a change is both applied and in review");
      world.count(isAccepted ? "accepted changes" : "refused changes");
      if (isAccepted) world.count(`kind ${kind}`);
      const original = replaces ?? reviewId;
      if (!isAccepted || !original) continue;
      assert.ok(!settled.has(original) && !(outcomes.get(original)?.status < 300), "a review was settled twice");
      settled.add(original);
    }
  }
}

/** Every phone holds every record that it should, each as the server has it. */
async function checkPhonesAgree(world) {
  const { services, unit } = world.server;
  const asText = (rows) =>
    rows
      .map((row) => JSON.stringify(row))
      .sort()
      .join("\n");
  const byId = (rows) => Object.fromEntries(JSON.parse(JSON.stringify(rows)).map((row) => [row.id, row]));
  const views = world.devices.flatMap(({ phone, clerks }) => clerks.map(({ member }) => phone.view().seenBy(member)));
  for (const view of views) assert.deepEqual(view.pending, [], "a queue is stuck");
  for (const { list, isVisibleTo = () => true, keepsOpenOnly } of Object.values(RECORDS)) {
    const onServer = await TABLE_OF_LIST[list].where(services.db, unit.admin.orgId, "true");
    if (onServer.length) world.count(`record ${list}`);
    for (const view of views) {
      const isKept = (row) => isVisibleTo(view.actor, row) && !((keepsOpenOnly || list === "reviews") && row.deletedAt);
      const [shown, wanted] = [view.all(list).filter(isKept), onServer.filter(isKept)];
      // The same text is the same rows, and is far quicker to compare.
      if (asText(shown) !== asText(wanted)) assert.deepEqual(byId(shown), byId(wanted), `a phone's ${list} differ`);
    }
  }
}

/** The server finds a line only by its change's id, so no screen may offer to undo a change's later line. */
function checkUndosOffered(world) {
  const outcomes = outcomesIn(world.server.sqlite);
  for (const { phone } of world.devices) {
    const view = phone.view();
    const laterLines = view.all("transactions").filter(({ id }) => !outcomes.has(id));
    for (const line of laterLines) assert.ok(!canUndo(view, line), "an Undo is offered that the server would refuse");
  }
}

export async function checkEnd(world) {
  checkNothingLostOrDoubled(world);
  checkLedger(world.server.sqlite);
  checkTransfers(world);
  checkUndosOffered(world);
  assert.equal((await auditRecords(world.server.services.db)).join("\n"), "");
  await checkPhonesAgree(world);
}
