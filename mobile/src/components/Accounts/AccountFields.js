import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { asksForServer } from "../../platform/serverAddress";
import { useSession } from "../../stores/session";
import { serverSchema } from "../../utils/serverSchema";
import { FormText } from "../Common";

const verbatim = { autoCapitalize: "none", autoCorrect: false };

/** A form for someone who is not signed in, which also names the server. */
export function useGuestForm({ schema, defaultValues, onSubmit }) {
  const server = useSession((session) => session.server);
  return useSchemaForm({
    schema: v.object({ ...schema.entries, server: asksForServer ? serverSchema : v.string() }),
    defaultValues: { server, ...defaultValues },
    onSubmit,
  });
}

export function ServerField({ form }) {
  const { t } = useTranslation();
  if (!asksForServer) return null;
  return (
    <FormText
      form={form}
      name="server"
      label={t("auth.server.label")}
      hint={t("auth.server.hint")}
      inputMode="url"
      {...verbatim}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormText name="email" label={t("auth.email")} inputMode="email" autoComplete="email" {...verbatim} {...props} />
  );
}

export function NewPasswordField(props) {
  const { t } = useTranslation();
  return (
    <FormText secret submits name="password" hint={t("auth.passwordRule")} autoComplete="new-password" {...props} />
  );
}
