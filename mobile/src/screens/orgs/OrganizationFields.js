import { FormText } from "../../components/Common";
import { t } from "../../i18n";

export function OrganizationFields({ form }) {
  return (
    <>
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
    </>
  );
}
