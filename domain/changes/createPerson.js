import * as v from "valibot";
import { idOfName, newPerson } from "../custody.js";
import { Refusal } from "../errors.js";
import { idSchema } from "../text.js";
import { personNamed, refuseMemberAsShop, personNameSchema, requireRosterRight } from "./people.js";
import { changeSchema, flagSchema } from "./shared.js";

/** The id that the name gives may belong to someone who has since been renamed or merged. */
const freeId = (state, { id, name, clientId }) => id ?? (state.person(idOfName(name)) ? clientId : idOfName(name));

/** Adding a name that is already there changes nothing, so two phones end with one person. */
export const createPerson = {
  name: "person.create",
  route: "POST /people",
  status: 204,
  movesNoStock: true,
  schema: changeSchema({ id: v.nullish(idSchema), name: personNameSchema, isShop: flagSchema }),
  right: ({ isShop }) => (isShop ? "managePeople" : "issue"),
  reads: (state, change) => [personNamed(state, change.name), state.person(freeId(state, change))],
  subjects: (_, { name }) => [{ nomenclature: name }],

  check(context, right) {
    const { state, change } = context;
    requireRosterRight(context, right);
    refuseMemberAsShop(personNamed(state, change.name), change);
    if (!personNamed(state, change.name) && state.person(freeId(state, change))) throw new Refusal("id_taken");
  },

  effect({ state, change }) {
    const person = personNamed(state, change.name) ?? newPerson(freeId(state, change), change.name);
    return [["person", { ...person, isShop: !!(change.isShop || person.isShop), retiredAt: null }]];
  },
};
