import { v7 as uuid } from "uuid";
import { found, invalidField, Refusal } from "#domain/errors.js";
import { MAX_SECTIONS } from "#domain/organizations.js";
import { comparable } from "#domain/text.js";
import { asOnlyWriter } from "../database/journal/commit.js";
import { liveSections, membersOf } from "../database/queries/organizations.js";
import { stockCounts } from "../database/queries/stockCounts.js";
import { recordMembership, requireStillAdmin } from "./members.js";

export const listSections = ({ db }, { orgId }) => liveSections(db, orgId);

/** Saves the section that `decide(liveSections, turn)` gives. */
function writeSection(db, actor, decide) {
  return asOnlyWriter(db, actor.orgId, async (turn) => {
    const { trx, version, save } = turn;
    await requireStillAdmin(trx, actor);
    const live = await liveSections(trx, actor.orgId);
    const section = { ...(await decide(live, turn)), version };
    if (live.some(({ id, name }) => id !== section.id && comparable(name) === comparable(section.name))) {
      throw invalidField("name", "Another section already has this name.");
    }
    await save(["sections", section]);
    return section;
  });
}

const sectionAmong = (live, id) => found(live.find((section) => section.id === id));

export const createSection = ({ db }, actor, { name }) =>
  writeSection(db, actor, (live) => {
    if (live.length >= MAX_SECTIONS)
      throw invalidField("name", `An organization has at most ${MAX_SECTIONS} sections.`);
    return { id: uuid(), orgId: actor.orgId, name, deletedAt: null };
  });

export const renameSection = ({ db }, actor, id, { name }) =>
  writeSection(db, actor, (live) => ({ ...sectionAmong(live, id), name }));

/** Each member's loss of the section is a change of its own, with its own version and record. */
async function unassign(turn, actor, section, live) {
  const members = await membersOf(turn.trx, actor.orgId);
  let { version } = turn;
  for (const member of members.filter(({ sectionIds }) => sectionIds.includes(section.id))) {
    const kept = live.filter(({ id }) => id !== section.id && member.sectionIds.includes(id));
    const changed = { ...member, sectionIds: kept.map(({ id }) => id), version: ++version };
    const record = { action: "changed", actor, sectionNames: kept.map(({ name }) => name) };
    if (member.status === "removed") await turn.save(["memberships", changed]);
    else await recordMembership(turn, changed, record);
  }
}

export const deleteSection = ({ db }, actor, id) =>
  writeSection(db, actor, async (live, turn) => {
    const section = sectionAmong(live, id);
    const counts = await stockCounts(turn.trx, actor.orgId);
    const isInUse = counts.some((count) => count.sectionId === id && count.items > 0);
    if (isInUse) throw new Refusal("section_in_use");
    if (live.length === 1) throw new Refusal("last_section");
    await unassign(turn, actor, section, live);
    return { ...section, deletedAt: turn.now };
  });
