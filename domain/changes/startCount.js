import * as v from "valibot";
import { keyOfBin } from "../bins.js";
import { oldestTenth, SCOPES } from "../counts/scope.js";
import { invalidField, Refusal } from "../errors.js";
import { itemFields } from "../items.js";
import { idSchema, optionalText } from "../text.js";
import { sectionSubject } from "./counts.js";
import { changeSchema, idOfNewRow, requireSection, timeOf } from "./shared.js";

const UNFINISHED = {
  ...{
    finishing: null,
    finishedAt: null,
    finishedByName: null,
    witness: null,
    counterNames: [],
    loansAccounted: false,
  },
  ...{ lineCount: 0, differenceCount: 0, uncountedCount: 0, unpostedCount: 0 },
  ...{ postedAt: null, postedByName: null, note: null, deletedAt: null },
};

const scopeOf = ({ scope, category, fromBin }) => scope ?? (category ? "category" : fromBin ? "bins" : "all");

function checkBins({ fromBin, toBin }) {
  if (!fromBin) throw invalidField("fromBin", "Enter the first bin.");
  const [first, last] = [keyOfBin(fromBin), keyOfBin(toBin ?? fromBin)];
  if (last < first && !first.startsWith(last)) throw invalidField("toBin", "This bin comes before the first.");
}

export const startCount = {
  name: "count.start",
  route: "POST /counts",
  status: 201,
  movesNoStock: true,
  answer: (change) => ["count", idOfNewRow(change)],
  schema: changeSchema({
    id: v.nullish(idSchema),
    sectionId: idSchema,
    scope: v.nullish(v.picklist(SCOPES, `Choose one of ${SCOPES.join(", ")}.`)),
    category: v.nullish(itemFields.category),
    fromBin: optionalText(60),
    toBin: optionalText(60),
    isBlind: v.nullish(v.boolean("Give true or false.")),
  }),
  right: () => "count",
  subjects: (state, { sectionId }) => [sectionSubject(state, sectionId)],

  reads(state, change) {
    state.count(idOfNewRow(change));
    state.section(change.sectionId);
    state.itemsInSection(change.scope === "oldest" && change.sectionId);
  },

  checkFields(change) {
    if (scopeOf(change) === "category" && !change.category) throw invalidField("category", "Choose a category.");
    if (scopeOf(change) === "bins") checkBins(change);
  },

  check(context, right) {
    requireSection(context, context.change.sectionId, right);
    if (context.state.count(idOfNewRow(context.change))) throw new Refusal("id_taken");
  },

  effect(context) {
    const { state, actor, change } = context;
    const scope = scopeOf(change);
    const count = {
      id: idOfNewRow(change),
      sectionId: change.sectionId,
      sectionName: state.section(change.sectionId)?.name ?? "",
      state: "open",
      scope,
      category: scope === "category" ? change.category : null,
      fromBin: scope === "bins" ? change.fromBin : null,
      toBin: scope === "bins" ? (change.toBin ?? change.fromBin) : null,
      // Chosen once, because counting an item takes it out of the oldest tenth.
      itemIds: scope === "oldest" ? oldestTenth(state.itemsInSection(change.sectionId)) : null,
      isBlind: !!change.isBlind,
      startedAt: timeOf(context),
      startedByName: actor.displayName,
      ...UNFINISHED,
    };
    return [["count", count]];
  },
};
