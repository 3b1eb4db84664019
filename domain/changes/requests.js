import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { isLent } from "../items.js";
import { canSomewhere } from "../permissions.js";
import { quantityOfPieces, usuallyInPieces } from "../pieces.js";
import { MAX_QUANTITY } from "../quantity.js";
import { idSchema, optionalText } from "../text.js";
import { orderFields } from "./orders.js";
import {
  changeSchema,
  idOfNewRow,
  noteSchema,
  requireNote,
  requireRight,
  requireSection,
  requireWhole,
  timeOf,
} from "./shared.js";

export const requestFields = {
  sectionId: idSchema,
  itemId: v.nullish(idSchema),
  description: optionalText(200),
  quantity: orderFields.quantity,
  jobRef: optionalText(60),
};

/** Any section's item may be named, since every member can see them all. */
function liveItem(state, itemId) {
  const item = found(state.item(itemId));
  if (item.deletedAt) throw new Refusal("item_deleted");
  return item;
}

/** A request belongs to the section that asks, wherever its item is. */
const subjectOf = ({ sectionId, description } = {}) => [{ sectionId, nomenclature: description }];

export const createRequest = {
  name: "request.create",
  route: "POST /requests",
  status: 201,
  movesNoStock: true,
  mayLackAnId: true,
  answer: (change) => ["request", idOfNewRow(change)],
  schema: changeSchema({ id: v.nullish(idSchema), ...requestFields }),
  right: () => "request",

  checkFields({ itemId, description }) {
    if (!itemId && !description) throw invalidField("description", "Say what is needed.");
  },

  reads(state, change) {
    state.section(change.sectionId);
    state.item(change.itemId);
    state.request(idOfNewRow(change));
  },

  subjects: (state, change) =>
    subjectOf({ ...change, description: change.description ?? state.item(change.itemId)?.nomenclature }),

  check(context, right) {
    const { state, change } = context;
    requireSection(context, change.sectionId, right);
    if (change.itemId) requireWhole(liveItem(state, change.itemId), change.quantity);
    if (state.request(idOfNewRow(change))) throw new Refusal("id_taken");
  },

  effect(context) {
    const { state, actor, change } = context;
    // A refused request that a lead sends again is still its author's.
    const { userId, userName } = state.review(change.replaces) ?? { ...actor, userName: actor.displayName };
    const request = {
      id: idOfNewRow(change),
      sectionId: change.sectionId,
      itemId: change.itemId ?? null,
      description: change.description ?? found(state.item(change.itemId)).nomenclature,
      quantity: change.quantity,
      jobRef: change.jobRef ?? null,
      userId,
      userName,
      requestedAt: timeOf(context),
      state: "open",
      deliveries: null,
      note: null,
      answeredByName: null,
      deletedAt: null,
    };
    return [["request", request]];
  },
};

/** What the kinds that change a request have in common. */
const ofRequest = (fields) => ({
  status: 200,
  movesNoStock: true,
  answer: ({ requestId }) => ["request", requestId],
  schema: changeSchema({ requestId: idSchema, ...fields }),
  reads: (state, { requestId, itemId }) => [state.request(requestId), state.item(itemId)],
  subjects: (state, { requestId }) => subjectOf(state.request(requestId)),
});

function requireLead({ state, actor, change }, right) {
  const request = found(state.request(change.requestId));
  requireRight(actor, right, request.sectionId);
  return request;
}

/** Someone who describes four nuts wants four of them, though they are stocked by the hundred. */
function quantityIn(item, { itemId, quantity }) {
  if (isLent(item)) return Math.min(Math.ceil(quantity), MAX_QUANTITY);
  return (!itemId && usuallyInPieces(item) && quantityOfPieces(item, quantity)) || quantity;
}

/** A lead says which item is meant. */
export const matchRequest = {
  ...ofRequest({ itemId: idSchema }),
  name: "request.match",
  route: "POST /requests/:requestId/match",
  right: () => "order",

  check(context, right) {
    requireLead(context, right);
    liveItem(context.state, context.change.itemId);
  },

  effect({ state, change }) {
    const [request, item] = [found(state.request(change.requestId)), found(state.item(change.itemId))];
    if (request.state !== "open" || request.itemId === item.id) return [];
    return [["request", { ...request, itemId: item.id, quantity: quantityIn(item, request), deliveries: null }]];
  },
};

const ALREADY = { in: "What was requested has come in.", declined: "This request has been declined." };

/** A lead declines a request, or says that it is in when no receipt will. */
export const answerRequest = {
  ...ofRequest({ result: v.picklist(Object.keys(ALREADY), "Choose in or declined."), note: noteSchema }),
  name: "request.answer",
  route: "POST /requests/:requestId/answer",
  right: () => "order",

  checkFields({ result, note }) {
    if (result === "declined") requireNote(note);
  },

  check(context, right) {
    const { state } = requireLead(context, right);
    if (state in ALREADY && state !== context.change.result) {
      throw new Refusal("out_of_date", { message: ALREADY[state] });
    }
  },

  effect({ state, actor, change }) {
    const request = found(state.request(change.requestId));
    if (request.state !== "open") return [];
    const answer = { state: change.result, note: change.note ?? null, answeredByName: actor.displayName };
    return [["request", { ...request, ...answer, deliveries: null }]];
  },
};

/** Its author withdraws a request, or has seen its answer. Either takes it off every device. */
export const closeRequest = {
  ...ofRequest(),
  name: "request.close",
  route: "POST /requests/:requestId/close",
  right: () => "request",

  check({ state, actor, change }, right) {
    const request = found(state.request(change.requestId));
    if (request.userId === actor.userId && canSomewhere(actor, right)) return;
    throw new Refusal("forbidden", { message: "Only whoever made a request can withdraw it. A lead can decline it." });
  },

  effect({ state, change, now }) {
    const request = found(state.request(change.requestId));
    if (request.deletedAt) return [];
    return [["request", { ...request, state: request.state === "open" ? "withdrawn" : request.state, deletedAt: now }]];
  },
};
