import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./Dialog";

export function DiscardQuestion(props) {
  const { t } = useTranslation();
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
