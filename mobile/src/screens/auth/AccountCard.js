import { changePasswordSchema, profileSchema } from "@benchstock/domain/accounts.js";
import { useState } from "react";
import { changeDisplayName, changePassword } from "../../actions/accounts";
import { NewPasswordField } from "../../components/Accounts/AccountFields";
import { PersonHeading } from "../../components/Accounts/PersonHeading";
import { Card, FormDialog, FormText, Notice, Row, SmallButton, Text } from "../../components/Common";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { nameOf } from "../../stores/session";

function NameDialog({ displayName, onClose }) {
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: (fields) => changeDisplayName(fields).then(onClose),
  });
  return (
    <FormDialog form={form} title={t("auth.profile.changeName")} onClose={onClose} submit={{ label: t("common.save") }}>
      <FormText
        submits
        autoFocus
        form={form}
        name="displayName"
        label={t("auth.signUp.name")}
        hint={t("auth.profile.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
      />
    </FormDialog>
  );
}

function PasswordDialog({ onChanged, onClose }) {
  const form = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: "", password: "" },
    onSubmit: (passwords) => changePassword(passwords).then(onChanged),
  });
  const submit = { label: t("auth.resetLink.action") };
  return (
    <FormDialog form={form} title={t("auth.profile.changePassword")} onClose={onClose} submit={submit}>
      <Text tone="quiet">{t("auth.profile.passwordHint")}</Text>
      <FormText
        secret
        autoFocus
        form={form}
        name="currentPassword"
        label={t("auth.profile.currentPassword")}
        autoComplete="current-password"
      />
      <NewPasswordField form={form} label={t("auth.resetLink.password")} />
    </FormDialog>
  );
}

/** Who is signed in, with the ways to change their name and password. */
export function AccountCard({ user }) {
  const [shown, show] = useState(null);
  const close = () => show(null);
  const button = (label, icon, dialog) => (
    <SmallButton grows icon={icon} label={t(label)} onPress={() => show(dialog)} />
  );
  return (
    <Card>
      <PersonHeading name={nameOf(user)} email={user.email} />
      {shown === "passwordChanged" && <Notice tone="good" message={t("auth.profile.passwordChanged")} />}
      <Row wrap gap="sm">
        {button("auth.profile.changeName", "edit-2", "name")}
        {button("auth.profile.changePassword", "lock", "password")}
      </Row>
      {shown === "name" && <NameDialog displayName={user.displayName} onClose={close} />}
      {shown === "password" && <PasswordDialog onChanged={() => show("passwordChanged")} onClose={close} />}
    </Card>
  );
}
