import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Fill, Pill, Row, SmallButton, Text, Touchable } from "../../components/Common";
import { t } from "../../i18n";
import { countItems } from "../../queries/itemCounts";
import { StockBar } from "./StockBar";

const SHOWN_AT_FIRST = 6;

function SectionBar({ view, section: { id, name } }) {
  const { navigate } = useNavigation();
  const [items, healthy, low] = ["items", "healthy", "lowStock"].map((what) => countItems(view, what, [id]));
  const count = (what, number, params, pill) => {
    const label = t(`dashboard.${what}`, { count: number });
    return (
      <Touchable
        label={t("dashboard.countIn", { label, section: name })}
        onPress={() => navigate("Inventory", { section: id, ...params })}
        style={styles.count}
      >
        <Pill label={label} {...pill} />
      </Touchable>
    );
  };
  return (
    <View>
      <Row wrap gap="sm">
        <Fill style={styles.name}>
          <Text variant="label">{name}</Text>
        </Fill>
        {count("healthy", healthy, { only: "healthy" }, { tone: healthy ? "good" : "quiet" })}
        {count("low", low, { low: "true" }, low ? { tone: "caution", icon: "alert-triangle" } : { tone: "quiet" })}
      </Row>
      <StockBar items={items} low={items - healthy} />
    </View>
  );
}

/** Every section, whatever the filter, so that they can be compared. The member's own come first. */
export function SectionBars({ view }) {
  const [showsAll, setShowsAll] = useState(false);
  const isOwn = ({ id }) => view.actor.sectionIds.includes(id);
  const sections = [...view.sections().filter(isOwn), ...view.sections().filter((section) => !isOwn(section))];
  const shown = showsAll ? sections : sections.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={t("dashboard.bySection")}>
      {shown.map((section) => (
        <SectionBar key={section.id} section={section} view={view} />
      ))}
      {shown.length < sections.length && (
        <SmallButton
          label={t("dashboard.showSections", { count: sections.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { minWidth: 110 }, count: { justifyContent: "center" } });
