import { CATEGORIES } from "@benchstock/domain/items.js";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Caption, Card, Fill, IconSquare, ListRow, Row, Text, Touchable } from "../../components/Common";
import { useIsCramped } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { lastCountAt } from "../../queries/counts";
import { FIGURES, paramsOfCategory } from "../../queries/figures";
import { countItems } from "../../queries/itemCounts";
import { CATEGORY_ICONS } from "../../styles/icons";
import { size, space } from "../../styles/tokens";
import { describeLastCount } from "../../utils/counts";

const PLAIN = FIGURES.filter(({ tone }) => !tone);

function Count({ icon, label, count, onPress }) {
  const value = t("dashboard.count", { count });
  return (
    <Touchable label={`${value} ${label}`} onPress={onPress} style={[styles.count, useIsCramped() && styles.whole]}>
      <IconSquare name={icon} size={size.touch} />
      <Fill>
        <Text variant="heading" role={undefined} tone={count ? "text" : "quiet"}>
          {value}
        </Text>
        <Caption>{label}</Caption>
      </Fill>
    </Touchable>
  );
}

/** The figures that ask for nothing, and the items of each category. */
export function StockCounts({ view, figures, section, sectionIds }) {
  const { navigate } = useNavigation();
  const countOf = (category) => countItems(view, category, sectionIds);
  const nameOf = (category) => t(`inventory.categories.${category}`);
  const empty = CATEGORIES.filter((category) => !countOf(category));
  return (
    <Card title={t("dashboard.stock")}>
      <Row wrap>
        {PLAIN.map(({ name, icon, screen, params }) => (
          <Count
            key={name}
            icon={icon}
            label={t(`dashboard.figures.${name}`)}
            count={figures[name]}
            onPress={() => navigate(screen, { section, ...params })}
          />
        ))}
      </Row>
      <ListRow
        variant="bare"
        icon="clipboard"
        title={t("counts.title")}
        subtitle={describeLastCount(lastCountAt(view, sectionIds))}
        onPress={() => navigate("Counts", { section })}
      />
      <Text variant="label" role="heading">
        {t("dashboard.byCategory")}
      </Text>
      <Row wrap>
        {CATEGORIES.filter(countOf).map((category) => (
          <Count
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={nameOf(category)}
            count={countOf(category)}
            onPress={() => navigate("Inventory", { section, ...paramsOfCategory(category) })}
          />
        ))}
      </Row>
      {empty.length > 0 && <Caption>{t("dashboard.noneIn", { names: empty.map(nameOf).join(", ") })}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { width: "47%", minWidth: 120, flexDirection: "row", alignItems: "center", gap: space.sm },
  whole: { width: "100%" },
});
