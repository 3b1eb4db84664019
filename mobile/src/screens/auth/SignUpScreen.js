import { signUpSchema } from "@benchstock/domain/accounts.js";
import { signUp } from "../../actions/accounts";
import { EmailField, NewPasswordField, ServerField, useGuestForm } from "../../components/Accounts/AccountFields";
import { AuthPage } from "../../components/Accounts/AuthPage";
import { Button, FormText, SubmitButton, useDiscardGuard } from "../../components/Common";
import { useGoBack } from "../../hooks/useGoBack";
import { t } from "../../i18n";

export function SignUpScreen({ route }) {
  const goBack = useGoBack();
  const form = useGuestForm({
    schema: signUpSchema,
    defaultValues: { displayName: "", email: "", password: "", ...route.params?.typed },
    onSubmit: signUp,
  });
  const discardGuard = useDiscardGuard(form);
  return (
    <AuthPage
      title={t("auth.signUp.title")}
      below={<Button variant="secondary" label={t("auth.backToSignIn")} onPress={goBack} />}
    >
      <ServerField form={form} />
      <FormText
        form={form}
        name="displayName"
        label={t("auth.signUp.name")}
        hint={t("auth.signUp.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField form={form} />
      <NewPasswordField form={form} label={t("auth.password")} />
      <SubmitButton form={form} label={t("auth.signUp.action")} />
      {discardGuard}
    </AuthPage>
  );
}
