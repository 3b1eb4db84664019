import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMenu } from "./useMenu";
import { Dialog } from "./Dialog";
import { Stack } from "./Layout";
import { ListRow } from "./ListRow";
import { ThemeSwitch } from "./ThemeSwitch";

export function MenuCard({ onClose }) {
  const { t } = useTranslation();
  const { places, open } = useMenu(useNavigation());
  return (
    <Dialog title={t("common.menu")} onClose={onClose}>
      <ThemeSwitch hideLabel />
      <Stack gap="xs">
        {places.map(({ name, menu: { icon, label, Badge } }) => (
          <ListRow
            key={name}
            variant="tinted"
            isCompact
            icon={icon}
            title={t(label)}
            trailing={Badge && <Badge />}
            onPress={() => {
              onClose();
              open(name);
            }}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
