import { v7 as uuid } from "uuid";
import { change, issue } from "../support/changes.js";

const SIGNED = { name: "Test mechanic", path: "M1 1L9 9", lineIds: [] };

async function handoverIn(place) {
  const handoverId = uuid();
  await place.admin.post("/transactions", issue(await place.item(), 1, { handoverId }));
  return handoverId;
}

export const CHANGES = {
  "handover.sign": {
    route: "POST /handovers/:handoverId/signature",
    cases: {
      "with no line yet": {
        own: [403, 201, 201, 201],
        aim: () => change("handover.sign", { ...SIGNED, handoverId: uuid() }),
      },
      "that another member recorded": {
        own: [403, 403, 403, 403],
        aim: async (place) => change("handover.sign", { ...SIGNED, handoverId: await handoverIn(place) }),
      },
    },
  },
};

export const ORGANIZATION_ROUTES = {
  "GET /handovers/:id": {
    own: [200, 200, 200, 200],
    other: [200, 200, 200, 200],
    foreign: [404, 404, 404, 404],
    aim: handoverIn,
    call: (caller, id) => caller.get(`/handovers/${id}`),
  },
};
