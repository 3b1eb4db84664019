import { isSerialized } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { t } from "../../i18n";
import { ListRow } from "../Common";
import { KitPill } from "./KitPill";

/** The way from a serialized item to its components. Only a lead sees it before there are any. */
export function KitRow({ view, item, serial }) {
  const { navigate } = useNavigation();
  const count = view.state.kit(item.id)?.componentCount;
  const mayList = !item.deletedAt && can(view.actor, "manageItems", item.sectionId);
  if (!isSerialized(item) || !(count || mayList)) return null;
  return (
    <ListRow
      icon="briefcase"
      title={t("kits.title")}
      subtitle={count ? t("kits.components", { count }) : t("kits.makeKit")}
      trailing={<KitPill item={item} serial={serial} />}
      onPress={() => navigate("Kit", { itemId: item.id, ...(serial && { serialId: serial.id }) })}
    />
  );
}
