import { useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { ShellContext } from "../../context/shell";
import { useMembership } from "../../stores/session";
import { Dialog } from "./Dialog";
import { ListRow } from "./ListRow";
import { ThemeSwitch } from "./ThemeSwitch";

export function MenuCard({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const places = useContext(ShellContext).places.filter(({ menu }) => menu.visible?.(membership) ?? true);

  // A place sits directly on the home screen, so that hopping between places never piles up screens.
  function open(name) {
    onClose();
    const { routes } = navigation.getState();
    const [home] = routes;
    if (routes[routes.length - 1].name === name) return;
    navigation.reset({ routes: home.name === name ? [home] : [home, { name }] });
  }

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
          onPress={() => open(name)}
        />
      ))}
    </Dialog>
  );
}
