import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useIsShort, useIsSideways } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { Dialog } from "./Dialog";
import { Row } from "./Layout";
import { ListRow } from "./ListRow";
import { ThemeSwitch } from "./ThemeSwitch";
import { Badges, useMenu } from "./useMenu";

const Entry = (row) => (
  <ListRow variant="tinted" isCompact style={useIsSideways() ? styles.half : styles.whole} {...row} />
);

export function MenuCard({ onClose }) {
  const { daily, more, open } = useMenu(useNavigation());
  const [showsMore, setShowsMore] = useState(false);
  // Where not everything fits, the places come before the theme.
  const isShort = useIsShort();
  const theme = !showsMore && <ThemeSwitch hideLabel />;
  return (
    <Dialog title={t(showsMore ? "common.more" : "common.menu")} onClose={onClose}>
      {!isShort && theme}
      <Row wrap gap="xs">
        {(showsMore ? more : daily).map(({ name, menu: { icon, label, Badge } }) => (
          <Entry
            key={name}
            icon={icon}
            title={t(label)}
            trailing={Badge && <Badge />}
            onPress={() => {
              onClose();
              open(name);
            }}
          />
        ))}
        {more.length > 0 && (
          // One entry for both ways, so that it keeps the keyboard's focus.
          <Entry
            icon={showsMore ? "arrow-left" : "more-horizontal"}
            title={t(showsMore ? "common.back" : "common.more")}
            trailing={!showsMore && <Badges places={more} />}
            chevron={!showsMore}
            onPress={() => setShowsMore(!showsMore)}
          />
        )}
      </Row>
      {isShort && theme}
    </Dialog>
  );
}

const styles = StyleSheet.create({ whole: { width: "100%" }, half: { width: "49%" } });
