import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Fill, Pill, Row, Text, Touchable } from "../../components/Common";
import { figuresOf } from "../../queries/figures";
import { space } from "../../styles/tokens";
import { StockBar } from "./StockBar";

const SHOWN_AT_FIRST = 6;

function SectionBar({ section: { id, name }, items, low }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const healthy = items ? t("dashboard.healthy", { count: items - low }) : t("dashboard.noItems");
  const lowCount = t("dashboard.low", { count: low });
  return (
    <Row>
      <Touchable
        label={`${name}: ${healthy}, ${lowCount}`}
        onPress={() => navigate("Inventory", { section: id })}
        style={styles.section}
      >
        <Row gap="sm">
          <Fill>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
          </Fill>
          <Text variant="small" tone="quiet">
            {healthy}
          </Text>
        </Row>
        <StockBar items={items} low={low} />
      </Touchable>
      <Touchable
        label={t("dashboard.lowIn", { count: low, section: name })}
        onPress={() => navigate("Inventory", { section: id, low: "true" })}
        style={styles.low}
      >
        <Pill tone={low ? "caution" : "quiet"} icon={low ? "alert-triangle" : undefined} label={lowCount} />
      </Touchable>
    </Row>
  );
}

/** Every section, whatever the filter, so that they can be compared. The member's own come first. */
export function SectionBars({ view }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const isOwn = ({ id }) => view.actor.sectionIds.includes(id);
  const sections = [...view.sections().filter(isOwn), ...view.sections().filter((section) => !isOwn(section))];
  const shown = showsAll ? sections : sections.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={t("dashboard.bySection")}>
      {shown.map((section) => (
        <SectionBar key={section.id} section={section} {...figuresOf(view, [section.id])} />
      ))}
      {shown.length < sections.length && (
        <Button
          compact
          variant="secondary"
          label={t("dashboard.showSections", { count: sections.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1, justifyContent: "center", gap: space.xs },
  low: { minWidth: 80, alignItems: "flex-end", justifyContent: "center" },
});
