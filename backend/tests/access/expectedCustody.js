import { v7 as uuid } from "uuid";
import { change, issue, turnIn } from "../support/changes.js";

const NOT_THERE = [404, 404, 404, 404];
const sectionWork = (ok) => ({ own: [403, ok, ok, ok], other: [403, 403, 403, ok], foreign: NOT_THERE });
const leadWork = (ok) => ({ own: [403, 403, ok, ok], other: [403, 403, 403, ok], foreign: NOT_THERE });
/** The roster belongs to no section. */
const rosterWork = (ok) => ({ own: [403, 403, ok, ok], foreign: NOT_THERE });
const everyMember = { own: [200, 200, 200, 200], other: [200, 200, 200, 200], foreign: NOT_THERE };

const made = async (request) => (await request.expect(201)).body;

/** The issue of a new tool to a new person. */
async function lent(place) {
  const tool = await place.item({ category: "tool" });
  return made(place.admin.post("/transactions", issue(tool, 1, { toFrom: `${tool.nomenclature} ${uuid()}` })));
}

const report = (fields) => change("incident.report", { cause: "lost", note: "In the field", ...fields });
const reported = async (place) => made(place.admin.post("/incidents", report({ loanId: (await lent(place)).id })));
const personIn = async (place) => (await lent(place)).personId;

export const CHANGES = {
  "incident.report": {
    route: "POST /incidents",
    cases: {
      "of a loan": { ...sectionWork(201), aim: async (place) => report({ loanId: (await lent(place)).id }) },
      "from the shelf": {
        ...sectionWork(201),
        aim: async (place) => report({ itemId: (await place.item({ category: "tool" })).id }),
      },
    },
  },
  "incident.settle": {
    route: "POST /incidents/:incidentId/settle",
    cases: {
      found: {
        ...sectionWork(200),
        aim: async (place) => change("incident.settle", { incidentId: (await reported(place)).id, result: "found" }),
      },
      "write-off": {
        ...leadWork(200),
        aim: async (place) =>
          change("incident.settle", { incidentId: (await reported(place)).id, result: "written_off", note: "DOC-1" }),
      },
    },
  },
  "loan.fit": {
    route: "POST /loans/:loanId/fit",
    cases: {
      "a serial's": {
        ...sectionWork(201),
        async aim(place) {
          const item = await place.item({ category: "serialized", quantity: 0 });
          const serial = await made(place.admin.post(`/items/${item.id}/serials`, { serialNumber: "S1" }));
          const { id: loanId } = await made(place.admin.post("/transactions", issue(item, serial)));
          return change("loan.fit", { loanId, equipment: "Truck 1" });
        },
      },
    },
  },
  "surplus.settle": {
    route: "POST /items/:itemId/surplus",
    cases: {
      "an extra": {
        ...leadWork(201),
        async aim(place) {
          const back = turnIn(await place.item({ category: "tool" }), 1, { unrecorded: true });
          const { id: returnId, itemId } = await made(place.admin.post("/transactions", back));
          return change("surplus.settle", { itemId, returnId, result: "extra", quantity: 1 });
        },
      },
    },
  },
  "loan.pass": {
    route: "POST /loans/:loanId/pass",
    cases: {
      "to a new person": {
        ...sectionWork(201),
        async aim(place) {
          const { id: loanId, personId: fromId } = await lent(place);
          return change("loan.pass", { loanId, fromId, toFrom: uuid() });
        },
      },
    },
  },
  "loan.update": {
    route: "PATCH /loans/:loanId",
    cases: {
      "no due time": {
        ...sectionWork(200),
        aim: async (place) => change("loan.update", { loanId: (await lent(place)).id, dueAt: null }),
      },
    },
  },
  "person.create": {
    route: "POST /people",
    cases: { person: { own: [403, 204, 204, 204], aim: () => change("person.create", { name: uuid() }) } },
  },
  "person.update": {
    route: "PATCH /people/:personId",
    cases: {
      rename: {
        ...rosterWork(200),
        aim: async (place) => change("person.update", { personId: await personIn(place), name: uuid() }),
      },
    },
  },
  "person.merge": {
    route: "POST /people/:personId/merge",
    cases: {
      merge: {
        ...rosterWork(204),
        aim: async (place, own) =>
          change("person.merge", { personId: await personIn(own), intoId: await personIn(place) }),
      },
    },
  },
};

const list = (address) => ({
  own: [200, 200, 200, 200],
  foreign: [200, 200, 200, 200],
  aim: reported,
  call: (caller) => caller.get(address),
});

export const ORGANIZATION_ROUTES = {
  "GET /incidents": list("/incidents"),
  "GET /people": list("/people"),
  "GET /people/:id/loans": { ...everyMember, aim: personIn, call: (caller, id) => caller.get(`/people/${id}/loans`) },
  "GET /items/:id/edits": {
    ...everyMember,
    aim: (place) => place.item(),
    call: (caller, { id }) => caller.get(`/items/${id}/edits`),
  },
};
