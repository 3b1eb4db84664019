import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { Tile, TileGrid } from "../../components/Common";
import { t } from "../../i18n";

/** `waiting` is the number of join requests. */
export function PlaceTiles({ membership, section, isInSeveral, waiting }) {
  const { navigate } = useNavigation();
  return (
    <TileGrid>
      <Tile icon="package" label={t("dashboard.places.inventory")} onPress={() => navigate("Inventory", { section })} />
      <Tile icon="maximize" label={t("dashboard.places.lookup")} onPress={() => navigate("Lookup")} />
      <Tile
        icon="list"
        label={t("dashboard.places.transactions")}
        onPress={() => navigate("Transactions", { section })}
      />
      {can(membership, "administer") ? (
        <Tile
          icon="users"
          label={t("dashboard.places.admin")}
          badge={waiting > 0 ? t("dashboard.waiting", { count: waiting }) : undefined}
          onPress={() => navigate("Admin")}
        />
      ) : (
        <Tile icon="printer" label={t("inspection.title")} onPress={() => navigate("Sheets", { section })} />
      )}
      {isInSeveral && <Tile icon="globe" label={t("dashboard.overview.title")} onPress={() => navigate("Overview")} />}
    </TileGrid>
  );
}
