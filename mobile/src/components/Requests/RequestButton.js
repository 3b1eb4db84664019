import { canSomewhere } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { t } from "../../i18n";
import { useMembership } from "../../stores/session";
import { Button } from "../Common";

/** Opens the request form for those who may ask. `wanted` is that screen's params. */
export function RequestButton({ wanted, ...props }) {
  const { navigate } = useNavigation();
  if (!canSomewhere(useMembership(), "request")) return null;
  return (
    <Button
      variant="secondary"
      icon="shopping-cart"
      label={t("requests.ask")}
      onPress={() => navigate("Request", wanted)}
      {...props}
    />
  );
}
