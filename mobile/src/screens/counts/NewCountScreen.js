import { SCOPES } from "@benchstock/domain/counts/scope.js";
import { CATEGORIES } from "@benchstock/domain/items.js";
import { can } from "@benchstock/domain/permissions.js";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import {
  CheckChip,
  Fill,
  FormChips,
  FormChoice,
  FormText,
  Page,
  Row,
  SubmitButton,
  useBoundField,
} from "../../components/Common";
import { formScreen } from "../../components/Inventory/formScreen";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { usualSection } from "../../queries/usualSection";

// The change itself checks them.
const anyValues = v.looseObject({});

const countableSections = (view) => view.sections().filter(({ id }) => can(view.actor, "count", id));

function NewCountForm({ view, params, title, navigation }) {
  const clientId = useClientId();
  const sections = countableSections(view);
  const usual = sections.find(({ id }) => id === params.sectionId) ?? usualSection(view, sections);
  const form = useChangeForm({
    schema: anyValues,
    initialValues: {
      ...{ sectionId: usual?.id, scope: params.scope ?? "all", category: "bench_stock" },
      ...{ fromBin: "", toBin: "", isBlind: false },
    },
    save: (values) => submitChange({ kind: "count.start", clientId, ...values }),
    onSaved: () => navigation.replace("Count", { countId: clientId }),
  });
  const { scope } = useFormValues(form);
  const blind = useBoundField(form, "isBlind");
  const options = (values, key) => values.map((value) => ({ value, label: t(`${key}.${value}`) }));
  const bin = (name) => (
    <Fill>
      <FormText form={form} name={name} label={t(`counts.${name}`)} autoCapitalize="characters" autoCorrect={false} />
    </Fill>
  );
  return (
    <Page title={title} footer={<SubmitButton form={form} icon="play" label={t("counts.start")} />}>
      <FormChoice
        form={form}
        name="sectionId"
        label={t("inventory.fields.sectionId")}
        options={sections.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormChips form={form} name="scope" label={t("counts.scope")} options={options(SCOPES, "counts.scopes")} />
      {scope === "category" && (
        <FormChips
          form={form}
          name="category"
          label={t("inventory.fields.category")}
          options={options(CATEGORIES, "inventory.categories")}
        />
      )}
      {scope === "bins" && (
        <Row style={{ alignItems: "flex-start" }}>
          {bin("fromBin")}
          {bin("toBin")}
        </Row>
      )}
      <Row>
        <CheckChip
          label={t("counts.hideExpected")}
          selected={blind.value}
          onPress={() => blind.onChange(!blind.value)}
        />
      </Row>
    </Page>
  );
}

export const NewCountScreen = formScreen({
  titleKey: "counts.new",
  isAllowed: (view) => countableSections(view).length > 0,
  Form: NewCountForm,
});
