import { numberOfItem } from "@benchstock/domain/stockNumber.js";
import { ListRow } from "../../components/Common";
import { t } from "../../i18n";
import { holderOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";

/** What tells an item, or one of its serials, from its like. */
export const factsOf = (item, serial) =>
  joinFacts(
    serial && t("inventory.serialNumbered", serial),
    serial?.isFitted && holderOf(serial),
    item.shopName,
    numberOfItem(item),
    item.location,
  );

/** An item or a serial that a press puts on the list. */
export function TargetRow({ view, target, ...row }) {
  const [item, serial] = [view.item(target.itemId), view.serial(target.serialId)];
  const section = view.sections().length > 1 && view.section(item.sectionId)?.name;
  const stock = !serial && t("counter.onHand", { quantity: formatWithPieces(item.quantity, item) });
  return <ListRow title={item.nomenclature} subtitle={joinFacts(factsOf(item, serial), section, stock)} {...row} />;
}
