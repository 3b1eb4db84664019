import { hasSignedOut } from "@benchstock/domain/items.js";
import { useState } from "react";
import { submitChange } from "../../actions/queue";
import { useClientId } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { t } from "../../i18n";
import { formatQuantity } from "../../utils/quantities";
import { Button, ConfirmDialog, Dialog, Notice } from "../Common";

/** Says first what stock goes with the item. The server refuses if more has come in than was shown. */
export function DeleteItemButton({ item }) {
  const goBack = useGoBack();
  const clientId = useClientId();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const title = t("inventory.delete.title", { name: item.nomenclature });
  const warning = (key, quantity) =>
    quantity > 0 && (
      <Notice
        tone="caution"
        message={t(`loans.deleting.${key}`, { quantity: formatQuantity(quantity, item.unitOfIssue) })}
      />
    );
  async function remove() {
    await submitChange({ kind: "item.delete", clientId, itemId: item.id, expected: item.quantity });
    goBack();
  }
  return (
    <>
      <Button variant="dangerPlain" icon="trash-2" label={t("common.delete")} onPress={() => setAsking(true)} />
      <Dialog visible={isAsking && hasSignedOut(item)} title={title} onClose={close}>
        {warning("signedOut", item.quantityOut)}
      </Dialog>
      <ConfirmDialog
        danger
        visible={isAsking && !hasSignedOut(item)}
        title={title}
        message={t("inventory.delete.message")}
        confirmLabel={t("common.delete")}
        onConfirm={remove}
        onCancel={close}
      >
        {warning("inStock", item.quantity)}
        {warning("missing", item.quantityMissing)}
      </ConfirmDialog>
    </>
  );
}
