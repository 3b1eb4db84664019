import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/Common";
import { i18n } from "../../i18n";
import { holderOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";

/** What tells an item, or one of its serials, from its like. */
export const factsOf = (item, serial) =>
  joinFacts(
    serial && i18n.t("inventory.serialNumbered", serial),
    serial?.isFitted && holderOf(serial),
    item.shopName,
    formatStockNumber(item) ?? item.partNumber,
    item.location,
  );

/** An item or a serial that a press puts on the list. */
export function TargetRow({ view, target, ...row }) {
  const { t } = useTranslation();
  const [item, serial] = [view.item(target.itemId), view.serial(target.serialId)];
  const section = view.sections().length > 1 && view.section(item.sectionId)?.name;
  const stock = !serial && t("counter.onHand", { quantity: formatWithPieces(item.quantity, item) });
  return <ListRow title={item.nomenclature} subtitle={joinFacts(factsOf(item, serial), section, stock)} {...row} />;
}
