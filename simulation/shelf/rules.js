import { alreadyCounted } from "#domain/changes/alreadyCounted.js";
import { turnedUp } from "#domain/changes/turnedUp.js";

/** For each rule of the shelf, the object that holds it and what stands in for it to show that the day then fails. */
export const WITHOUT_RULE = {
  counted: [alreadyCounted, { hasSeen: () => false }],
  owned: [
    turnedUp,
    {
      ofSurplus: (_state, _item, { difference }) => ({ added: difference, isExtra: true }),
      findAmongReturns: () => [],
    },
  ],
};
