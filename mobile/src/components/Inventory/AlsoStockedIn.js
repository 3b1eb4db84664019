import { useNavigation } from "@react-navigation/native";
import { t } from "../../i18n";
import { formatQuantity } from "../../utils/quantities";
import { Card, ListRow, SmallButton, Text } from "../Common";
import { transferTargets } from "./transferTargets";

/** The same NIIN in the organization's other sections. */
export function AlsoStockedIn({ view, item }) {
  const navigation = useNavigation();
  const others = item.niin
    ? view.findItems({ niin: item.niin }).filter(({ sectionId }) => sectionId !== item.sectionId)
    : [];
  if (!others.length) return null;
  const canBringHere = (other) =>
    other.quantity > 0 && transferTargets(view, other).some(({ id }) => id === item.sectionId);
  return (
    <Card title={t("inventory.alsoStockedIn")}>
      {others.map((other) => (
        <ListRow
          key={other.id}
          variant="bare"
          icon="map-pin"
          title={view.section(other.sectionId)?.name}
          subtitle={other.location && t("inventory.binNamed", { location: other.location })}
          trailing={<Text variant="label">{formatQuantity(other.quantity, other.unitOfIssue)}</Text>}
          action={
            canBringHere(other) && (
              <SmallButton
                label={t("transfer.bringHere")}
                fullLabel={t("transfer.bringFrom", view.section(other.sectionId))}
                onPress={() =>
                  navigation.navigate("Transfer", { itemId: other.id, toSectionId: item.sectionId, toItemId: item.id })
                }
              />
            )
          }
          onPress={() => navigation.push("ItemDetail", { itemId: other.id })}
        />
      ))}
    </Card>
  );
}
