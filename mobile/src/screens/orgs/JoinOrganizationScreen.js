import { JOIN_CODE_LENGTH, joinSchema } from "@benchstock/domain/organizations.js";
import { joinOrganization } from "../../actions/organizations";
import { Card, FormPage, FormText, Text } from "../../components/Common";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

export function JoinOrganizationScreen({ navigation }) {
  const form = useSchemaForm({
    schema: joinSchema,
    defaultValues: { joinCode: "" },
    async onSubmit({ joinCode }) {
      await joinOrganization(joinCode);
      navigation.popTo("OrgSelect");
    },
  });
  return (
    <FormPage form={form} title={t("orgs.join.title")} submit={{ label: t("orgs.join.action") }}>
      <Card>
        <Text tone="quiet">{t("orgs.join.message")}</Text>
        <FormText
          submits
          form={form}
          name="joinCode"
          label={t("orgs.joinCode.title")}
          hint={t("orgs.join.hint", { length: JOIN_CODE_LENGTH })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </FormPage>
  );
}
