import { useNavigation } from "@react-navigation/native";
import { TransactionRow } from "../../components/Cards/TransactionRow";
import { Button, Stack, Text } from "../../components/Common";
import { t } from "../../i18n";
import { PartHeading } from "./PartHeading";
import { useLatestTransactions } from "./useLatestTransactions";

export function LatestTransactions({ view, section, sectionIds }) {
  const { navigate } = useNavigation();
  const { transactions, mayLackOlder } = useLatestTransactions(view, sectionIds);
  const seeAll = (
    <Button
      compact
      variant="secondary"
      label={t("dashboard.seeAll")}
      onPress={() => navigate("Transactions", { section })}
    />
  );
  return (
    <Stack gap="sm" testID="latest-transactions">
      <PartHeading title={t("dashboard.latest")}>{seeAll}</PartHeading>
      {transactions.map((transaction) => (
        <TransactionRow
          key={transaction.id}
          showItem
          transaction={transaction}
          onPress={() => navigate("ItemDetail", { itemId: transaction.itemId })}
        />
      ))}
      {mayLackOlder && <Text tone="quiet">{t("dashboard.olderOnServer")}</Text>}
      {!mayLackOlder && transactions.length === 0 && <Text tone="quiet">{t("dashboard.noTransactions")}</Text>}
    </Stack>
  );
}
