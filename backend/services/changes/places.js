/**
 * A change's place in the order that it was first decided in. The phone keeps it, and sends it back after a restore.
 *
 * Order matters only among the changes that share a subject: an item with all that belongs to it, a person, a
 * count, or a section's list of items.
 * A change either alters a subject, or only uses it: it reads it, or moves a consumable's stock, which adds up the same
 * in any order. A subject's `lastChange` is `id/uses`: the change that last altered it, and how many have used it since.
 * A change that uses a subject follows the one that last altered it, and one that alters it follows those uses too.
 */
import { readForChange, subjectsOfChange } from "#domain/changes/index.js";
import { isoTime } from "#domain/clock.js";
import { RECORDS } from "#domain/records.js";
import { createState } from "#domain/rowSet.js";
import { LAST_CHANGES } from "../../database/queries/recovery.js";

// A count can touch every item of a section, and a place must fit a phone's queue.
const MAX_NEEDS = 200;
const IN_ANY_ORDER = ["review.dismiss", "photo.delete"];
const NEVER_CHANGED = "/0";
const ID = "[\\da-f-]{36}";
const NEED = new RegExp(`^(${Object.keys(LAST_CHANGES).join("|")})/${ID}/(${ID})?/\\d{1,9}$`);

/** The subject that a row belongs to, as `list/id`, if it has one. */
function subjectOf(list, row) {
  if (list === "sections") return undefined;
  if (list in LAST_CHANGES) return `${list}/${row.id}`;
  return row.itemId && list !== "reviews" ? `items/${row.itemId}` : undefined;
}

/** `decidedAt occurredAt need…`, with times in milliseconds. A need is a subject and its `lastChange`. */
export function readPlace(text) {
  const [decidedAt, occurredAt, ...needs] = typeof text === "string" ? text.split(" ", MAX_NEEDS + 2) : [];
  if (![decidedAt, occurredAt].every((time) => /^\d{1,14}$/.test(time)) || !needs.every((need) => NEED.test(need)))
    return;
  const toNeed = ([list, id, after, uses]) => ({ subject: `${list}/${id}`, after, uses: Number(uses) });
  return {
    decidedAt: isoTime(Number(decidedAt)),
    occurredAt: isoTime(Number(occurredAt)),
    needs: needs.map((need) => toNeed(need.split("/"))),
  };
}

// What an Undo gives back may be issued again, and that issue must not take the stock that the undone one needs.
const movesConsumable = (change, effect) =>
  change.kind === "transaction" &&
  change.type !== "adjust" &&
  !change.undoes &&
  effect.every(([record, row]) => record !== "order" && (record !== "transaction" || row.outDelta === null));

/** Maps each subject of a change that is about to be applied to whether it alters it. */
export function subjectsTouched(rows, change, effect) {
  const touched = new Map();
  if (IN_ANY_ORDER.includes(change.kind)) return touched;
  if (movesConsumable(change, effect)) return touched.set(`items/${change.itemId}`, false);
  const use = (list, row) => {
    const subject = row && subjectOf(list, row);
    if (subject && !touched.has(subject)) touched.set(subject, false);
    return row;
  };
  for (const { itemId } of subjectsOfChange(rows.state, change)) use("items", itemId && { id: itemId });
  const byId = (list, id) => use(list, rows.byId(list, id));
  function find(list, lookUp, example) {
    // A count takes in the section's items as they stand, so none may come or go out of turn.
    if (lookUp === RECORDS.item.lookUps.itemsInSection) touched.set(`sections/${example}`, true);
    return rows.find(list, lookUp, example).map((row) => (list === "people" ? use(list, row) : row));
  }
  readForChange(createState({ byId, find }), change);
  for (const [record, row] of effect) {
    const subject = subjectOf(RECORDS[record].list, row);
    if (subject) touched.set(subject, true);
    // A rename passes to the loans that are open at that moment.
    if (record === "loan") use("people", { id: row.personId });
    if (record !== "item") continue;
    const before = rows.byId("items", row.id) ?? row;
    // A count may take in the items that were counted longest ago.
    if (change.kind === "transaction" && row.countedAt === before.countedAt) continue;
    for (const { sectionId } of [row, before]) {
      if (!touched.has(`sections/${sectionId}`)) touched.set(`sections/${sectionId}`, false);
    }
  }
  return touched;
}

/** The `lastChange` of the subjects that one commit meets. */
export function createLastChanges(trx, orgId) {
  const known = new Map();
  const changed = new Set();
  const idsIn = (list, subjects) =>
    [...subjects].filter((subject) => subject.startsWith(`${list}/`)).map((subject) => subject.slice(list.length + 1));

  function lastChangeOf(subject) {
    const [after, uses] = known.get(subject).split("/");
    return { after, uses: Number(uses) };
  }

  return {
    lacks: (subjects) => [...subjects].some((subject) => !known.has(subject)),

    async load(subjects) {
      const wanted = new Set([...subjects].filter((subject) => !known.has(subject)));
      for (const subject of wanted) known.set(subject, NEVER_CHANGED);
      for (const [list, { read }] of Object.entries(LAST_CHANGES)) {
        for (const { id, lastChange } of await read(trx, orgId, idsIn(list, wanted))) {
          known.set(`${list}/${id}`, lastChange ?? NEVER_CHANGED);
        }
      }
    },

    /** Whether everything that came before a place is back. `isDecided(clientId)` tells of one change. */
    isReached: ({ needs }, isDecided) =>
      needs.every(({ subject, after, uses }) => {
        const last = lastChangeOf(subject);
        return (!after || isDecided(after)) && (last.after !== after || last.uses >= uses);
      }),

    /** Puts a change last on its subjects, and gives its place. */
    take({ clientId }, touched, times) {
      const needs = [];
      for (const [subject, alters] of touched) {
        const { after, uses } = lastChangeOf(subject);
        if (after || alters) needs.push(`${subject}/${after}/${alters ? uses : 0}`);
        known.set(subject, alters ? `${clientId}/0` : `${after}/${uses + 1}`);
        changed.add(subject);
      }
      return [...times.map(Date.parse), ...needs.slice(0, MAX_NEEDS)].join(" ");
    },

    /** Call this once the subjects' own rows are saved. */
    async flush() {
      if (!changed.size) return;
      for (const [list, { save }] of Object.entries(LAST_CHANGES)) {
        await save(
          trx,
          orgId,
          idsIn(list, changed).map((id) => [id, known.get(`${list}/${id}`)]),
        );
      }
    },
  };
}

/** Whether a transfer would go to the item that it first went to. */
export function hasSameSubjects(state, change, { needs }) {
  const [, ...others] = subjectsOfChange(state, change);
  return others.every(({ itemId }) => !itemId || needs.some(({ subject }) => subject === `items/${itemId}`));
}
