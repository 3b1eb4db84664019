import { t } from "../../i18n";
import { ConfirmDialog } from "./Dialog";

export function DiscardQuestion(props) {
  return (
    <ConfirmDialog
      danger
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      {...props}
    />
  );
}
