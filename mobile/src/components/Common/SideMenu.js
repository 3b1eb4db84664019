import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../context/theme";
import { t } from "../../i18n";
import { Badges, useMenu } from "./useMenu";
import { useIsRoomy } from "../../hooks/useWindowKind";
import { useTextScale } from "../../platform/textScale";
import { useMembership } from "../../stores/session";
import { radius, space } from "../../styles/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const RAIL_WIDTH = 104;
const ROOMY_WIDTH = 228;

function Place({ icon, label, isCurrent, isRoomy, children: badge, ...touchable }) {
  const styles = useStyles();
  const tone = isCurrent ? "onPrimary" : "accent";
  return (
    <Touchable
      aria-current={isCurrent ? "page" : undefined}
      {...touchable}
      style={[styles.place, isRoomy && styles.roomyPlace, isCurrent && styles.current]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="cellStrong" tone={isCurrent ? tone : "text"} style={isRoomy ? styles.roomyLabel : styles.label}>
        {t(label)}
      </Text>
      {badge}
    </Touchable>
  );
}

/** The menu of a wide window, which stays while screens change. On a tablet it is a narrow rail. */
export function SideMenu({ state, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRoomy = useIsRoomy();
  const width = (isRoomy ? ROOMY_WIDTH : RAIL_WIDTH) * useTextScale();
  const orgName = useMembership()?.orgName;
  const { daily, more, open } = useMenu(navigation);
  const [showsMore, setShowsMore] = useState(false);
  // Home lies beneath every screen, so it counts only when it is alone.
  const opened = state.routes.slice(state.routes.length > 1 ? 1 : 0).map(({ name }) => name);
  const current = opened.filter((name) => [...daily, ...more].some((place) => place.name === name)).pop();
  const entryOf = ({ name, menu: { icon, label, Badge } }) => (
    <Place key={name} {...{ icon, label, isRoomy }} isCurrent={name === current} onPress={() => open(name)}>
      {Badge && <Badge />}
    </Place>
  );
  const isFolded = ({ name }) => !showsMore && name !== current;
  return (
    <View
      role="navigation"
      aria-label={t("common.menu")}
      style={[styles.side, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <ScrollView
        style={{ width }}
        contentContainerStyle={[styles.places, { paddingBottom: insets.bottom + space.sm }]}
      >
        {isRoomy && (
          <View style={styles.brand}>
            <Text variant="heading" role={undefined} tone="accent">
              {t("common.brand")}
            </Text>
            <Text variant="tag" tone="quiet">
              {orgName}
            </Text>
          </View>
        )}
        {daily.map(entryOf)}
        {more.length > 0 && (
          <Place
            icon={showsMore ? "chevron-up" : "more-horizontal"}
            label="common.more"
            isRoomy={isRoomy}
            aria-expanded={showsMore}
            onPress={() => setShowsMore(!showsMore)}
          >
            <Badges places={more.filter(isFolded)} />
          </Place>
        )}
        {more.filter((place) => !isFolded(place)).map(entryOf)}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  side: { backgroundColor: colors.card, borderRightColor: colors.hairline, borderRightWidth: 1 },
  places: { padding: space.sm, gap: 2 },
  brand: { paddingHorizontal: space.md, paddingBottom: space.md },
  place: { alignItems: "center", gap: 2, paddingVertical: space.sm, borderRadius: radius.small },
  roomyPlace: { flexDirection: "row", gap: 10, paddingHorizontal: space.md },
  current: { backgroundColor: colors.primary },
  label: { fontSize: 12, lineHeight: 15, textAlign: "center" },
  roomyLabel: { flex: 1, fontSize: 15 },
}));
