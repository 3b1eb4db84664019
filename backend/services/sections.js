import { v7 as uuid } from "uuid";
import { found, invalidField, Refusal } from "#domain/errors.js";
import { MAX_SECTIONS } from "#domain/organizations.js";
import { comparable } from "#domain/text.js";
import { asOnlyWriter } from "../database/counter.js";
import { stockCounts } from "../database/inventory.js";
import { liveSections, membersOf } from "../database/organizations.js";
import { memberships, sections } from "../database/tables.js";

export const listSections = ({ db }, { orgId }) => liveSections(db, orgId);

/** Saves the section that `decide(liveSections, trx, version)` gives. */
function writeSection(db, orgId, decide) {
  return asOnlyWriter(db, orgId, async (trx, version) => {
    const live = await liveSections(trx, orgId);
    const section = { ...(await decide(live, trx, version)), version };
    if (live.some(({ id, name }) => id !== section.id && comparable(name) === comparable(section.name))) {
      throw invalidField("name", "Another section already has this name.");
    }
    await sections.save(trx, [section]);
    return section;
  });
}

const sectionAmong = (live, id) => found(live.find((section) => section.id === id));

export const createSection = ({ db }, { orgId }, { name }) =>
  writeSection(db, orgId, (live) => {
    if (live.length >= MAX_SECTIONS)
      throw invalidField("name", `An organization has at most ${MAX_SECTIONS} sections.`);
    return { id: uuid(), orgId, name, deletedAt: null };
  });

export const renameSection = ({ db }, { orgId }, id, { name }) =>
  writeSection(db, orgId, (live) => ({ ...sectionAmong(live, id), name }));

export const deleteSection = ({ db }, { orgId }, id) =>
  writeSection(db, orgId, async (live, trx, version) => {
    const section = sectionAmong(live, id);
    const counts = await stockCounts(trx, orgId);
    if (counts.some((count) => count.sectionId === id && count.items > 0)) throw new Refusal("section_in_use");
    const assigned = (await membersOf(trx, orgId)).filter(({ sectionIds }) => sectionIds.includes(id));
    const unassign = (member) => ({
      ...member,
      sectionIds: member.sectionIds.filter((other) => other !== id),
      version,
    });
    await memberships.save(trx, assigned.map(unassign));
    return { ...section, deletedAt: new Date().toISOString() };
  });
