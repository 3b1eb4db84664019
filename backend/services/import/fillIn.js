import { inChunks } from "#domain/chunks.js";
import { invalidField } from "#domain/errors.js";
import { UNIT_CODES } from "#domain/units.js";

/**
 * The records that have a name, each with a name and a unit in `filled`: its own, or else the NIIN catalog's or the
 * usual unit. What is filled in is for a new item, and never changes one that is there.
 */
export async function fillIn(records, usualUnit, { ask, questions, findings }) {
  const lacking = records.filter(({ item }) => item.niin && !(item.nomenclature && item.unitOfIssue));
  const catalog = new Map();
  for (const niins of inChunks([...new Set(lacking.map(({ item }) => item.niin))])) {
    for (const [niin, record] of await ask("catalogRecords", niins)) catalog.set(niin, record);
  }
  const usual = usualUnit ?? "EA";
  const assumed = `No unit of issue is given, so ${usual} is assumed.`;
  const unitQuestion = () => ({ options: UNIT_CODES, usual, assumed, field: "unitOfIssue" });
  return findings.accepted(records, (record) => {
    const { row, item } = record;
    const listed = catalog.get(item.niin);
    const nomenclature = item.nomenclature ?? listed?.nomenclature;
    if (!nomenclature) {
      const advice = item.niin ? ", and the NIIN catalog has none for it" : "";
      throw invalidField("nomenclature", `This row has no item name${advice}.`);
    }
    const unitInCatalog = !usualUnit && listed?.unitOfIssue;
    if (!item.unitOfIssue && unitInCatalog && unitInCatalog !== "EA") {
      findings.warning(row, "unitOfIssue", `No unit is given, so the catalog's is used: ${unitInCatalog}.`);
    }
    const unitOfIssue = item.unitOfIssue ?? (unitInCatalog || questions.settle("unit", null, row, unitQuestion).answer);
    record.filled = { nomenclature, unitOfIssue };
  });
}
