import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Icon, Row, Text, Touchable } from "../../components/Common";
import { themedStyles } from "../../context/theme";
import { radius, space } from "../../styles/tokens";

function Figure({ label, count, warns, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = warns ? "caution" : "onPrimary";
  const value = t("dashboard.count", { count });
  return (
    <Touchable label={`${value} ${label}`} onPress={onPress} style={[styles.figure, warns && styles.warning]}>
      <Row gap="xs">
        {warns && <Icon name="alert-triangle" size={18} tone={tone} />}
        <Text variant="title" role={undefined} tone={tone}>
          {value}
        </Text>
      </Row>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The three figures in the banner, each of which opens its list. */
export function HeadlineFigures({ figures, section }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row wrap gap="sm">
      <Figure label={t("dashboard.items")} count={figures.items} onPress={() => navigate("Inventory", { section })} />
      <Figure
        label={t("inventory.lowStock")}
        count={figures.low}
        warns={figures.low > 0}
        onPress={() => navigate("Inventory", { section, low: "true" })}
      />
      <Figure
        label={t("dashboard.signedOut")}
        count={figures.signedOut}
        onPress={() => navigate("SignedOut", { section })}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    paddingHorizontal: space.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.primaryDeep,
  },
  warning: { backgroundColor: colors.card },
}));
