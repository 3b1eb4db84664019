import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TransactionRow } from "../../components/Cards/TransactionRow";
import { Button, Card, Text } from "../../components/Common";
import { useLatestTransactions } from "./useLatestTransactions";

export function LatestTransactions({ view, filter: { sectionIds, sectionId } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { transactions, mayLackOlder } = useLatestTransactions(view, sectionIds);
  const seeAll = (
    <Button
      compact
      variant="secondary"
      label={t("dashboard.seeAll")}
      onPress={() => navigate("Transactions", { section: sectionId })}
    />
  );
  return (
    <Card testID="latest-transactions" title={t("dashboard.latest")} aside={seeAll}>
      {transactions.map((transaction) => (
        <TransactionRow
          key={transaction.id}
          showItem
          variant="bare"
          transaction={transaction}
          onPress={() => navigate("ItemDetail", { itemId: transaction.itemId })}
        />
      ))}
      {mayLackOlder && <Text tone="quiet">{t("dashboard.olderOnServer")}</Text>}
      {!mayLackOlder && transactions.length === 0 && <Text tone="quiet">{t("dashboard.noTransactions")}</Text>}
    </Card>
  );
}
