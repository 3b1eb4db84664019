import { useState } from "react";
import { resendVerification } from "../../actions/accounts";
import { AuthPage } from "../../components/Accounts/AuthPage";
import { SignOutButton } from "../../components/Accounts/SignOutButton";
import { Button, ErrorNotice, Notice, Text } from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { useCooldown } from "../../hooks/useCooldown";
import { usePolling } from "../../hooks/usePolling";
import { t } from "../../i18n";
import { refreshStatus, useSession } from "../../stores/session";

const POLL_MS = 3000;

const TONES = { sending: "accent", sent: "good", failed: "bad" };

function MailOutcome({ mail }) {
  return !!mail && <Notice tone={TONES[mail]} message={t(`auth.verify.mail.${mail}`)} />;
}

export function VerifyEmailScreen() {
  const email = useSession((session) => session.user?.email ?? "");
  const inFolder = useSession((session) => session.mailDelivery === "folder");
  const mail = useSession((session) => session.verificationMail);
  const seconds = useCooldown("verify", email);
  const [resent, setResent] = useState(false);
  const resend = useAction(async () => {
    setResent(false);
    await resendVerification();
    setResent(true);
  });
  usePolling(refreshStatus, POLL_MS);
  return (
    <AuthPage
      title={t("auth.verify.title")}
      message={t("auth.verify.message")}
      below={<SignOutButton variant="secondary" />}
    >
      <Text variant="label">{email}</Text>
      {inFolder && <Notice tone="caution" message={t("auth.verify.inFolder")} />}
      <Text tone="quiet">{t("auth.verify.movesOn")}</Text>
      {(resent || mail === "failed") && <MailOutcome mail={mail} />}
      <ErrorNotice error={resend.error} onRetry={resend.retry} />
      <Button
        icon="send"
        label={seconds > 0 ? t("auth.resendIn", { seconds }) : t("auth.verify.resend")}
        disabled={seconds > 0}
        onPress={resend.run}
      />
    </AuthPage>
  );
}
