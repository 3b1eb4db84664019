import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { loadItemHistory } from "../../actions/itemHistory";
import { useLoad } from "../../hooks/useLoad";
import { latestOf } from "../../queries/ledger";
import { canUndo } from "../../queries/undo";
import { TransactionRow } from "../Cards/TransactionRow";
import { Button, Card, Text } from "../Common";
import { UndoButton } from "../Loans/UndoButton";

const ROWS_SHOWN = 10;

export function ItemHistory({ view, item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fromServer = useLoad(useCallback(() => loadItemHistory(item.id, ROWS_SHOWN), [item.id]));
  const latest = latestOf(view.transactionsOf(item.id), fromServer.data, ROWS_SHOWN);
  const seeAll = () => navigation.navigate("Transactions", { item: item.id });
  return (
    <Card
      title={t("inventory.history")}
      aside={<Button compact variant="secondary" label={t("inventory.seeAll")} onPress={seeAll} />}
    >
      {latest.map((transaction) => (
        <TransactionRow
          key={transaction.id}
          variant="bare"
          transaction={transaction}
          control={canUndo(view, transaction) && <UndoButton view={view} transaction={transaction} />}
        />
      ))}
      {!item.hasHistory && <Text tone="quiet">{t("inventory.noHistory")}</Text>}
      {item.hasHistory && fromServer.error && latest.length < ROWS_SHOWN && (
        <Text variant="small" tone="quiet">
          {t("inventory.partialHistory")}
        </Text>
      )}
    </Card>
  );
}
