import { change } from "./changes.js";
import { minutesAgo, startCount } from "./counts.js";

/** The fields that date a change. */
export const at = (minutes) => ({ occurredAt: minutesAgo(minutes) });

/** What tests of the shelf do with a unit. Its stock has been there for ten hours. */
export function shelfOf(unit) {
  const results = async (changes, by = unit.lead) => (await by.post("/changes", { changes }).expect(200)).body.results;
  const shelf = {
    results,
    /** Sends changes that must all be taken. Resolves to the last one's id. */
    async send(...changes) {
      expect((await results(changes)).map(({ code }) => code ?? "ok")).toEqual(changes.map(() => "ok"));
      return changes.at(-1).clientId;
    },
    codeOf: async (sent, by) => (await results([sent], by))[0].code ?? "ok",
    parts: (quantity) => unit.addItem({ quantity, ...at(600) }),
    tools: (quantity) => unit.addItem({ nomenclature: "SOCKET", category: "tool", quantity, ...at(600) }),
    async serials(...numbers) {
      const item = await unit.addItem({ nomenclature: "METER", category: "serialized", ...at(600) });
      await shelf.send(
        ...numbers.map((serialNumber) => change("serial.create", { itemId: item.id, serialNumber, ...at(600) })),
      );
      return unit.readItem(item);
    },
    /** Resolves to a finished count that saw a number, or a list of serials, some minutes ago. */
    async count(item, seen, minutes, scope) {
      const count = await startCount(unit, { scope });
      const serialIds = seen.map?.(({ id }) => id);
      await count.line(item, serialIds?.length ?? seen, { serialIds, ...at(minutes) }).expect(201);
      await count.finish().expect(200);
      return count;
    },
    check: (item, seen, minutes) => shelf.count(item, seen, minutes, "shift"),
    reportsOf: async ({ id }) =>
      (await unit.lead.get("/incidents")).body.incidents.filter(({ itemId }) => itemId === id),
    /** Such as "2 in, 1 out", with what is lost or broken, and whether it asks for a count. */
    async standing(item) {
      const { quantity, quantityOut, quantityMissing, needsRecount } = await unit.readItem(item);
      return [
        `${quantity} in`,
        quantityOut && `${quantityOut} out`,
        quantityMissing && `${quantityMissing} missing`,
        needsRecount && "asks",
      ]
        .filter(Boolean)
        .join(", ");
    },
  };
  return shelf;
}
