import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "./Dialog";
import { Stack } from "./Layout";
import { ListRow } from "./ListRow";
import { ThemeSwitch } from "./ThemeSwitch";
import { Badges, useMenu } from "./useMenu";

const Entry = (row) => <ListRow variant="tinted" isCompact {...row} />;

export function MenuCard({ onClose }) {
  const { t } = useTranslation();
  const { daily, more, open } = useMenu(useNavigation());
  const [showsMore, setShowsMore] = useState(false);
  return (
    <Dialog title={t(showsMore ? "common.more" : "common.menu")} onClose={onClose}>
      {!showsMore && <ThemeSwitch hideLabel />}
      <Stack gap="xs">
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
      </Stack>
    </Dialog>
  );
}
