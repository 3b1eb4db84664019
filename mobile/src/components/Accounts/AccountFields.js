import * as v from "valibot";
import { callGivenServer } from "../../actions/serverCheck";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { asksForServer } from "../../platform/serverAddress";
import { useSession } from "../../stores/session";
import { serverSchema } from "../../utils/serverSchema";
import { FormText } from "../Common";

export { ServerField } from "./ServerField";

/** A form for someone who is not signed in, which also names the server. */
export function useGuestForm({ schema, defaultValues, onSubmit }) {
  const server = useSession((session) => session.server);
  return useSchemaForm({
    schema: v.object({ ...schema.entries, server: asksForServer ? serverSchema : v.string() }),
    defaultValues: { server, ...defaultValues },
    onSubmit: (values) =>
      asksForServer ? callGivenServer(values.server, (server) => onSubmit({ ...values, server })) : onSubmit(values),
  });
}

export function EmailField(props) {
  return (
    <FormText
      name="email"
      label={t("auth.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <FormText secret submits name="password" hint={t("auth.passwordRule")} autoComplete="new-password" {...props} />
  );
}
