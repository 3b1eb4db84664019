import { useState } from "react";
import { freeEveryCache } from "../../actions/sync";
import { t } from "../../i18n";
import { Button, ConfirmDialog } from "../Common";

export function FreeSpaceButton(props) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="trash-2"
        label={t("unsent.space.action")}
        onPress={() => setAsking(true)}
        {...props}
      />
      <ConfirmDialog
        visible={asking}
        title={t("unsent.space.question")}
        message={t("unsent.space.consequence")}
        confirmLabel={t("unsent.space.confirm")}
        onConfirm={() => freeEveryCache().then(close)}
        onCancel={close}
      />
    </>
  );
}
