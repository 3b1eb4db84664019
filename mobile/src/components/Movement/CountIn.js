import { piecesPerUnit } from "@benchstock/domain/pieces.js";
import { unitCodeOf } from "@benchstock/domain/units.js";
import { t } from "../../i18n";
import { Chips } from "../Common";

/** Pieces or whole units, for an item that is stocked by the pair, hundred or thousand. `value` is true for pieces. */
export function CountIn({ item, ...chips }) {
  if (!piecesPerUnit(item)) return null;
  const options = [
    { value: true, label: t("units.pieces") },
    { value: false, label: t(`units.whole.${unitCodeOf(item.unitOfIssue)}`) },
  ];
  return <Chips hideLabel label={t("units.countIn")} options={options} {...chips} />;
}
