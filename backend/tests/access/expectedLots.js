import { change } from "../support/changes.js";

export const CHANGES = {
  "lots.update": {
    route: "PATCH /items/:itemId/lots",
    cases: {
      "part of the stock": {
        own: [403, 403, 200, 200],
        other: [403, 403, 403, 200],
        foreign: [404, 404, 404, 404],
        aim: async (place) =>
          change("lots.update", { itemId: (await place.item()).id, lots: [{ lot: "L1", quantity: 1 }] }),
      },
    },
  },
};
