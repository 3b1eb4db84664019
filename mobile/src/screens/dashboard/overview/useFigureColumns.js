import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import { CellButton, CellText, Fill, Icon } from "../../../components/Common";
import { useColors } from "../../../context/theme";
import { ALL } from "../../../hooks/useSectionChoice";
import { t } from "../../../i18n";
import { FIGURES } from "../../../queries/figures";
import { toneColors } from "../../../styles/palettes";
import { space } from "../../../styles/tokens";
import { formatAge, formatDate } from "../../../utils/dates";
import { joinFacts } from "../../../utils/quantities";

export const placeOfRow = ({ name, section, membership }) =>
  section === ALL ? name : `${name}, ${membership.orgName}`;

export function UnitCell({ row: { id, name, membership, figures, error, asOf, isCurrent, isOpen }, onToggle, onOpen }) {
  const state = figures
    ? asOf && t("dashboard.overview.asOf", { age: formatAge(asOf) })
    : t(error ? "dashboard.overview.nothingHeld" : "dashboard.overview.asking");
  return (
    <>
      <CellButton plain aria-expanded={isOpen} onPress={() => onToggle(id)} style={styles.toggle}>
        <Icon name={isOpen ? "chevron-down" : "chevron-right"} size={18} />
        <Fill>
          <CellText strong style={styles.tight}>
            {name}
          </CellText>
          <CellText tone="quiet" style={styles.tight}>
            {joinFacts(membership.unitCode, t(`common.roles.${membership.role}`), isCurrent && t("orgs.current"))}
          </CellText>
          {!!state && (
            <CellText tone="caution" style={styles.tight}>
              {state}
            </CellText>
          )}
        </Fill>
      </CellButton>
      <CellButton
        text={t("dashboard.overview.open")}
        label={t("dashboard.overview.openNamed", { orgName: name })}
        onPress={() => onOpen(id, "Dashboard")}
      />
    </>
  );
}

const FigureCell = memo(function FigureCell({ count, figure, orgId, section, place, onOpen }) {
  const colors = useColors();
  if (count === undefined) return <CellText tone="quiet">–</CellText>;
  const value = t("dashboard.count", { count });
  const tone = count > 0 && figure.tone;
  return (
    <CellButton
      plain
      label={t("dashboard.overview.cell", { value, figure: t(`dashboard.figures.${figure.name}`), place })}
      onPress={() => onOpen(orgId, figure.screen, { section, ...figure.params })}
      style={[styles.figure, tone && { backgroundColor: toneColors(colors, tone).ground }]}
    >
      <CellText strong={!!tone} tone={tone || (count ? "text" : "quiet")}>
        {value}
      </CellText>
    </CellButton>
  );
});

const NARROWEST_FIGURE = 52;
const LETTER_WIDTH = 7;

/** A heading wraps between its words. */
const widthOfHeading = (label) =>
  Math.max(NARROWEST_FIGURE, ...label.split(" ").map((word) => word.length * LETTER_WIDTH));

/** The organization and then each figure. Where that is too wide, the name takes a line above its figures. */
export function useFigureColumns(onToggle, onOpen) {
  return useMemo(
    () => [
      {
        key: "name",
        label: t("dashboard.overview.columns.organization"),
        width: 220,
        grow: 20,
        mayTakeLine: true,
        sortBy: (row) => row.name,
        render: (row) =>
          row.section === ALL ? (
            <UnitCell {...{ row, onToggle, onOpen }} />
          ) : (
            <CellText style={styles.section}>{row.name}</CellText>
          ),
      },
      ...FIGURES.map((figure) => ({
        key: figure.name,
        label: t(`dashboard.figures.${figure.name}`),
        width: widthOfHeading(t(`dashboard.figures.${figure.name}`)),
        grow: 1,
        isNumber: true,
        isCentered: true,
        sortBy: (row) => row.figures?.[figure.name],
        render: (row) => (
          <FigureCell
            count={row.figures?.[figure.name]}
            orgId={row.membership.orgId}
            section={row.section}
            place={placeOfRow(row)}
            {...{ figure, onOpen }}
          />
        ),
      })),
      {
        key: "lastCount",
        label: t("dashboard.lastCount"),
        width: 78,
        grow: 6,
        sortBy: (row) => row.figures?.lastCountAt,
        text: (row) => (row.figures?.lastCountAt ? formatDate(row.figures.lastCountAt) : "–"),
      },
    ],
    [onToggle, onOpen],
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, gap: space.xs, paddingVertical: space.xs },
  tight: { paddingVertical: 0 },
  section: { paddingLeft: 22 },
  figure: { flex: 1, maxWidth: 72, marginVertical: 2 },
});
