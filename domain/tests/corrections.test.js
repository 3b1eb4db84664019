import { checkChange, effectOfChange } from "../changes/index.js";
import { isoTime } from "../clock.js";
import { refusalOf } from "../errors.js";
import { RECORDS } from "../records.js";
import { layOver } from "../rowSet.js";

const actor = { userId: "admin", displayName: "Admin", role: "admin", status: "active", sectionIds: [] };
const at = (minute) => ({ occurredAt: isoTime(minute * 60_000) });
let laid, state, count;

/** Gives the change's id. A refused change becomes a review, and its code is kept in `enter.code`. */
function enter(fields) {
  const change = { clientId: `change ${count++}`, itemId: "item", ...fields };
  const context = { state, actor, change, now: at(100).occurredAt };
  const { clientId: id, kind } = change;
  enter.code = refusalOf(() => checkChange(context))?.code ?? "ok";
  if (enter.code !== "ok") laid.reviews.put({ id, kind, change, itemId: "item", state: "open", userId: "admin" });
  else for (const [record, row] of effectOfChange(context)) laid[RECORDS[record].list].put(row);
  return id;
}

function stock(category) {
  ({ laid, state } = layOver({ byId: () => undefined, find: () => [] }));
  count = 0;
  laid.items.put({ id: "item", category, quantity: 1, quantityOut: 0, quantityMissing: 0, quantityUnrecorded: 0 });
  if (category === "tool") return {};
  laid.serials.put({ id: "serial", itemId: "item", status: "on_hand" });
  return { serialId: "serial" };
}

const move = (type, fields) => ({ kind: "transaction", type, quantity: 1, toFrom: "Holder", jobRef: "1", ...fields });

const ENDINGS = {
  "turn-in": (loanId, which) => move("turn_in", { ...which, undoes: loanId }),
  report: (loanId) => ({ kind: "incident.report", loanId, cause: "broken", note: "Cracked" }),
  pass: (loanId) => ({ kind: "loan.pass", loanId, fromName: "Holder", toFrom: "Another" }),
  fitting: (loanId) => ({ kind: "loan.fit", loanId, equipment: "Truck" }),
};
const CASES = Object.keys(ENDINGS)
  .flatMap((name) => [
    [name, "tool"],
    [name, "serialized"],
  ])
  .filter(([name, category]) => name !== "fitting" || category !== "tool");

describe.each(CASES)(
  "a %s of a %s item, refused since its loan was closed, and corrected to the next loan",
  (...of) => {
    /** The first loan runs from minute 10 to `closedAt`, and the next begins at 40. */
    function codeOfCorrection(closedAt, times) {
      const [ending, which] = [ENDINGS[of[0]], stock(of[1])];
      const first = enter(move("issue", { ...which, ...at(10) }));
      enter(move("turn_in", { ...which, undoes: first, ...at(closedAt) }));
      const next = enter(move("issue", { ...which, ...at(40) }));
      const replaces = enter({ ...ending(first, which), ...times });
      expect(enter.code).not.toBe("ok");
      enter({ ...ending(next, which), replaces });
      return [enter.code, state.review(replaces).state];
    }

    test("is refused if it happened before that began", () =>
      expect(codeOfCorrection(30, at(20))).toEqual(["not_signed_out", "open"]));

    test("is taken if it happened afterwards", () => expect(codeOfCorrection(30, at(50))).toEqual(["ok", "replaced"]));

    test("is taken if a changed clock leaves that open", () =>
      expect(codeOfCorrection(30, { ...at(20), occurredBy: at(50).occurredAt })).toEqual(["ok", "replaced"]));

    test("is taken if the next loan's turn-in closed the first in its place", () =>
      expect(codeOfCorrection(60, at(20))).toEqual(["ok", "replaced"]));
  },
);

test("a turn-in is sent again against the loan that it named, though a slow clock dated it before that", () => {
  stock("tool");
  const undoes = enter(move("issue", at(40)));
  const replaces = enter(move("turn_in", { undoes, quantity: 2, ...at(20) }));
  enter(move("turn_in", { undoes, replaces }));
  expect([enter.code, state.item("item").quantity]).toEqual(["ok", 1]);
});
