import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { MOVEMENT_SCREENS } from "../../utils/changes";
import { Button, Row, SmallButton } from "../Common";
import { OrderButton } from "../Orders/OrderButton";
import { transferTargets } from "./transferTargets";

/** A serial or a lot that was looked up goes along to the form. */
const paramsOf = (item, serial, lotId) => ({
  itemId: item.id,
  ...(serial && { serialId: serial.id }),
  ...(lotId && { lotId }),
});

function MovementButton({ item, serial, lotId, type, ...props }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate(MOVEMENT_SCREENS[type], paramsOf(item, serial, lotId));
  return <Button icon={TRANSACTION_ICONS[type]} label={t(`inventory.types.${type}`)} onPress={open} grows {...props} />;
}

/** The two that a mechanic needs, under the thumb. */
export const MainActions = ({ item, serial, lotId }) => (
  <Row wrap>
    <MovementButton item={item} serial={serial} lotId={lotId} type="turn_in" variant="secondary" />
    <MovementButton item={item} serial={serial} lotId={lotId} type="issue" />
  </Row>
);

export function OtherActions({ item, serial, lotId, actor }) {
  const view = useView();
  const navigation = useNavigation();
  const may = (action) => can(actor, action, item.sectionId);
  const edit = () => navigation.navigate("ItemEditor", { itemId: item.id });
  return (
    <Row wrap gap="sm">
      {["receive", "adjust"]
        .filter((type) => may(type) && !isSerialized(item))
        .map((type) => (
          <MovementButton key={type} compact item={item} type={type} variant="secondary" />
        ))}
      {may("order") && <OrderButton view={view} item={item} grows />}
      {item.quantity > 0 && transferTargets(view, item).length > 0 && (
        <SmallButton
          icon="shuffle"
          label={t("transfer.title")}
          onPress={() => navigation.navigate("Transfer", paramsOf(item, null, lotId))}
          grows
        />
      )}
      {isLent(item) && item.quantity + item.quantityOut > 0 && (
        <SmallButton
          icon="alert-triangle"
          label={t("loans.report.action")}
          onPress={() => navigation.navigate("Report", paramsOf(item, serial))}
          grows
        />
      )}
      {may("editNotes") && <SmallButton icon="edit-2" label={t("inventory.edit")} onPress={edit} grows />}
    </Row>
  );
}
