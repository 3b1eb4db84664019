import { change } from "../support/changes.js";

const NOT_THERE = [404, 404, 404, 404];
const LEADS = { own: [403, 403, 200, 200], other: [403, 403, 403, 200], foreign: NOT_THERE };
const allowed = [200, 200, 200, 200];

/** A request that none of the callers made. */
async function requestIn({ admin, sectionId, item }) {
  const fields = { sectionId, itemId: (await item()).id, quantity: 1 };
  return (await admin.post("/requests", fields).expect(201)).body.id;
}

export const CHANGES = {
  "request.create": {
    route: "POST /requests",
    cases: {
      "for a section": {
        own: [403, 201, 201, 201],
        other: [403, 403, 403, 201],
        foreign: NOT_THERE,
        aim: ({ sectionId }) => change("request.create", { sectionId, description: "A belt", quantity: 1 }),
      },
      "of an item, for the caller's own section": {
        other: [403, 201, 201, 201],
        foreign: [403, 404, 404, 404],
        aim: async (place, { sectionId }) =>
          change("request.create", { sectionId, itemId: (await place.item()).id, quantity: 1 }),
      },
    },
  },
  "request.match": {
    route: "POST /requests/:requestId/match",
    cases: {
      "in a section": {
        ...LEADS,
        aim: async (place, own) =>
          change("request.match", { requestId: await requestIn(place), itemId: (await own.item()).id }),
      },
      "with an item from elsewhere": {
        foreign: [403, 403, 404, 404],
        aim: async (place, own) =>
          change("request.match", { requestId: await requestIn(own), itemId: (await place.item()).id }),
      },
    },
  },
  "request.answer": {
    route: "POST /requests/:requestId/answer",
    cases: {
      "in a section": {
        ...LEADS,
        aim: async (place) => change("request.answer", { requestId: await requestIn(place), result: "in" }),
      },
    },
  },
  "request.close": {
    route: "POST /requests/:requestId/close",
    cases: {
      "of someone else's": {
        own: [403, 403, 403, 403],
        foreign: NOT_THERE,
        aim: async (place) => change("request.close", { requestId: await requestIn(place) }),
      },
    },
  },
};

export const ORGANIZATION_ROUTES = {
  "GET /requests": {
    own: allowed,
    other: allowed,
    foreign: allowed,
    aim: async (place) => (await requestIn(place)) && place,
    call: (caller, { sectionId }) => caller.get(`/requests?section=${sectionId}`),
  },
};
