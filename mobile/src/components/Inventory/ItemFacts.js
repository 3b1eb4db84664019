import { formatNiin, formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { t } from "../../i18n";
import { spellOutUnit } from "../../utils/units";
import { UnverifiedNiin } from "../Catalog/UnverifiedNiin";
import { Card, Fact, Row, SmallButton } from "../Common";

export function ItemFacts({ item, sectionName }) {
  const { navigate } = useNavigation();
  const facts = {
    niin: !item.fsc && item.niin && formatNiin(item.niin),
    nsn: item.fsc && formatStockNumber(item),
    shopName: item.shopName,
    partNumber: item.partNumber,
    sectionId: sectionName,
    location: item.location,
    category: t(`inventory.categories.${item.category}`),
    unitOfIssue: spellOutUnit(item.unitOfIssue),
  };
  const printLabel = !item.deletedAt && (
    <SmallButton icon="tag" label={t("labels.forItem")} onPress={() => navigate("Labels", { itemId: item.id })} />
  );
  return (
    <Card title={t("inventory.details")} aside={printLabel}>
      <Row wrap style={{ alignItems: "flex-start" }}>
        {Object.entries(facts)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <View key={name} style={{ minWidth: "47%", maxWidth: "100%" }}>
              <Fact label={t(`inventory.fields.${name}`)}>{value}</Fact>
            </View>
          ))}
      </Row>
      {!!item.notes && <Fact label={t("inventory.fields.notes")}>{item.notes}</Fact>}
      {!!item.niin && <UnverifiedNiin niin={item.niin} />}
    </Card>
  );
}
