import { idOfNewRow } from "@benchstock/domain/changes/shared.js";
import { idFrom } from "@benchstock/domain/ids.js";
import { isSerialized, itemFields } from "@benchstock/domain/items.js";
import { can, canSomewhere } from "@benchstock/domain/permissions.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import * as v from "valibot";
import { submitChanges } from "../../actions/queue";
import { Banner, FormPage, FormText } from "../../components/Common";
import { dueFormFields, nullIfEmpty } from "../../components/Due/DueFields";
import { formScreen } from "../../components/Inventory/formScreen";
import { ItemFields } from "../../components/Inventory/ItemFields";
import { describeEditsOf, OthersEdits } from "../../components/Inventory/OthersEdits";
import { SaveItemButton } from "../../components/Inventory/SameNiin";
import { PhotoField } from "../../components/Photos/PhotoField";
import { usePhotoDraft } from "../../components/Photos/usePhotoDraft";
import { attemptOf, changedFields, useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { usualSection } from "../../queries/usualSection";

const zeroIfEmpty = v.pipe(
  v.string(),
  v.transform((typed) => typed.trim() || "0"),
  typedQuantitySchema,
);

/** Serials make up the quantity, so whatever was typed before the field was locked does not count. */
const withoutLockedQuantity = (values) => (isSerialized(values) ? { ...values, quantity: "" } : values);

const asText = (source, names) => Object.fromEntries(names.map((name) => [name, String(source[name] || "")]));
const FIELDS = Object.keys(itemFields);

function ItemForm({ view, item, review, params: { requestId, ...known }, title, navigation }) {
  const clientId = useClientId();
  const attempt = attemptOf(review);
  // A corrected item keeps its id, so that whatever was queued for it can be resent too.
  const itemId = item?.id ?? (attempt ? idOfNewRow(attempt) : clientId);
  const photos = usePhotoDraft({ itemId });
  const editsAll = !item || can(view.actor, "manageItems", item.sectionId);
  const sections = view.sections().filter(({ id }) => can(view.actor, "manageItems", id));
  const [firstSection] = useState(() => usualSection(view, sections));
  const prefill = Object.fromEntries(Object.entries(known).filter(([name, value]) => value && FIELDS.includes(name)));
  const blank = { category: "bench_stock", unitOfIssue: "EA", sectionId: firstSection?.id };

  function toChange({ quantity, ...fields }) {
    const common = { clientId, replaces: review?.id };
    if (!item) return { kind: "item.create", ...common, id: itemId, ...fields, quantity };
    const edits = changedFields(item, fields);
    // A new NIIN that comes without a supply class loses the old one.
    if ("niin" in edits) edits.fsc = fields.fsc;
    return (review || Object.keys(edits).length > 0) && { kind: "item.update", ...common, itemId, ...edits };
  }

  const form = useChangeForm({
    schema: v.pipe(
      v.unknown(),
      v.transform(withoutLockedQuantity),
      v.object({
        ...itemFields,
        ...dueFormFields,
        sectionId: v.pipe(v.string(), v.nonEmpty(t("inventory.chooseSection"))),
        minLevel: zeroIfEmpty,
        stockTo: nullIfEmpty(typedQuantitySchema),
        quantity: zeroIfEmpty,
      }),
      v.forward(
        v.check(({ stockTo, minLevel }) => !editsAll || !stockTo || stockTo >= minLevel, t("reorder.underMinimum")),
        ["stockTo"],
      ),
    ),
    initialValues: asText({ ...(item ?? { ...blank, ...prefill }), ...attempt }, [...FIELDS, "quantity"]),
    save(values) {
      guard.check();
      const change = toChange(values);
      const match = requestId
        ? [{ kind: "request.match", clientId: idFrom(clientId, "request"), requestId, itemId }]
        : [];
      return photos.saveWith(async () => change && submitChanges([change, ...match]));
    },
    onSaved: () => navigation.popTo("ItemDetail", { itemId }),
  });
  const stored = item ? asText(item, FIELDS) : {};
  const guard = useStaleGuard(form, stored);

  return (
    <FormPage
      form={form}
      alsoChanged={photos.changed}
      title={title}
      footer={<SaveItemButton {...{ form, itemId, item }} />}
    >
      {editsAll ? (
        <ItemFields {...{ form, itemId, item, sections }} />
      ) : (
        <Banner slim title={item.nomenclature} subtitle={t("inventory.notesOnly")} />
      )}
      {item && <OthersEdits {...{ stored, guard }} describe={describeEditsOf(view, item)} />}
      <FormText multiline form={form} name="notes" label={t("inventory.fields.notes")} />
      <PhotoField draft={photos} />
    </FormPage>
  );
}

export const ItemEditorScreen = formScreen({
  titleKey: ({ itemId }) => (itemId ? "inventory.editItem" : "inventory.add"),
  mayTake: ["item", "review"],
  isAllowed: ({ actor }, { item }) =>
    item ? can(actor, "editNotes", item.sectionId) : canSomewhere(actor, "manageItems"),
  Form: ItemForm,
});
