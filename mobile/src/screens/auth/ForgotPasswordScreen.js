import { forgotPasswordSchema } from "@benchstock/domain/accounts.js";
import { useState } from "react";
import { requestPasswordReset } from "../../actions/accounts";
import { EmailField, ServerField, useGuestForm } from "../../components/Accounts/AccountFields";
import { AuthPage } from "../../components/Accounts/AuthPage";
import { Button, Notice, SubmitButton } from "../../components/Common";
import { useCooldown } from "../../hooks/useCooldown";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

export function ForgotPasswordScreen({ route }) {
  const goBack = useGoBack();
  const [sent, setSent] = useState(false);
  const form = useGuestForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: "", ...route.params?.typed },
    async onSubmit(values) {
      setSent(false);
      await requestPasswordReset(values);
      setSent(true);
    },
  });
  const seconds = useCooldown("reset", useFormValues(form).email);
  return (
    <AuthPage
      title={t("auth.forgot.title")}
      message={t("auth.forgot.message")}
      below={<Button variant="secondary" label={t("auth.backToSignIn")} onPress={goBack} />}
    >
      <ServerField form={form} />
      <EmailField form={form} submits={seconds === 0} />
      {sent && <Notice tone="good" message={t("auth.forgot.sent")} />}
      <SubmitButton
        form={form}
        disabled={seconds > 0}
        label={seconds > 0 ? t("auth.resendIn", { seconds }) : t("auth.forgot.action")}
      />
    </AuthPage>
  );
}
