import { CATEGORIES } from "@benchstock/domain/items.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, ListRow, Text } from "../../components/Common";
import { CATEGORY_ICONS } from "../../styles/icons";

export function CategoryCounts({ counts, section }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card title={t("dashboard.byCategory")}>
      <View>
        {CATEGORIES.map((category) => {
          const name = t(`inventory.categories.${category}`);
          const value = t("dashboard.count", { count: counts[category] });
          return (
            <ListRow
              key={category}
              variant="bare"
              icon={CATEGORY_ICONS[category]}
              title={name}
              label={`${name}: ${value}`}
              trailing={
                <Text variant="heading" role={undefined} tone={counts[category] ? "text" : "quiet"}>
                  {value}
                </Text>
              }
              onPress={() => navigate("Inventory", { section, category })}
            />
          );
        })}
      </View>
    </Card>
  );
}
