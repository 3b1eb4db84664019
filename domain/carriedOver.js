import { idOfName, newIncident, newLoan, newPerson, totalOf } from "./custody.js";
import { idFrom } from "./ids.js";

/**
 * Release 0.1.0 kept a tool's loans on its item as `holdings`, and a serial's on the serial. This gives them as records,
 * with the fields that the item and its serials gain. The server's upgrade and a device's use it, so their ids agree.
 */
export function carryOver(item, serials) {
  const people = new Map();
  function loanOf({ holder, ...fields }, version) {
    const person = { ...newPerson(idOfName(holder), holder), version };
    if (!people.has(person.id)) people.set(person.id, person);
    return { ...newLoan({ ...fields, itemId: item.id, person }), isCarriedOver: true, version };
  }
  const inState = (status) => serials.filter((serial) => serial.status === status && !item.deletedAt);

  const loans = [
    ...item.holdings.map((held) => loanOf({ ...held, id: idFrom(item.id, held.holder, held.jobRef) }, item.version)),
    ...inState("issued").map(({ id: serialId, issueId: id, holder, jobRef, issuedAt: since, version }) =>
      loanOf({ id, serialId, holder, jobRef, since, quantity: 1 }, version),
    ),
  ];
  const incidents = inState("unserviceable").map(({ id, condition: note, updatedAt: since, version }) => ({
    ...newIncident({
      id: idFrom(id, "broken"),
      itemId: item.id,
      serialId: id,
      cause: "broken",
      quantity: 1,
      note,
      since,
    }),
    isCarriedOver: true,
    version,
  }));
  const itemFields = {
    quantityOut: totalOf(loans),
    quantityMissing: incidents.length,
    quantityUnrecorded: 0,
    isInDoubt: item.needsRecount,
  };
  return { loans, incidents, people: [...people.values()], itemFields };
}
