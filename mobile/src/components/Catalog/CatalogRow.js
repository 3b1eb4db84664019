import { formatNiin } from "@benchstock/domain/stockNumber.js";
import { joinFacts } from "../../utils/quantities";
import { ListRow } from "../Common";

/** Other props go to ListRow. */
export function CatalogRow({ record, note, ...props }) {
  const facts = joinFacts(formatNiin(record.niin), record.unitOfIssue, note);
  return <ListRow title={record.nomenclature} subtitle={facts} label={`${record.nomenclature}, ${facts}`} {...props} />;
}
