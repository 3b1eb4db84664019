import { organizationSchema } from "@benchstock/domain/organizations.js";
import { useState } from "react";
import { renameOrganization } from "../../actions/admin";
import { FormDialog, ListRow } from "../../components/Common";
import { OthersEdits } from "../../components/Inventory/OthersEdits";
import { changedFields, useChangeForm } from "../../hooks/useChangeForm";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { OrganizationFields } from "../orgs/OrganizationFields";

function RenameDialog({ stored, reload, onClose }) {
  const form = useChangeForm({
    schema: organizationSchema,
    initialValues: stored,
    async save(values) {
      guard.check();
      await renameOrganization(changedFields(stored, values));
      await reload();
    },
    onSaved: onClose,
  });
  const guard = useStaleGuard(form, stored);
  return (
    <FormDialog form={form} title={t("admin.rename")} onClose={onClose} submit={{ label: t("common.save") }}>
      <OthersEdits {...{ stored, guard }} />
      <OrganizationFields form={form} />
    </FormDialog>
  );
}

export function RenameOrganization({ organization: { name, unitCode }, reload }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="edit-2" title={t("admin.rename")} onPress={() => setOpen(true)} />
      {isOpen && <RenameDialog stored={{ name, unitCode }} reload={reload} onClose={() => setOpen(false)} />}
    </>
  );
}
