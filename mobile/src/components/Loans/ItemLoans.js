import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMinute } from "../../hooks/useMinute";
import { loansOfItem, textOfLoan } from "../../queries/loans";
import { Card, ListRow } from "../Common";
import { ShortList } from "../Inventory/ShortList";
import { OpenLoanRow, useLoanDialog } from "./OpenLoanRow";

/** Where the rest of a tool is: its open loans, and what is lost or broken. */
export function ItemLoans({ view, item }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [dialog, openLoan] = useLoanDialog(view);
  useMinute();
  return (
    <Card title={t("loans.where.title")}>
      <ShortList rows={loansOfItem(view, item.id)} searchLabel={t("loans.searchHolders")} textOf={textOfLoan}>
        {(loan) => <OpenLoanRow key={loan.id} byHolder variant="bare" view={view} loan={loan} onOpen={openLoan} />}
      </ShortList>
      {item.quantityMissing > 0 && (
        <ListRow
          variant="bare"
          title={t("loans.where.missing", { quantity: item.quantityMissing })}
          onPress={() => navigate("Incidents", { section: item.sectionId })}
        />
      )}
      {dialog}
    </Card>
  );
}
