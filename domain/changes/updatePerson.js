import * as v from "valibot";
import { withFormerNames } from "../custody.js";
import { found, Refusal } from "../errors.js";
import { idSchema } from "../text.js";
import {
  passLoans,
  passReports,
  personNamed,
  personNameSchema,
  personWithId,
  readHeldBy,
  refuseMemberAsShop,
  requireRosterRight,
} from "./people.js";
import { changeSchema } from "./shared.js";

const personOf = (state, { personId }) => personWithId(state, personId);

export const updatePerson = {
  name: "person.update",
  route: "PATCH /people/:personId",
  status: 200,
  movesNoStock: true,
  answer: ({ personId }) => ["person", personId],
  schema: changeSchema({
    personId: idSchema,
    name: v.optional(personNameSchema),
    isRetired: v.optional(v.boolean("Give true or false.")),
    isShop: v.optional(v.boolean("Give true or false.")),
  }),
  right: () => "managePeople",
  reads: (state, change) => [
    readHeldBy(state, personOf(state, change)),
    change.name && personNamed(state, change.name),
  ],
  subjects: (state, change) => [{ nomenclature: personOf(state, change)?.name }],

  check(context, right) {
    const { state, change } = context;
    const person = found(personOf(state, change));
    requireRosterRight(context, right);
    refuseMemberAsShop(person, change);
    const namesake = change.name && personNamed(state, change.name);
    if (namesake && namesake.id !== person.id) {
      const message = `${namesake.name} is already on the roster. If they are one person, merge the two.`;
      throw new Refusal("name_taken", { message, details: { name: message } });
    }
    if (change.isRetired && state.loansOf(person.id).length) {
      throw new Refusal("still_holding", { message: `${person.name} still holds something. Turn it in first.` });
    }
  },

  effect(context) {
    const { state, change, now } = context;
    const before = found(personOf(state, change));
    const { name = before.name, isShop = !!before.isShop, isRetired = !!before.retiredAt } = change;
    const person = { ...before, name, isShop, retiredAt: isRetired ? (before.retiredAt ?? now) : null };
    if (name === before.name) return [["person", person]];
    return [
      ["person", withFormerNames(person, [before.name])],
      ...passLoans(context, before, person),
      ...passReports(context, before, person),
    ];
  },
};
