import { isLow } from "@benchstock/domain/items.js";
import { formatNiin } from "@benchstock/domain/stockNumber.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow, Pill, Stack, Text } from "../../../components/Common";
import { useSession } from "../../../stores/session";
import { formatQuantity, joinFacts } from "../../../utils/quantities";

/** Only an item of the organization on screen opens; another's row already says how many there are, and where. */
export function MatchRow({ orgId, item }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isCurrent = useSession((session) => session.orgId === orgId);
  const { id, nomenclature, niin, partNumber, location, quantity, unitOfIssue } = item;
  return (
    <ListRow
      title={nomenclature}
      subtitle={joinFacts(niin ? formatNiin(niin) : partNumber, location && t("dashboard.overview.bin", { location }))}
      trailing={
        <Stack gap="xs" style={{ alignItems: "flex-end" }}>
          <Text variant="label">{formatQuantity(quantity, unitOfIssue)}</Text>
          {isLow(item) && <Pill tone="caution" icon="alert-triangle" label={t("inventory.lowStock")} />}
        </Stack>
      }
      onPress={isCurrent ? () => navigate("ItemDetail", { itemId: id }) : undefined}
    />
  );
}
