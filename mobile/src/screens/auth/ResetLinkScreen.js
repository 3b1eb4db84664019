import { resetPasswordSchema } from "@benchstock/domain/accounts.js";
import { resetPassword } from "../../actions/accounts";
import { NewPasswordField } from "../../components/Accounts/AccountFields";
import { SubmitButton } from "../../components/Common";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { LinkPage } from "./LinkPage";
import { useLinkAction } from "./useLinkAction";

export function ResetLinkScreen({ route }) {
  const token = route.params?.token;
  const { outcome, run } = useLinkAction("reset", resetPassword);
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { token, password: "" },
    onSubmit: run,
  });
  return (
    <LinkPage
      kind="reset"
      title={t("auth.resetLink.title")}
      message={t("auth.resetLink.message")}
      token={token}
      outcome={outcome}
    >
      <NewPasswordField form={form} label={t("auth.resetLink.password")} />
      <SubmitButton form={form} label={t("auth.resetLink.action")} />
    </LinkPage>
  );
}
