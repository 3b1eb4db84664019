import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { recordLine } from "../../actions/counts";
import { FormDialog, FormText, SubmitButton, Text } from "../../components/Common";
import { useChangeForm } from "../../hooks/useChangeForm";
import { joinFacts } from "../../utils/quantities";
import { MovedNotice, useLook } from "./useLook";

const schema = v.object({ counted: typedQuantitySchema });

export function NumberDialog({ view, count, item, onClose }) {
  const { t } = useTranslation();
  const look = useLook(view, item);
  const form = useChangeForm({
    schema,
    initialValues: { counted: "" },
    save: ({ counted }) => recordLine(count.id, { itemId: item.id, counted, ...look.timeFor("counted") }),
    onSaved: onClose,
  });
  const footer = <SubmitButton form={form} icon="check" label={t("common.save")} />;
  return (
    <FormDialog form={form} title={t("counts.howMany")} footer={footer} onClose={onClose}>
      <Text variant="label">{joinFacts(item.nomenclature, item.shopName)}</Text>
      <MovedNotice {...{ look, form }} isBlind={count.isBlind} />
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
