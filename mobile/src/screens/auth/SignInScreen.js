import { signInSchema } from "@benchstock/domain/accounts.js";
import { signIn } from "../../actions/accounts";
import { EmailField, ServerField, useGuestForm } from "../../components/Accounts/AccountFields";
import { AuthPage } from "../../components/Accounts/AuthPage";
import { Button, FormText, Notice, SubmitButton } from "../../components/Common";
import { HomeScreenHint } from "../../components/Device/HomeScreenHint";
import { WaitingOnDevice } from "../../components/Sync/WaitingOnDevice";
import { t } from "../../i18n";
import { asksForServer } from "../../platform/serverAddress";
import { useSession } from "../../stores/session";

export function SignInScreen({ navigation }) {
  const ended = useSession((session) => session.ended);
  const lastEmail = useSession((session) => session.user?.email ?? "");
  const form = useGuestForm({
    schema: signInSchema,
    defaultValues: { email: lastEmail, password: "" },
    onSubmit: signIn,
  });

  // What is typed carries over, except on the web, where it would show in the page's address.
  function open(screen) {
    const { server, email } = form.api.state.values;
    navigation.navigate(screen, asksForServer ? { typed: { server, email } } : undefined);
  }

  return (
    <AuthPage
      title={t("auth.signIn.title")}
      below={<Button variant="secondary" label={t("auth.signIn.createAccount")} onPress={() => open("SignUp")} />}
    >
      {ended && <Notice tone="caution" message={t("auth.signIn.ended")} />}
      <HomeScreenHint />
      <WaitingOnDevice />
      <ServerField form={form} />
      <EmailField form={form} />
      <FormText secret submits form={form} name="password" label={t("auth.password")} autoComplete="current-password" />
      <SubmitButton form={form} label={t("auth.signIn.action")} />
      <Button compact variant="plain" label={t("auth.signIn.forgot")} onPress={() => open("ForgotPassword")} />
    </AuthPage>
  );
}
