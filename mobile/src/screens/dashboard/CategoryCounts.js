import { CATEGORIES } from "@benchstock/domain/items.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Fill, IconSquare, Row, Text, Touchable } from "../../components/Common";
import { CATEGORY_ICONS } from "../../styles/icons";
import { size, space } from "../../styles/tokens";

export function CategoryCounts({ counts, section }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card title={t("dashboard.byCategory")}>
      <Row wrap>
        {CATEGORIES.map((category) => {
          const name = t(`inventory.categories.${category}`);
          const value = t("dashboard.count", { count: counts[category] });
          return (
            <Touchable
              key={category}
              label={`${value} ${name}`}
              onPress={() => navigate("Inventory", { section, category })}
              style={styles.category}
            >
              <IconSquare name={CATEGORY_ICONS[category]} size={size.touch} />
              <Fill>
                <Text variant="heading" role={undefined} tone={counts[category] ? "text" : "quiet"}>
                  {value}
                </Text>
                <Text variant="small" tone="quiet">
                  {name}
                </Text>
              </Fill>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  category: { flexBasis: 120, flexGrow: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
});
