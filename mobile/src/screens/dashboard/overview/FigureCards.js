import { StyleSheet, View } from "react-native";
import { Card, CellButton, CellText, ChoiceField, Fill, LongList, Row, Text } from "../../../components/Common";
import { useColors } from "../../../context/theme";
import { ALL } from "../../../hooks/useSectionChoice";
import { useIsCramped } from "../../../hooks/useWindowKind";
import { t } from "../../../i18n";
import { FIGURES } from "../../../queries/figures";
import { toneColors } from "../../../styles/palettes";
import { space } from "../../../styles/tokens";
import { formatDate } from "../../../utils/dates";
import { placeOfRow, UnitCell } from "./useFigureColumns";

const CARD_HEIGHT = 180;
// Fewer are all in view, in any order.
const FEWEST_TO_SORT = 4;

function FigureButton({ row, figure, onOpen }) {
  const tone = figure.tone ?? "quiet";
  const backgroundColor = toneColors(useColors(), tone).ground;
  const flexBasis = useIsCramped() ? "100%" : "45%";
  const value = t("dashboard.count", { count: row.figures[figure.name] });
  const name = t(`dashboard.figures.${figure.name}`);
  return (
    <CellButton
      label={t("dashboard.overview.cell", { value, figure: name, place: placeOfRow(row) })}
      onPress={() => onOpen(row.membership.orgId, figure.screen, { section: row.section, ...figure.params })}
      style={[styles.figure, { backgroundColor, flexBasis }]}
    >
      <Text variant="label" tone={tone}>
        {value}
      </Text>
      <CellText tone={tone}>{name}</CellText>
    </CellButton>
  );
}

/** An organization or one of its sections. As on the Dashboard, a figure that asks for nothing is left out. */
function FigureCard({ row, onToggle, onOpen }) {
  const { figures, section } = row;
  const shown = figures ? FIGURES.filter(({ name }) => figures[name] > 0 || name === "items") : [];
  return (
    <Card style={[styles.card, section !== ALL && styles.ofSection]}>
      {section === ALL ? (
        <Row gap="sm">
          <UnitCell {...{ row, onToggle, onOpen }} />
        </Row>
      ) : (
        <Text variant="label">{row.name}</Text>
      )}
      <Row wrap gap="sm" style={styles.figures}>
        {shown.map((figure) => (
          <FigureButton key={figure.name} {...{ row, figure, onOpen }} />
        ))}
      </Row>
      {!!figures?.lastCountAt && (
        <CellText tone="quiet">{`${t("dashboard.lastCount")} ${formatDate(figures.lastCountAt)}`}</CellText>
      )}
    </Card>
  );
}

/** The table of organizations, where the window is too narrow for it. */
export function FigureCards({ columns, rows, sort, onSort, padding, onToggle, onOpen }) {
  const order = rows.filter(({ section }) => section === ALL).length >= FEWEST_TO_SORT && (
    <ChoiceField
      hideLabel
      label={t("dashboard.overview.order")}
      options={columns.map(({ key, label }) => ({ value: key, label: t("common.table.sort.none", { label }) }))}
      value={sort?.key ?? "name"}
      onChange={(key) => onSort({ key, descending: FIGURES.some(({ name }) => name === key) })}
    />
  );
  return (
    <Fill>
      <LongList
        ListHeaderComponent={order ? <View style={styles.order}>{order}</View> : null}
        data={rows}
        renderItem={({ item: row }) => <FigureCard {...{ row, onToggle, onOpen }} />}
        contentContainerStyle={padding}
        gap={space.sm}
        rowHeight={CARD_HEIGHT}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  order: { paddingBottom: space.sm },
  card: { gap: space.sm },
  ofSection: { marginLeft: space.gutter },
  figures: { alignItems: "stretch" },
  figure: { flexGrow: 1, flexDirection: "row-reverse", justifyContent: "space-between", gap: space.xs },
});
