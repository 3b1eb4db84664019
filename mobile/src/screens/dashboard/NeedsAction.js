import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Fill, Icon, Row, rowSurface, Stack, Text, Touchable } from "../../components/Common";
import { themedStyles, useColors } from "../../context/theme";
import { useIsRoomy } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { useTextScale } from "../../platform/textScale";
import { FIGURES } from "../../queries/figures";
import { toneColors } from "../../styles/palettes";
import { space } from "../../styles/tokens";
import { PartHeading } from "./PartHeading";

const ASKING = FIGURES.filter(({ tone }) => tone);

function FigureTile({ figure: { name, icon, tone, screen, params }, count, section, flexBasis }) {
  const { navigate } = useNavigation();
  const styles = useStyles();
  const { color, ground } = toneColors(useColors(), tone);
  const shownTone = count ? tone : "quiet";
  const [value, label] = [t("dashboard.count", { count }), t(`dashboard.figures.${name}`)];
  return (
    <Touchable
      label={`${value} ${label}`}
      onPress={() => navigate(screen, { section, ...params })}
      style={[styles.tile, { flexBasis }, count > 0 && { backgroundColor: ground, borderColor: color }]}
    >
      <Row wrap gap="xs" style={styles.top}>
        <Text variant="title" role={undefined} tone={shownTone}>
          {value}
        </Text>
        <Icon name={count ? icon : "check"} size={18} tone={shownTone} />
      </Row>
      <Text variant="tag" tone={shownTone}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The figures that ask for action, each opening its list. Those that are zero fold into one line. */
export function NeedsAction({ figures, section, sectionChoice }) {
  const styles = useStyles();
  const isRoomy = useIsRoomy();
  const textScale = useTextScale();
  const flexBasis = isRoomy ? 130 : textScale > 1.3 ? "45%" : "30%";
  const [showsZeros, setShowsZeros] = useState(false);
  const asking = ASKING.filter(({ name }) => figures[name] > 0);
  const zeros = ASKING.filter((figure) => !asking.includes(figure));
  const grid = (shown) => (
    <Row wrap gap="sm" style={styles.grid}>
      {shown.map((figure) => (
        <FigureTile key={figure.name} count={figures[figure.name]} {...{ figure, section, flexBasis }} />
      ))}
    </Row>
  );
  const clear = t(asking.length ? "dashboard.restClear" : "dashboard.allClear");
  return (
    <Stack gap="sm">
      <PartHeading title={t("dashboard.needsAction")}>{sectionChoice}</PartHeading>
      {asking.length > 0 && grid(asking)}
      {zeros.length > 0 && (
        <Touchable
          label={clear}
          aria-expanded={showsZeros}
          style={styles.zeros}
          onPress={() => setShowsZeros(!showsZeros)}
        >
          <Icon name="check" size={18} tone="good" />
          <Fill>
            <Text tone="quiet">{clear}</Text>
          </Fill>
          <Icon name={showsZeros ? "chevron-up" : "chevron-down"} size={20} />
        </Touchable>
      )}
      {showsZeros && grid(zeros)}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  zeros: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.xs },
  grid: { alignItems: "stretch" },
  tile: {
    ...rowSurface(colors),
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  top: { justifyContent: "space-between" },
}));
