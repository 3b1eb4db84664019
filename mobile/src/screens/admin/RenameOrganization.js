import { organizationSchema } from "@benchstock/domain/organizations.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { renameOrganization } from "../../actions/admin";
import { FormDialog, ListRow, SubmitButton } from "../../components/Common";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { joinFacts } from "../../utils/quantities";
import { OrganizationFields } from "../orgs/OrganizationFields";

function RenameDialog({ shown, reload, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: organizationSchema,
    defaultValues: shown,
    async onSubmit(values) {
      // A field that was left alone must not undo another admin's change to it.
      await renameOrganization(
        Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== shown[key])),
      );
      await reload();
      onClose();
    },
  });
  const footer = <SubmitButton form={form} label={t("common.save")} />;
  return (
    <FormDialog form={form} title={t("admin.rename")} onClose={onClose} footer={footer}>
      <OrganizationFields form={form} />
    </FormDialog>
  );
}

export function RenameOrganization({ organization: { name, unitCode }, reload }) {
  const { t } = useTranslation();
  const [shown, show] = useState(null);
  return (
    <>
      <ListRow
        icon="edit-2"
        title={t("admin.rename")}
        subtitle={joinFacts(name, unitCode)}
        onPress={() => show({ name, unitCode })}
      />
      {shown && <RenameDialog shown={shown} reload={reload} onClose={() => show(null)} />}
    </>
  );
}
