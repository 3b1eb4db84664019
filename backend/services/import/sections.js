import { comparable } from "#domain/text.js";
import { LEAVE_OUT } from "./questions.js";
import { quoted } from "./reading/cells.js";

const plainName = (name) => comparable(name).replace(/\b(section|shop)\b|[^\p{L}\d]/gu, "");

function sectionNamed(sections, name) {
  const near = sections.filter((section) => plainName(section.name) === plainName(name));
  return (
    sections.find((section) => comparable(section.name) === comparable(name)) ??
    (near.length === 1 ? near[0] : undefined)
  );
}

/** The records that have a section to go to, each with its `sectionId`: the one that it names, or the chosen one. */
export function placeRecords(records, { sections, sectionId }, { questions, findings }) {
  const options = [...sections.filter(({ mayImport }) => mayImport).map(({ id }) => id), LEAVE_OUT];
  const namesOneSection = new Set(records.map(({ section }) => section?.toLowerCase())).size === 1;

  function questionAbout(name) {
    const named = sectionNamed(sections, name);
    if (named) return { options, usual: named.mayImport ? named.id : LEAVE_OUT };
    // Rows of several unknown sections would be added together if all went to the chosen one.
    return { options, usual: namesOneSection ? sectionId : LEAVE_OUT };
  }

  return records.filter((record) => {
    const { row, section: name } = record;
    record.sectionId = name ? questions.settle("section", name, row, () => questionAbout(name)).answer : sectionId;
    if (record.sectionId !== LEAVE_OUT) return true;
    const message = `${quoted(name)} is left out. Choose one of your sections for it, or leave this column out.`;
    findings.problem(row, "section", message, "left_out");
    return false;
  });
}

/** Asks what to do with rows exported from another section, since adding them would count that stock twice. */
export function settleOtherSections(records, stock, { sections }, { questions, findings }) {
  return records.flatMap((record) => {
    const { row, exportId, status, serials } = record;
    const from = stock.elsewhere.get(exportId) ?? stock.byId.get(exportId)?.sectionId;
    if (!from || from === record.sectionId) return record;
    const { name } = sections.find(({ id }) => id === from);
    const question = () => ({ options: [LEAVE_OUT, "without_stock", "with_stock"], usual: LEAVE_OUT });
    const { answer } = questions.settle("otherSection", name, row, question);
    if (answer === "with_stock" && status === "on_hand") return record;
    if (answer !== LEAVE_OUT) {
      if (answer === "with_stock")
        findings.warning(row, "serialStatus", `Only what is on hand is copied from ${name}.`);
      return {
        ...record,
        status: "on_hand",
        loan: undefined,
        quantity: undefined,
        serials: serials && [],
        isCopy: true,
      };
    }
    findings.problem(row, null, `This row is an item of ${name}. Import it there, or choose to copy it.`, "left_out");
    return [];
  });
}
