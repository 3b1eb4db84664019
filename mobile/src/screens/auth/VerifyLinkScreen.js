import { verifyEmail } from "../../actions/accounts";
import { Button, ErrorNotice } from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { LinkPage } from "./LinkPage";
import { useLinkAction } from "./useLinkAction";

/** Waits for a tap, because mail scanners open links too. */
export function VerifyLinkScreen({ route }) {
  const token = route.params?.token;
  const { outcome, run } = useLinkAction("verify", verifyEmail);
  const confirm = useAction(() => run(token));
  return (
    <LinkPage
      kind="verify"
      title={t("auth.verifyLink.title")}
      message={t("auth.verifyLink.message")}
      token={token}
      outcome={outcome}
    >
      <ErrorNotice error={confirm.error} onRetry={confirm.retry} />
      <Button icon="check" label={t("auth.verifyLink.action")} onPress={confirm.run} />
    </LinkPage>
  );
}
