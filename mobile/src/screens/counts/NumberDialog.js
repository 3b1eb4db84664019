import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { recordLine } from "../../actions/counts";
import { FormDialog, FormText, SubmitButton, Text } from "../../components/Common";
import { useChangeForm } from "../../hooks/useChangeForm";

const schema = v.object({ counted: typedQuantitySchema });

export function NumberDialog({ countId, item, onClose }) {
  const { t } = useTranslation();
  const form = useChangeForm({
    schema,
    initialValues: { counted: "" },
    save: ({ counted }) => recordLine(countId, { itemId: item.id, counted }),
    onSaved: onClose,
  });
  const footer = <SubmitButton form={form} icon="check" label={t("common.save")} />;
  return (
    <FormDialog form={form} title={t("counts.howMany")} footer={footer} onClose={onClose}>
      <Text variant="label">{item.nomenclature}</Text>
      <FormText
        submits
        figure
        autoFocus
        form={form}
        name="counted"
        inputMode="decimal"
        label={t("counts.onShelf", item)}
      />
    </FormDialog>
  );
}
