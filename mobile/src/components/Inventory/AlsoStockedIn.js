import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { t } from "../../i18n";
import { twinsShown } from "../../queries/items";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { Card, ListRow, SmallButton, Text } from "../Common";
import { transferTargets } from "./transferTargets";

/** The same NIIN in the organization's other sections, after any twins in the item's own. */
export function AlsoStockedIn({ view, item }) {
  const navigation = useNavigation();
  const isHere = ({ sectionId }) => sectionId === item.sectionId;
  const elsewhere = item.niin ? view.findItems({ niin: item.niin }).filter((other) => !isHere(other)) : [];
  const others = [...twinsShown(view, item), ...elsewhere];
  if (!others.length) return null;
  const mayMove = (other) =>
    isHere(other)
      ? can(view.actor, "manageItems", item.sectionId)
      : transferTargets(view, other).some(({ id }) => id === item.sectionId);
  const placeOf = (other) => (isHere(other) ? t("transfer.twin") : view.section(other.sectionId)?.name);

  function bringHere(other) {
    const all = isHere(other) && { quantity: other.quantity };
    navigation.navigate("Transfer", { itemId: other.id, toSectionId: item.sectionId, toItemId: item.id, ...all });
  }

  return (
    <Card title={t("inventory.alsoStockedIn")}>
      {others.map((other) => (
        <ListRow
          key={other.id}
          variant="bare"
          icon="map-pin"
          title={placeOf(other)}
          subtitle={joinFacts(
            isHere(other) && t("transfer.twinHint"),
            other.location && t("inventory.binNamed", other),
          )}
          trailing={<Text variant="label">{formatQuantity(other.quantity, other.unitOfIssue)}</Text>}
          action={
            other.quantity > 0 &&
            mayMove(other) && (
              <SmallButton
                label={t("transfer.bringHere")}
                fullLabel={t("transfer.bringFrom", { name: placeOf(other) })}
                onPress={() => bringHere(other)}
              />
            )
          }
          onPress={() => navigation.push("ItemDetail", { itemId: other.id })}
        />
      ))}
    </Card>
  );
}
