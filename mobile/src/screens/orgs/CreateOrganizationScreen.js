import { invalidField } from "@benchstock/domain/errors.js";
import { organizationSchema } from "@benchstock/domain/organizations.js";
import { comparable } from "@benchstock/domain/text.js";
import { useRef, useState } from "react";
import { createOrganization, loadMemberships, openOrganization } from "../../actions/organizations";
import { JoinCodeCard } from "../../components/Cards/JoinCodeCard";
import { Banner, Button, Card, ErrorNotice, FormPage, Notice, Page, Text } from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { newId } from "../../platform/ids";
import { OrganizationFields } from "./OrganizationFields";

const isNamed = (membership, { name, unitCode }) =>
  comparable(membership.orgName) === comparable(name) && comparable(membership.unitCode) === comparable(unitCode);

function OrganizationForm({ onCreated }) {
  const [clientId] = useState(newId);
  // Read once, so that what an earlier try of this form made, with its answer lost, is not taken for another's.
  const heldBefore = useRef(null);
  const form = useSchemaForm({
    schema: organizationSchema,
    defaultValues: { name: "", unitCode: "" },
    async onSubmit(fields) {
      heldBefore.current ??= await loadMemberships();
      if (heldBefore.current.some((held) => isNamed(held, fields))) throw invalidField("name", t("orgs.create.exists"));
      onCreated(await createOrganization({ ...fields, clientId }));
    },
  });
  return (
    <FormPage form={form} title={t("orgs.create.title")} submit={{ label: t("orgs.create.action") }}>
      <Card>
        <Text tone="quiet">{t("orgs.create.message")}</Text>
        <OrganizationFields form={form} />
      </Card>
    </FormPage>
  );
}

function NewOrganization({ organization: { id, name, joinCode, wasCorrected } }) {
  const open = useAction(() => openOrganization(id));
  const footer = (
    <>
      <ErrorNotice error={open.error} onRetry={open.retry} />
      <Button label={t("orgs.create.open")} onPress={open.run} />
    </>
  );
  return (
    <Page title={t("orgs.create.created")} footer={footer}>
      <Banner slim title={name} subtitle={t("orgs.create.youAreAdmin")} />
      {wasCorrected && <Notice message={t("orgs.create.corrected")} />}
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
