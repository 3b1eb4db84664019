import { useState } from "react";
import { useTranslation } from "react-i18next";
import { verifyEmail } from "../../actions/accounts";
import { Button, ErrorNotice } from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { LinkPage } from "./LinkPage";

/** Waits for a tap, because mail scanners open links too. */
export function VerifyLinkScreen({ route }) {
  const { t } = useTranslation();
  const token = route.params?.token;
  const [done, setDone] = useState(false);
  const confirm = useAction(async () => {
    await verifyEmail(token);
    setDone(true);
  });
  return (
    <LinkPage
      kind="verify"
      title={t("auth.verifyLink.title")}
      message={t("auth.verifyLink.message")}
      token={token}
      outcome={done && t("auth.verifyLink.done")}
    >
      <ErrorNotice error={confirm.error} onRetry={confirm.retry} />
      <Button icon="check" label={t("auth.verifyLink.action")} onPress={confirm.run} />
    </LinkPage>
  );
}
