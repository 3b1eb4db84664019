import { componentFields, componentWithId, idOfComponent } from "@benchstock/domain/kits/list.js";
import { can } from "@benchstock/domain/permissions.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { formatStockNumber, fscOf, niinOf, niinSchema } from "@benchstock/domain/stockNumber.js";
import { useState } from "react";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { NiinSuggestions } from "../../components/Catalog/NiinSuggestions";
import { Banner, ConfirmButton, FormPage, FormText, Notice, useBoundField } from "../../components/Common";
import { formScreen } from "../../components/Inventory/formScreen";
import { OthersEdits } from "../../components/Inventory/OthersEdits";
import { Stepper } from "../../components/Movement/QuantityField";
import { ItemGallery } from "../../components/Photos/ItemGallery";
import { useChangeForm } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { newId } from "../../platform/ids";
import { factsOfComponent } from "../../utils/kits";

const schema = v.object({
  // As typed, since a whole NSN also gives the supply class.
  niin: v.pipe(
    v.string(),
    v.check(
      (typed) => v.is(niinSchema, typed),
      ({ input }) => v.safeParse(niinSchema, input).issues[0].message,
    ),
  ),
  nomenclature: componentFields.nomenclature,
  quantity: v.pipe(typedQuantitySchema, componentFields.quantity),
});

const BLANK = { niin: "", nomenclature: "", quantity: "1" };

const fieldsOf = ({ niin, ...values }) => ({ ...values, niin: niinOf(niin), fsc: fscOf(niin) });

function Fields({ form }) {
  const values = useFormValues(form);
  const [suggestingFor, setSuggestingFor] = useState(null);
  const label = t("kits.columns.authorized");

  function fillFrom(record) {
    form.setValue("niin", formatStockNumber(record));
    form.setValue("nomenclature", record.nomenclature);
    setSuggestingFor(null);
  }

  const withSuggestions = (name, props) => (
    <>
      <FormText
        {...{ form, name }}
        {...props}
        onFocus={() => setSuggestingFor(name)}
        onKeyPress={() => setSuggestingFor(name)}
      />
      {suggestingFor === name && <NiinSuggestions query={values[name]} onPick={fillFrom} />}
    </>
  );
  return (
    <>
      {withSuggestions("niin", {
        label: t("kits.stockNumber"),
        inputMode: "numeric",
        placeholder: t("inventory.movement.optional"),
      })}
      {withSuggestions("nomenclature", {
        label: t("inventory.fields.nomenclature"),
        autoCapitalize: "characters",
        autoCorrect: false,
      })}
      <Stepper isWhole label={label} heading={label} {...useBoundField(form, "quantity")} />
    </>
  );
}

/** It stays open for the next component, since a list is typed in one sitting. */
function NewComponent({ view, item, title }) {
  const [added, setAdded] = useState(null);
  const form = useChangeForm({
    schema,
    initialValues: BLANK,
    async save(values) {
      const [fields, clientId] = [fieldsOf(values), newId()];
      // A component that has been renamed keeps the id of its first name.
      const id = componentWithId(view.state.kit(item.id), idOfComponent(fields)) ? clientId : idOfComponent(fields);
      await submitChange({ kind: "component.create", clientId, itemId: item.id, id, ...fields });
      setAdded(fields);
    },
    onSaved: () => form.reset(),
  });
  return (
    <FormPage form={form} title={title} submit={{ icon: "plus", label: t("kits.addToList") }}>
      <Banner
        slim
        title={item.nomenclature}
        subtitle={t("kits.components", { count: view.state.kit(item.id)?.componentCount ?? 0 })}
      />
      {added && <Notice tone="good" message={t("kits.events.added", added)} />}
      <Fields form={form} />
    </FormPage>
  );
}

function RemoveButton({ item, component, onRemoved }) {
  async function remove() {
    await submitChange({ kind: "kit.edit", clientId: newId(), itemId: item.id, removeIds: [component.id] });
    onRemoved();
  }
  return (
    <ConfirmButton
      danger
      words="kits.remove"
      values={component}
      variant="dangerPlain"
      icon="trash-2"
      onConfirm={remove}
    />
  );
}

function ListedComponent({ view, item, component, title }) {
  const goBack = useGoBack();
  const { id, nomenclature, quantity } = component;
  const stored = { niin: formatStockNumber(component) ?? "", nomenclature, quantity: String(quantity) };
  const form = useChangeForm({
    schema,
    initialValues: stored,
    save(values) {
      guard.check();
      return submitChange({ kind: "kit.edit", clientId: newId(), itemId: item.id, set: [{ id, ...fieldsOf(values) }] });
    },
    onSaved: goBack,
  });
  const guard = useStaleGuard(form, stored);
  const mayEdit = !item.deletedAt && can(view.actor, "manageItems", item.sectionId);
  return (
    <FormPage form={form} title={title} submit={mayEdit && { icon: "check", label: t("common.save") }}>
      <Banner slim title={nomenclature} subtitle={factsOfComponent(component)} />
      {mayEdit && <OthersEdits {...{ stored, guard }} />}
      {mayEdit && <Fields form={form} />}
      <ItemGallery item={item} componentId={id} />
      {mayEdit && <RemoveButton {...{ item, component }} onRemoved={goBack} />}
    </FormPage>
  );
}

/** Params: `itemId`, and the `componentId` of one that is on the list. */
export const ComponentScreen = formScreen({
  titleKey: ({ componentId }) => (componentId ? "kits.component" : "kits.newComponent"),
  needs: ["item"],
  mayTake: ["component"],
  isAllowed: ({ actor }, { item, component }) => !!component || can(actor, "manageItems", item.sectionId),
  Form: (subject) => (subject.component ? <ListedComponent {...subject} /> : <NewComponent {...subject} />),
});
