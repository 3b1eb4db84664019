import { useState } from "react";
import { t } from "../../i18n";
import { signOut } from "../../stores/session";
import { Button, ConfirmDialog } from "../Common";
import { UnsentWarning } from "../Sync/UnsentWarning";

export function SignOutButton(props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="dangerPlain"
        icon="log-out"
        label={t("auth.signOut.action")}
        onPress={() => setAsking(true)}
        {...props}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t("auth.signOut.title")}
        message={t("auth.signOut.message")}
        confirmLabel={t("auth.signOut.action")}
        onConfirm={signOut}
        onCancel={() => setAsking(false)}
      >
        <UnsentWarning />
      </ConfirmDialog>
    </>
  );
}
