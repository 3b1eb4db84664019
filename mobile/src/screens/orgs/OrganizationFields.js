import { useTranslation } from "react-i18next";
import { FormText } from "../../components/Common";

export function OrganizationFields({ form }) {
  const { t } = useTranslation();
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
