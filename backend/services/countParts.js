/** Finishes and posts a large count in parts, with other work between them. See `partFields` in the domain's counts. */
import { v7 as uuid } from "uuid";
import { ITEMS_PER_PART } from "#domain/changes/counts.js";
import { kindOf, parseChange } from "#domain/changes/index.js";
import { Refusal } from "#domain/errors.js";
import { can } from "#domain/permissions.js";
import { idsInSection, idsOfOpenLines } from "../database/queries/counts.js";
import { counts } from "../database/tables.js";
import { giveWay } from "../giveWay.js";

const STATE_FOR_KIND = new Map([
  ["count.finish", "open"],
  ["count.post", "finished"],
]);

const mayHaveParts = (input) => STATE_FOR_KIND.has(input?.kind) && !input.refusedAs && !input.part;

function parsed(input) {
  try {
    return parseChange(input);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/** The items that a change is about. None if it will be refused, or gives up a count that has no lines. */
async function itemIdsOf(db, actor, change) {
  const { orgId } = actor;
  const count = await counts.byId(db, orgId, change.countId);
  if (count?.state !== STATE_FOR_KIND.get(change.kind) || !can(actor, kindOf(change).right(change), count.sectionId))
    return [];
  const counted = await idsOfOpenLines(db, orgId, count.id);
  if (change.kind === "count.post") return counted;
  if (count.finishing === "done" || (!counted.length && !count.finishing)) return [];
  return [...new Set([...counted, ...(await idsInSection(db, orgId, count.sectionId))])];
}

async function* partsOf(db, actor, change) {
  const itemIds = await itemIdsOf(db, actor, change);
  if (itemIds.length <= ITEMS_PER_PART) return;
  const { kind, clientId: partOf, countId, note, reportsLost, utcOffset } = change;
  const [named, extras] = [change.itemIds, change.extraItemIds].map((ids) => ids && new Set(ids));
  for (let from = 0; from < itemIds.length; from += ITEMS_PER_PART) {
    const part = itemIds.slice(from, from + ITEMS_PER_PART);
    const among = (ids) => ids && part.filter((id) => ids.has(id));
    const own =
      kind === "count.post"
        ? { note, reportsLost, utcOffset, itemIds: among(named), extraItemIds: among(extras) }
        : { isLastPart: from + ITEMS_PER_PART >= itemIds.length };
    yield { kind, clientId: uuid(), partOf, countId, part, ...own };
  }
}

/**
 * The writer, with each large finish or posting led by its parts. A part that is done stays done, so after a crash the
 * same change, or anyone's, goes on from there.
 */
export function withCountParts(writer, db) {
  async function applyParts(actor, input) {
    const change = parsed(input);
    if (!change) return;
    for await (const part of partsOf(db, actor, change)) {
      const [{ refusal }] = await writer.apply(actor, [part]);
      if (refusal) return;
      await giveWay();
    }
  }

  async function applyInTurn(actor, inputs, sender) {
    const outcomes = [];
    while (outcomes.length < inputs.length && !(outcomes.at(-1)?.status >= 500)) {
      const from = outcomes.length;
      if (mayHaveParts(inputs[from])) await applyParts(actor, inputs[from]);
      const next = inputs.findIndex((input, at) => at > from && mayHaveParts(input));
      outcomes.push(...(await writer.apply(actor, inputs.slice(from, next < 0 ? undefined : next), sender)));
    }
    return outcomes;
  }

  const apply = (actor, inputs, sender) =>
    (inputs.some(mayHaveParts) ? applyInTurn : writer.apply)(actor, inputs, sender);
  return { ...writer, apply };
}
