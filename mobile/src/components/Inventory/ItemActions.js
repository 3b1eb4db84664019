import { isSerialized } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { submitChange } from "../../actions/queue";
import { useClientId } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useView } from "../../hooks/useSnapshot";
import { TRANSACTION_ICONS } from "../../styles/icons";
import { MOVEMENT_SCREENS } from "../../utils/changes";
import { Button, ConfirmDialog, Row } from "../Common";
import { transferTargets } from "./transferTargets";

const grow = { flexGrow: 1 };

function MovementButton({ item, type, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate(MOVEMENT_SCREENS[type], { itemId: item.id });
  return (
    <Button
      icon={TRANSACTION_ICONS[type]}
      label={t(type === "adjust" ? "counts.single" : `inventory.types.${type}`)}
      onPress={open}
      style={grow}
      {...props}
    />
  );
}

/** The two that a mechanic needs, under the thumb. */
export const MainActions = ({ item }) => (
  <Row wrap>
    <MovementButton item={item} type="turn_in" variant="secondary" />
    <MovementButton item={item} type="issue" />
  </Row>
);

export function OtherActions({ item, actor }) {
  const view = useView();
  const { t } = useTranslation();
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
      {item.quantity > 0 && transferTargets(view, item).length > 0 && (
        <Button
          compact
          variant="secondary"
          icon="shuffle"
          label={t("transfer.title")}
          onPress={() => navigation.navigate("Transfer", { itemId: item.id })}
          style={grow}
        />
      )}
      {may("editNotes") && (
        <Button compact variant="secondary" icon="edit-2" label={t("inventory.edit")} onPress={edit} style={grow} />
      )}
    </Row>
  );
}

export function DeleteItemButton({ item }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const clientId = useClientId();
  const [isAsking, setAsking] = useState(false);
  async function remove() {
    await submitChange({ kind: "item.delete", clientId, itemId: item.id });
    goBack();
  }
  return (
    <>
      <Button variant="dangerPlain" icon="trash-2" label={t("common.delete")} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t("inventory.delete.title", { name: item.nomenclature })}
        message={t("inventory.delete.message")}
        confirmLabel={t("common.delete")}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
