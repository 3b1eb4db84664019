import { isLent } from "@benchstock/domain/items.js";
import { useNavigation } from "@react-navigation/native";
import { useMinute } from "../../hooks/useMinute";
import { t } from "../../i18n";
import { loansOfItem, textOfLoan } from "../../queries/loans";
import { formatWithPieces } from "../../utils/units";
import { Card, ListRow } from "../Common";
import { ShortList } from "../Inventory/ShortList";
import { OpenLoanRow, useLoanDialog } from "./OpenLoanRow";

/** Where the rest of a tool is: its open loans, and what is lost or broken. A consumable has only the last. */
export function ItemLoans({ view, item }) {
  const { navigate } = useNavigation();
  const [dialog, openLoan] = useLoanDialog(view);
  useMinute();
  const openList = () => navigate("Incidents", { section: item.sectionId });
  if (!isLent(item)) {
    const quantity = formatWithPieces(item.quantityMissing, item);
    return <ListRow icon="alert-triangle" title={t("parts.unserviceableCount", { quantity })} onPress={openList} />;
  }
  return (
    <Card title={t("loans.where.title")}>
      <ShortList rows={loansOfItem(view, item.id)} searchLabel={t("loans.searchHolders")} textOf={textOfLoan}>
        {(loan) => <OpenLoanRow key={loan.id} byHolder variant="bare" view={view} loan={loan} onOpen={openLoan} />}
      </ShortList>
      {item.quantityMissing > 0 && (
        <ListRow
          variant="bare"
          title={t("loans.where.missing", { quantity: item.quantityMissing })}
          onPress={openList}
        />
      )}
      {dialog}
    </Card>
  );
}
