import { change } from "../support/changes.js";

const transfer = async (from, toSectionId) =>
  change("transfer", { itemId: (await from.item()).id, toSectionId, quantity: 1 });

/** A transfer needs the right in both sections. Within one section it is invalid, for those who have the right. */
export const CHANGES = {
  transfer: {
    route: "POST /transfers",
    cases: {
      "into the callers' section": {
        own: [403, 403, 422, 422],
        other: [403, 403, 403, 201],
        foreign: [404, 404, 404, 404],
        aim: (place, own) => transfer(place, own.sectionId),
      },
      "out of the callers' section": {
        other: [403, 403, 403, 201],
        foreign: [403, 403, 404, 404],
        aim: (place, own) => transfer(own, place.sectionId),
      },
    },
  },
};
