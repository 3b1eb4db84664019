import { Text } from "../../components/Common";
import { t } from "../../i18n";
import { formatQuantity, joinFacts } from "../../utils/quantities";

export function Totals({ answer }) {
  const ifAny = (name, count) => count > 0 && t(`import.totals.${name}`, { count });
  return (
    <Text variant="label">
      {joinFacts(
        t("import.totals.rows", { count: answer.rowsRead }),
        t("import.totals.items", { count: answer.itemCount }),
        ifAny("serials", answer.serialCount),
        answer.totalQuantity > 0 && t("import.totals.quantity", { quantity: formatQuantity(answer.totalQuantity) }),
        ifAny("loans", answer.onLoan),
        ifAny("broken", answer.lostOrBroken),
        ifAny("changed", answer.changedCount),
        ifAny("counted", answer.countedCount),
        ifAny("same", answer.sameCount),
      )}
    </Text>
  );
}
