import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMenu } from "./useMenu";
import { Dialog } from "./Dialog";
import { ListRow } from "./ListRow";
import { ThemeSwitch } from "./ThemeSwitch";

export function MenuCard({ onClose }) {
  const { t } = useTranslation();
  const { places, open } = useMenu(useNavigation());
  return (
    <Dialog title={t("common.menu")} onClose={onClose}>
      <ThemeSwitch hideLabel />
      {places.map(({ name, menu: { icon, label, Badge } }) => (
        <ListRow
          key={name}
          variant="tinted"
          icon={icon}
          title={t(label)}
          trailing={Badge && <Badge />}
          onPress={() => {
            onClose();
            open(name);
          }}
        />
      ))}
    </Dialog>
  );
}
