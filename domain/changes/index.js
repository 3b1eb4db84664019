/**
 * Every write to the inventory is a change. These functions decide one on the server and preview it on the phone.
 *
 * A context is `{state, actor, change, now}`. `actor` is a membership with its `displayName`, and `state` looks up the
 * records of `records.js`. The server's also `hasWholeLedger`, and says whether the change was `queued`.
 */
import { invalidField } from "../errors.js";
import { idFrom } from "../ids.js";
import { parse } from "../parse.js";
import { RECORDS } from "../records.js";
import { answeredRequests, requestsMetBy } from "./deliveries.js";
import * as declared from "./kinds.js";
import { readKitsShort, requestsFollowing } from "./kits/followShortages.js";
import { readCheckUndone, withCheckUndone } from "./kits/undoCheck.js";
import { readLots, withLots } from "./moveLots.js";
import { checkReplacement, settle } from "./reviews.js";
import { checkOnShelf, effectOnShelf, readOnShelf } from "./shelf.js";

export const KINDS = new Map(Object.values(declared).map((kind) => [kind.name, kind]));
export const CHANGE_KINDS = [...KINDS.keys()];
export const MAX_CHANGES_PER_REQUEST = 500;
export const TRANSACTIONS_IN_FIRST_PULL = RECORDS.transaction.keepsLatest;

export const kindOf = (change) => KINDS.get(change.kind);

/** The names of the fields that a kind of change takes. */
export const fieldsOfKind = (kind) => Object.keys(KINDS.get(kind).schema.entries);

/** The change with its fields checked and normalized. Throws a Refusal for faults that need no state to see. */
export function parseChange(input) {
  const kind = KINDS.get(input?.kind);
  if (!kind) throw invalidField("kind", `A change's kind is one of ${CHANGE_KINDS.join(", ")}.`);
  const change = parse(kind.schema, kind.complete?.(input) ?? input);
  kind.checkFields?.(change);
  return change;
}

/** Asks the state for every row that deciding the change will read. */
export function readForChange(state, change, now) {
  const kind = kindOf(change);
  state.review(change.replaces);
  readOnShelf(state, change, kind);
  readCheckUndone(state, change);
  requestsMetBy(state, change, kind);
  readKitsShort(state, change, kind);
  for (const { itemId } of kind.subjects(state, change)) readLots({ state, change, now }, state.item(itemId));
}

/** What a change is about, with the names that a person needs when the rows are not at hand. */
export const subjectsOfChange = (state, change) =>
  kindOf(change)
    .subjects(state, change)
    .map(({ itemId = null, ...given }) => {
      const { sectionId = null, nomenclature = null, unitOfIssue } = { ...state.item(itemId), ...given };
      return { itemId, sectionId, nomenclature, unitOfIssue, serialNumber: given.serialNumber };
    });

/** Throws the Refusal that the change earns against this state, if any. */
export function checkChange(context) {
  const { state, change } = context;
  const kind = kindOf(change);
  if (change.replaces) checkReplacement(context, subjectsOfChange(state, change), kind);
  checkOnShelf(context, kind, (onShelf) => kind.check(onShelf, kind.right(change), kindOf));
}

/** A change's first transaction of its own keeps the change's id. */
export const idOfLine = ({ clientId }, line) => (line ? idFrom(clientId, line) : clientId);

/** The rows that the change writes, as a list of `[record, row]`. Of two versions of a row, the later one stands. */
export function effectOfChange(context) {
  const { state, change } = context;
  const effect = withCheckUndone(context, withLots(context, effectOnShelf(context, kindOf(change))));
  let [line, own] = [0, 0];
  for (const [record, row] of effect) {
    if (record !== "transaction") continue;
    row.id = row.clientId = row.explainedBy ? idFrom(change.clientId, "explains", line) : idOfLine(change, own++);
    row.line = line++;
  }
  effect.push(...answeredRequests(context, kindOf(change), effect));
  effect.push(...requestsFollowing(context, kindOf(change), effect));
  const replaced = state.review(change.replaces);
  if (replaced) effect.push(["review", settle(context, replaced, "replaced")]);
  return effect;
}

/** A row as an effect leaves it, if the effect writes it. */
export const rowOfEffect = (effect, record, id) =>
  effect.filter(([name, row]) => name === record && row.id === id).at(-1)?.[1];
