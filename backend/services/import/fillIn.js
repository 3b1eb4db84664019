import { invalidField } from "#domain/errors.js";
import { UNIT_CODES } from "#domain/units.js";
import { askInChunks } from "./stock.js";

/**
 * The records that have a name, each with a name and a unit in `filled`: its own, or else the NIIN catalog's or the
 * usual unit. What is filled in is for a new item, and never changes one that is there.
 */
export async function fillIn(ask, records, usualUnit, { questions, findings }) {
  const lacking = records.filter(({ item }) => item.niin && !(item.nomenclature && item.unitOfIssue));
  const catalog = new Map();
  for await (const found of askInChunks(ask, "catalogRecords", [...new Set(lacking.map(({ item }) => item.niin))])) {
    for (const [niin, record] of found) catalog.set(niin, record);
  }
  const unitQuestion = () => ({ options: UNIT_CODES, usual: usualUnit ?? "EA" });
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
