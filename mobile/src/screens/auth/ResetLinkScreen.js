import { resetPasswordSchema } from "@benchstock/domain/accounts.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { resetPassword } from "../../actions/accounts";
import { NewPasswordField } from "../../components/Accounts/AccountFields";
import { SubmitButton } from "../../components/Common";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { LinkPage } from "./LinkPage";

export function ResetLinkScreen({ route }) {
  const { t } = useTranslation();
  const token = route.params?.token;
  const [done, setDone] = useState(false);
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { token, password: "" },
    async onSubmit(values) {
      await resetPassword(values);
      setDone(true);
    },
  });
  return (
    <LinkPage
      kind="reset"
      title={t("auth.resetLink.title")}
      message={t("auth.resetLink.message")}
      token={token}
      outcome={done && t("auth.resetLink.done")}
    >
      <NewPasswordField form={form} label={t("auth.resetLink.password")} />
      <SubmitButton form={form} label={t("auth.resetLink.action")} />
    </LinkPage>
  );
}
