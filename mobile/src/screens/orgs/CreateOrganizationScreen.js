import { organizationSchema } from "@benchstock/domain/organizations.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { createOrganization, openOrganization } from "../../actions/organizations";
import { JoinCodeCard } from "../../components/Cards/JoinCodeCard";
import {
  Banner,
  Button,
  Card,
  ErrorNotice,
  FormText,
  Page,
  SubmitButton,
  Text,
  useDiscardGuard,
} from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";

function OrganizationForm({ onCreated }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: organizationSchema,
    defaultValues: { name: "", unitCode: "" },
    onSubmit: async (fields) => onCreated(await createOrganization(fields)),
  });
  const discardGuard = useDiscardGuard(form);
  return (
    <Page title={t("orgs.create.title")} footer={<SubmitButton form={form} label={t("orgs.create.action")} />}>
      <Card>
        <Text tone="quiet">{t("orgs.create.message")}</Text>
        <FormText form={form} name="name" label={t("orgs.create.name")} autoCapitalize="words" />
        <FormText
          submits
          form={form}
          name="unitCode"
          label={t("orgs.create.unitCode")}
          hint={t("orgs.create.unitCodeHint")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      {discardGuard}
    </Page>
  );
}

function NewOrganization({ organization: { id, name, joinCode } }) {
  const { t } = useTranslation();
  const open = useAction(() => openOrganization(id));
  const footer = (
    <>
      <ErrorNotice error={open.error} onRetry={open.retry} />
      <Button label={t("orgs.create.open")} onPress={open.run} />
    </>
  );
  return (
    <Page title={t("orgs.create.created")} footer={footer}>
      <Banner title={name} subtitle={t("orgs.create.youAreAdmin")} />
      <JoinCodeCard orgName={name} joinCode={joinCode} />
    </Page>
  );
}

export function CreateOrganizationScreen() {
  const [organization, setOrganization] = useState(null);
  return organization ? (
    <NewOrganization organization={organization} />
  ) : (
    <OrganizationForm onCreated={setOrganization} />
  );
}
