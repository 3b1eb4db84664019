import { signInSchema } from "@benchstock/domain/accounts.js";
import { addClerk } from "../../actions/sharedDevice";
import { EmailField } from "../../components/Accounts/AccountFields";
import { AuthPage } from "../../components/Accounts/AuthPage";
import { Button, FormText, SubmitButton } from "../../components/Common";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { useSession } from "../../stores/session";
import { clerkOf } from "../../stores/sharedDevice";
import { NO_PIN, PinFields, withNewPin } from "./PinFields";

const schema = withNewPin(signInSchema.entries);

/** With a `userId`, it is for a clerk who has to sign in again. */
export function AddClerkScreen({ navigation, route }) {
  const known = useSession((session) => clerkOf(route.params?.userId, session));
  const defaultValues = { email: known?.user.email ?? "", password: "", ...NO_PIN };
  const form = useSchemaForm({ schema, defaultValues, onSubmit: addClerk });
  return (
    <AuthPage
      title={t(known ? "shared.add.againTitle" : "shared.add.title")}
      message={t(known ? "shared.add.againMessage" : "shared.add.message")}
      below={<Button variant="secondary" label={t("common.cancel")} onPress={() => navigation.popToTop()} />}
    >
      <EmailField form={form} autoComplete="off" />
      <FormText secret form={form} name="password" label={t("auth.password")} autoComplete="off" />
      <PinFields form={form} />
      <SubmitButton form={form} label={t("auth.signIn.action")} />
    </AuthPage>
  );
}
