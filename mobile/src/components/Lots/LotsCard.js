import { lotsOnHand, quantityWithoutLot } from "@benchstock/domain/lots.js";
import { t } from "../../i18n";
import { NO_LOT } from "../../queries/lots";
import { nameOfLot } from "../../utils/lots";
import { formatQuantity } from "../../utils/quantities";
import { Card, ListRow } from "../Common";
import { DuePill } from "../Due/DuePill";
import { ShortList } from "../Inventory/ShortList";
import { useLotActions } from "./useLotActions";

/** How the stock divides into lots, earliest first. Nothing for an item that never had one. */
export function LotsCard({ view, item }) {
  const { buttonsOf, dialog } = useLotActions(view);
  if (item.quantityInLots == null || !item.quantity) return null;
  const rest = { id: NO_LOT, quantity: quantityWithoutLot(item) };
  const rows = [...lotsOnHand(view.state, item), ...(rest.quantity ? [rest] : [])];
  return (
    <Card title={t("lots.title")}>
      <ShortList rows={rows} searchLabel={t("lots.find")} textOf={nameOfLot} isPinned={(row) => row === rest}>
        {(lot) => (
          <ListRow
            key={lot.id}
            variant="bare"
            title={nameOfLot(lot)}
            subtitle={formatQuantity(lot.quantity, item.unitOfIssue)}
            action={buttonsOf(item, lot)}
          >
            <DuePill always isLot dueOn={lot.dueOn} />
          </ListRow>
        )}
      </ShortList>
      {dialog}
    </Card>
  );
}
