import { quantityOwned } from "@benchstock/domain/custody.js";
import { CATEGORIES, isSerialized } from "@benchstock/domain/items.js";
import { fscOf, niinOf } from "@benchstock/domain/stockNumber.js";
import { Children, useState } from "react";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useIsCramped } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { formatQuantity } from "../../utils/quantities";
import { NiinSuggestions } from "../Catalog/NiinSuggestions";
import { UnverifiedNiin } from "../Catalog/UnverifiedNiin";
import { Fill, FormChips, FormChoice, FormText, Notice, Row, Stack, TextField, useReveal } from "../Common";
import { DueFields } from "../Due/DueFields";
import { SameNiinNotice } from "./SameNiin";

const CODE = { autoCapitalize: "characters", autoCorrect: false };

/** Two short fields side by side or, where large text leaves no room, one under the other. */
function Pair({ children }) {
  if (useIsCramped()) return children;
  return (
    <Row style={{ alignItems: "flex-start" }}>
      {Children.map(children, (field) => (
        <Fill>{field}</Fill>
      ))}
    </Row>
  );
}

/** Every field of an item but its notes. `item` is the one being edited, if any; `sections` are those on offer. */
export function ItemFields({ form, itemId, item, sections }) {
  const values = useFormValues(form);
  const [suggestingFor, setSuggestingFor] = useState(null);
  const [filledFields, revealFilledFields] = useReveal();
  const named = (name) => ({ form, name, label: t(`inventory.fields.${name}`) });
  const niin = niinOf(values.niin);
  const isFixed = !!item?.hasHistory;
  const categories = CATEGORIES.filter((category) => !isFixed || isSerialized({ category }) === isSerialized(item));

  function fillFrom(record) {
    form.setValue("niin", record.niin);
    form.setValue("fsc", record.fsc ?? fscOf(values.niin) ?? "");
    form.setValue("nomenclature", record.nomenclature);
    if (!isFixed && record.unitOfIssue) form.setValue("unitOfIssue", record.unitOfIssue);
    setSuggestingFor(null);
    revealFilledFields();
  }

  /** The supply class belongs to the NIIN, so it follows what is typed. */
  function typeNiin(typed) {
    const known = [{ niin, fsc: values.fsc }, item].find((source) => source?.niin === niinOf(typed));
    form.setValue("fsc", fscOf(typed) ?? known?.fsc ?? "");
    form.setValue("niin", typed);
  }

  const withSuggestions = (name, props) => (
    <>
      <FormText
        {...named(name)}
        {...props}
        onFocus={() => setSuggestingFor(name)}
        onKeyPress={() => setSuggestingFor(name)}
      />
      {suggestingFor === name && <NiinSuggestions query={values[name]} onPick={fillFrom} />}
    </>
  );
  const plain = (name, props) => <FormText {...named(name)} {...props} onFocus={() => setSuggestingFor(null)} />;

  const movesStock = !!item && values.sectionId !== item.sectionId && quantityOwned(item) > 0;
  const lockedBecause = isSerialized(values) ? "serialized" : item && "existing";
  return (
    <>
      <Stack ref={filledFields}>
        {withSuggestions("niin", { inputMode: "numeric", onChange: typeNiin, hint: t("inventory.hints.niin") })}
        {!!niin && <UnverifiedNiin niin={niin} />}
        {withSuggestions("nomenclature", CODE)}
      </Stack>
      <SameNiinNotice {...{ form, itemId, item }} />
      <FormChips
        {...named("category")}
        options={categories.map((value) => ({ value, label: t(`inventory.categories.${value}`) }))}
      />
      <FormChoice {...named("sectionId")} options={sections.map(({ id, name }) => ({ value: id, label: name }))} />
      {movesStock && (
        <Notice
          icon="shuffle"
          message={t(quantityOwned(item) > item.quantity ? "transfer.wholeWithLoans" : "transfer.whole", {
            quantity: formatQuantity(item.quantity, item.unitOfIssue),
            section: sections.find(({ id }) => id === values.sectionId)?.name,
          })}
        />
      )}
      <Pair>
        {lockedBecause ? (
          <TextField
            readOnly
            label={t("inventory.fields.quantity")}
            value={String(item?.quantity ?? 0)}
            hint={t(`inventory.hints.${lockedBecause}`)}
          />
        ) : (
          plain("quantity", { inputMode: "decimal", placeholder: "0" })
        )}

        {plain("unitOfIssue", { ...CODE, readOnly: isFixed, hint: isFixed && t("inventory.hints.fixedUnit") })}
      </Pair>
      <Pair>
        {plain("minLevel", { inputMode: "decimal", placeholder: "0" })}
        {plain("stockTo", { inputMode: "decimal", placeholder: t("reorder.twiceMinimum") })}
      </Pair>
      {plain("location", CODE)}
      {plain("shopName", { hint: t("inventory.hints.shopName") })}
      <Pair>
        {plain("partNumber", CODE)}
        {plain("fsc", { inputMode: "numeric", maxLength: 4 })}
      </Pair>
      <DueFields form={form} />
    </>
  );
}
