import { comparable } from "#domain/text.js";
import { isMost } from "./lists.js";
import { LEAVE_OUT } from "./questions.js";
import { quoted } from "./reading/cells.js";

const plainName = (name) => comparable(name).replace(/\b(section|shop)\b|[^\p{L}\d]/gu, "");

export function sectionNamed(sections, name) {
  const near = sections.filter((section) => plainName(section.name) === plainName(name));
  const exact = near.find((section) => comparable(section.name) === comparable(name));
  return exact ?? (near.length === 1 ? near[0] : undefined);
}

/** What has become of an item or a serial that an entry cannot find. */
export function whereIs(found, entry, sections) {
  if (found.deletedAt) return "was deleted";
  if (found.sectionId === entry.sectionId) return `is recorded under ${quoted(found.nomenclature)}`;
  return `has moved to ${sections.find(({ id }) => id === found.sectionId)?.name}`;
}

/** The records that have a section to go to, each with its `sectionId`: the one that it names, or the chosen one. */
export function placeRecords(records, { sections, sectionId, questions, findings }) {
  const options = [...sections.filter(({ mayImport }) => mayImport).map(({ id }) => id), LEAVE_OUT];
  const names = new Set(records.map(({ section }) => section).filter(Boolean));
  const named = new Map([...names].map((name) => [name, sectionNamed(sections, name)]));
  // Among sections that are known, an unknown one is another shop's. Where most are unknown, they are shelves or such.
  const isMostlyUnknown = isMost(records, ({ section }) => !named.get(section));

  function questionAbout(name) {
    const section = named.get(name);
    if (section || !isMostlyUnknown) return { options, usual: section?.mayImport ? section.id : LEAVE_OUT };
    const assumed = `No section is named ${quoted(name)}, so its rows go to the chosen one.`;
    return { options, usual: sectionId, assumed, field: "section" };
  }

  return records.filter((record) => {
    const { row, section: name } = record;
    record.sectionId = name ? questions.settle("section", name, row, () => questionAbout(name)).answer : sectionId;
    if (record.sectionId !== LEAVE_OUT) return true;
    const message = `${quoted(name)} is left out. Choose one of your sections for it, or leave this column out.`;
    return findings.problem(row, "section", message, "left_out");
  });
}

/** Asks what to do with rows exported from another section, since adding them would count that stock twice. */
export function settleOtherSections(records, { stock, sections, questions, findings }) {
  return records.filter((record) => {
    const { row, exportId, status, serials } = record;
    const item = stock.here.get(exportId) ?? stock.away.get(exportId);
    if (!item || item.deletedAt || item.sectionId === record.sectionId) return true;
    const { name } = sections.find(({ id }) => id === item.sectionId);
    const question = () => ({ options: [LEAVE_OUT, "without_stock", "with_stock"], usual: LEAVE_OUT });
    const { answer } = questions.settle("otherSection", name, row, question);
    const message = `This row is an item of ${name}. Import it there, or choose to copy it.`;
    if (answer === LEAVE_OUT) return findings.problem(row, null, message, "left_out");
    // The copy has none of the original's history.
    record.carried = undefined;
    if (answer === "with_stock" && status === "on_hand") return true;
    if (answer === "with_stock") findings.warning(row, "serialStatus", `Only what is on hand is copied from ${name}.`);
    const empty = { status: "on_hand", loan: undefined, quantity: undefined, serials: serials && [] };
    return Object.assign(record, empty, { isCopy: true });
  });
}
