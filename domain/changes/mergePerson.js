import { namesOf, withFormerNames } from "../custody.js";
import { found, invalidField } from "../errors.js";
import { idSchema } from "../text.js";
import { passLoans, passReports, personWithId, readHeldBy, requireRosterRight } from "./people.js";
import { changeSchema } from "./shared.js";

const bothOf = (state, { personId, intoId }) => [personId, intoId].map((id) => personWithId(state, id));

/** The merged entry stays, so that its name, its id and its account still lead to the person. */
export const mergePerson = {
  name: "person.merge",
  route: "POST /people/:personId/merge",
  status: 204,
  movesNoStock: true,
  schema: changeSchema({ personId: idSchema, intoId: idSchema }),
  right: () => "managePeople",
  reads: (state, change) => readHeldBy(state, bothOf(state, change)[0]),
  subjects: (state, { personId, intoId }) => [
    { nomenclature: [personId, intoId].map((id) => state.person(id)?.name ?? "?").join(" → ") },
  ],

  checkFields({ personId, intoId }) {
    if (personId === intoId) throw invalidField("intoId", "Choose another person.");
  },

  check(context, right) {
    bothOf(context.state, context.change).forEach((person) => found(person));
    requireRosterRight(context, right);
  },

  effect(context) {
    const [from, into] = bothOf(context.state, context.change).map((person) => found(person));
    // Two leads may have merged the same pair, each the other way round.
    if (from.id === into.id) return [];
    const joined = { ...into, userId: into.userId ?? from.userId, retiredAt: from.retiredAt && into.retiredAt };
    return [
      ["person", { ...from, mergedInto: into.id }],
      ["person", withFormerNames(joined, namesOf(from))],
      ...passLoans(context, from, into),
      ...passReports(context, from, into),
    ];
  },
};
