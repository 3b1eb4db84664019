import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { loadItemHistory } from "../../actions/itemHistory";
import { useOlderRows } from "../../hooks/useOlderRows";
import { t } from "../../i18n";
import { latestOf } from "../../queries/ledger";
import { canUndo } from "../../queries/undo";
import { TransactionRow } from "../Cards/TransactionRow";
import { Button, Caption, Card, SmallButton } from "../Common";
import { UndoButton } from "../Loans/UndoButton";

const SHOWN_AT_FIRST = 3;
const ROWS_SHOWN = 10;

export function ItemHistory({ view, item }) {
  const navigation = useNavigation();
  const fromServer = useOlderRows(useCallback(() => loadItemHistory(item.id, ROWS_SHOWN), [item.id]));
  const latest = latestOf(view.transactionsOf(item.id), fromServer.data, ROWS_SHOWN);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const seeAll = () => navigation.navigate("Transactions", { item: item.id });
  return (
    <Card title={t("inventory.history")} aside={<SmallButton label={t("inventory.seeAll")} onPress={seeAll} />}>
      {latest.slice(0, shown).map((transaction) => (
        <TransactionRow
          key={transaction.id}
          variant="bare"
          icon={null}
          transaction={transaction}
          control={canUndo(view, transaction) && <UndoButton view={view} transaction={transaction} />}
        />
      ))}
      {latest.length > shown && (
        <Button compact variant="plain" label={t("ledger.more")} onPress={() => setShown(ROWS_SHOWN)} />
      )}
      {fromServer.isPartial && latest.length < shown && <Caption>{t("inventory.partialHistory")}</Caption>}
    </Card>
  );
}
