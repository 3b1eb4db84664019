import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { memo, useContext, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ShellContext } from "../../context/shell";
import { themedStyles } from "../../context/theme";
import { useGoBack } from "../../hooks/useGoBack";
import { useIsWide, useWidthForText } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { nameOf, useSession } from "../../stores/session";
import { pageColumn, space } from "../../styles/tokens";
import { ActionBar } from "./ActionBar";
import { IconButton } from "./Button";
import { Initial } from "./Initial";
import { Fill, Row } from "./Layout";
import { MenuCard } from "./MenuCard";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Narrower than this, a long word of the title would not fit between the buttons.
const WIDTH_FOR_TITLE = 250;

/** Home, and a place of the menu directly over it, show the menu button; the rest show Back. `back` overrides that. */
export const TopBar = memo(function TopBar({ title, back, topInset, actions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const isWide = useIsWide();
  const isTitleBelow = useWidthForText() < WIDTH_FOR_TITLE;
  const isNarrow = useWindowDimensions().width < 360;
  const goBack = useGoBack();
  const { places, StatusButton, PersonButton } = useContext(ShellContext);
  const userName = useSession((session) => (session.user ? nameOf(session.user) : ""));
  const [menuOpen, setMenuOpen] = useState(false);
  const depth = useNavigationState(({ routes }) => routes.findIndex(({ key }) => key === route.key));
  const showsBack = back ?? (depth > 1 || !places.some((place) => place.name === route.name));
  const heading = (
    <Text
      variant={isWide ? "title" : "heading"}
      aria-level={1}
      maxFontSizeMultiplier={1.3}
      numberOfLines={2}
      style={[!isWide && styles.title, isNarrow && styles.narrowTitle]}
    >
      {title}
    </Text>
  );
  return (
    <View role="banner" style={[styles.bar, { paddingTop: topInset }]}>
      <Row gap="sm" style={[styles.content, isWide && styles.wide]}>
        {showsBack ? (
          <IconButton icon="arrow-left" label={t("common.back")} onPress={goBack} />
        ) : (
          !isWide && <IconButton icon="menu" label={t("common.menu")} onPress={() => setMenuOpen(true)} />
        )}
        <Fill style={styles.titles}>
          {!isWide && (
            <Text variant="tag" tone="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {PersonButton ? userName : t("common.brand")}
            </Text>
          )}
          {!isTitleBelow && heading}
        </Fill>
        {actions && <ActionBar actions={actions} />}
        {PersonButton ? (
          <PersonButton name={userName} />
        ) : (
          <Touchable label={t("common.profile")} onPress={() => navigation.navigate("Profile")}>
            <Initial name={userName} />
          </Touchable>
        )}
        {StatusButton && <StatusButton />}
      </Row>
      {isTitleBelow && <View style={styles.below}>{heading}</View>}
      {menuOpen && !isWide && <MenuCard onClose={() => setMenuOpen(false)} />}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderBottomColor: colors.hairline, borderBottomWidth: 1 },
  content: { ...pageColumn, paddingVertical: space.sm },
  wide: { maxWidth: "100%" },
  below: { ...pageColumn, paddingBottom: space.xs },
  titles: { paddingLeft: space.xs },
  title: { fontSize: 18, lineHeight: 22 },
  // Any larger, and the longest word of a title would break.
  narrowTitle: { fontSize: 15, lineHeight: 19 },
}));
