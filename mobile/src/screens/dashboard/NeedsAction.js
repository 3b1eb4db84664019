import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Icon, Row, Stack, Text, Touchable } from "../../components/Common";
import { themedStyles, useColors } from "../../context/theme";
import { useIsRoomy } from "../../hooks/useWindowKind";
import { FIGURES } from "../../queries/figures";
import { toneColors } from "../../styles/palettes";
import { radius, space } from "../../styles/tokens";

const ASKING = FIGURES.filter(({ tone }) => tone);

function FigureTile({ figure: { name, icon, tone, screen, params }, count, section, flexBasis }) {
  const { t } = useTranslation();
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

/** The figures that ask for action, each in its own place whether or not it is zero. Each opens its list. */
export function NeedsAction({ figures, section }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRoomy = useIsRoomy();
  const { fontScale } = useWindowDimensions();
  const flexBasis = isRoomy ? 88 : fontScale > 1.3 ? "45%" : "30%";
  const isClear = ASKING.every(({ name }) => !figures[name]);
  return (
    <Stack gap="sm">
      <Text variant="heading" style={styles.heading}>
        {t(isClear ? "dashboard.allClear" : "dashboard.needsAction")}
      </Text>
      <Row wrap gap="sm" style={styles.grid}>
        {ASKING.map((figure) => (
          <FigureTile key={figure.name} count={figures[figure.name]} {...{ figure, section, flexBasis }} />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { paddingLeft: space.xs },
  grid: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  top: { justifyContent: "space-between" },
}));
