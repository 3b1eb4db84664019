import { v7 as uuid } from "uuid";
import { found, invalidField, Refusal } from "#domain/errors.js";
import { MAX_SECTIONS } from "#domain/organizations.js";
import { comparable } from "#domain/text.js";
import { asOnlyWriter } from "../database/queries/counter.js";
import { liveSections, membersOf, updateOrganization } from "../database/queries/organizations.js";
import { stockCounts } from "../database/queries/stockCounts.js";
import { memberships, sections } from "../database/tables.js";
import { recordMembership, requireStillAdmin } from "./members.js";

export const listSections = ({ db }, { orgId }) => liveSections(db, orgId);

/** Saves the section that `decide(liveSections, trx, version)` gives. */
function writeSection(db, actor, decide) {
  return asOnlyWriter(db, actor.orgId, async (trx, version) => {
    await requireStillAdmin(trx, actor);
    const live = await liveSections(trx, actor.orgId);
    const section = { ...(await decide(live, trx, version)), version };
    if (live.some(({ id, name }) => id !== section.id && comparable(name) === comparable(section.name))) {
      throw invalidField("name", "Another section already has this name.");
    }
    await sections.save(trx, [section]);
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
async function unassign(trx, actor, section, { live, version }) {
  const assigned = (await membersOf(trx, actor.orgId)).filter(({ sectionIds }) => sectionIds.includes(section.id));
  for (const member of assigned) {
    const kept = live.filter(({ id }) => id !== section.id && member.sectionIds.includes(id));
    const changed = { ...member, sectionIds: kept.map(({ id }) => id), version: ++version };
    const record = { action: "changed", actor, version, sectionNames: kept.map(({ name }) => name) };
    if (member.status === "removed") await memberships.save(trx, [changed]);
    else await recordMembership(trx, changed, record);
  }
  await updateOrganization(trx, actor.orgId, { version });
}

export const deleteSection = ({ db }, actor, id) =>
  writeSection(db, actor, async (live, trx, version) => {
    const section = sectionAmong(live, id);
    const counts = await stockCounts(trx, actor.orgId);
    const isInUse = counts.some((count) => count.sectionId === id && count.items > 0);
    if (isInUse) throw new Refusal("section_in_use");
    if (live.length === 1) throw new Refusal("last_section");
    await unassign(trx, actor, section, { live, version });
    return { ...section, deletedAt: new Date().toISOString() };
  });
