import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow, Text } from "../../components/Common";
import { PendingPill } from "../../components/Inventory/ItemPills";
import { CATEGORY_ICONS } from "../../styles/icons";
import { formatAge, formatDateTime } from "../../utils/dates";
import { formatQuantity, joinFacts } from "../../utils/quantities";

/** Leads to the loan's turn-in, or to its item for someone who may not take it back. */
export function LoanRow({ loan, view }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { item, serial, itemId, serialId, holder, jobRef, quantity, since } = loan;
  const mayTurnIn = can(view.actor, "turnIn", item.sectionId);
  const which = serial ? { itemId, serialId } : { itemId };
  const open = () =>
    mayTurnIn
      ? navigate("TurnIn", serial ? which : { itemId, holder, jobRef, quantity: String(quantity) })
      : navigate("ItemDetail", which);
  return (
    <ListRow
      icon={CATEGORY_ICONS[item.category]}
      title={item.nomenclature}
      subtitle={joinFacts(
        serial ? t("inventory.serialNumbered", serial) : formatQuantity(quantity, item.unitOfIssue),
        jobRef,
        view.sections().length > 1 && view.section(item.sectionId)?.name,
      )}
      trailing={
        mayTurnIn && (
          <Text variant="tag" tone="accent">
            {t("inspection.signedOut.turnIn")}
          </Text>
        )
      }
      onPress={open}
    >
      <Text variant="small" tone="quiet">
        {joinFacts(formatDateTime(since), formatAge(since))}
      </Text>
      <PendingPill row={serial ?? item} />
    </ListRow>
  );
}
