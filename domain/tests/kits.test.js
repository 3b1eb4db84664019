import fc from "fast-check";
import { checkChange, effectOfChange } from "../changes/index.js";
import { isoTime } from "../clock.js";
import { totalOf } from "../custody.js";
import { refusalOf } from "../errors.js";
import { kitWith } from "../kits/list.js";
import { quantityIn, reportsOfKit } from "../kits/shortages.js";
import { RECORDS } from "../records.js";
import { layOver } from "../rowSet.js";

const [IDS, AUTHORIZED] = [["socket", "wrench"], 3];
const actor = { userId: "admin", displayName: "Admin", role: "admin", status: "active", sectionIds: [] };

function newKit() {
  const { laid, state } = layOver({ byId: () => undefined, find: () => [] });
  const listed = (id) => ({ id, nomenclature: id, quantity: AUTHORIZED, listedAt: isoTime(0) });
  laid.items.put({ id: "box", category: "serialized" });
  laid.serials.put({ id: "serial", itemId: "box", status: "on_hand" });
  laid.kits.put(kitWith("box", IDS.map(listed)));
  function isAccepted(change) {
    const context = { state, actor, change, now: isoTime(1e9) };
    if (refusalOf(() => checkChange(context))) return false;
    for (const [record, row] of effectOfChange(context)) laid[RECORDS[record].list].put(row);
    return true;
  }
  return { state, isAccepted };
}

/** What people enter of a box whose pieces come and go unsaid between checks, and what it lacks in the end. */
function live(steps) {
  let lacks;
  const changes = [];
  const enter = (fields) =>
    changes.push({
      clientId: `${changes.length}`,
      serialId: "serial",
      occurredAt: isoTime(changes.length + 1),
      ...fields,
    });
  for (const { seen, filled } of steps) {
    lacks = Object.fromEntries(IDS.map((id, at) => [id, seen[at]]));
    enter({
      kind: "kit.check",
      short: IDS.filter((id) => lacks[id]).map((id) => ({ componentId: id, quantity: lacks[id] })),
    });
    for (const componentId of filled) {
      if (!lacks[componentId]) continue;
      lacks[componentId]--;
      enter({ kind: "kit.fill", source: "receipt", componentId, quantity: 1 });
    }
  }
  return { changes, lacks };
}

test("checks and fills leave a kit as its box is, and each shortage reported once, in any order of arrival", () => {
  const step = fc.record({
    seen: fc.tuple(fc.nat(AUTHORIZED), fc.nat(AUTHORIZED)),
    filled: fc.array(fc.constantFrom(...IDS), { maxLength: 3 }),
  });
  const story = fc.array(step, { minLength: 1, maxLength: 4 }).chain((steps) => {
    const { changes, lacks } = live(steps);
    return fc.tuple(fc.shuffledSubarray(changes, { minLength: changes.length }), fc.constant(lacks));
  });
  function endsRight([arrivals, lacks]) {
    const { state, isAccepted } = newKit();
    // A fill that overtakes its check goes to review, and is sent again.
    const inReview = arrivals.filter((change) => !isAccepted(change));
    const stillRefused = inReview.filter((change) => !isAccepted(change));
    const serial = state.serial("serial");
    const recorded = (id) => [quantityIn(serial.short, id), totalOf(reportsOfKit(state, serial, id))];
    expect([stillRefused, IDS.map(recorded)]).toEqual([[], IDS.map((id) => [lacks[id], lacks[id]])]);
  }
  fc.assert(fc.property(story, endsRight), { seed: 1, numRuns: 400 });
});
