import { useState } from "react";
import { t } from "../../i18n";
import { Answers, Dialog } from "./Dialog";
import { SubmitButton } from "./Form";
import { Stack } from "./Layout";
import { Text } from "./Text";
import { useHoldScreen } from "./useDiscardGuard";

const hidden = { display: "none" };

/**
 * A Dialog that asks before it closes on a changed form. It asks in place: iOS cannot close two modals at once.
 * `submit` is its SubmitButton's props.
 */
export function FormDialog({ form, title, submit, onClose, children, ...dialog }) {
  const [isAsking, setAsking] = useState(false);
  // The browser's Back then asks as Android's does.
  useHoldScreen(form, () => setAsking(true));
  const close = () => (form.api.state.isDefaultValue ? onClose() : setAsking(!isAsking));
  const answers = (
    <Answers
      danger
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={onClose}
      onCancel={() => setAsking(false)}
    />
  );
  return (
    <Dialog
      {...dialog}
      title={isAsking ? t("common.discard.title") : title}
      footer={isAsking ? answers : submit && <SubmitButton form={form} {...submit} />}
      onClose={close}
    >
      {isAsking && <Text>{t("common.discard.message")}</Text>}
      <Stack gap="sm" style={isAsking && hidden}>
        {children}
      </Stack>
    </Dialog>
  );
}
