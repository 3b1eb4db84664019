import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { recordLine } from "../../actions/counts";
import { FormDialog, Text, TextField, useBoundField } from "../../components/Common";
import { CountIn } from "../../components/Movement/CountIn";
import { usePieces } from "../../components/Movement/usePieces";
import { useChangeForm } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { nameInCount } from "../../utils/counts";
import { MovedNotice, useLook } from "./useLook";

const schema = v.object({ counted: typedQuantitySchema });

export function NumberDialog({ view, count, item, onClose }) {
  const look = useLook(view, item);
  const form = useChangeForm({
    schema,
    initialValues: { counted: "" },
    save: ({ counted }) => recordLine(count.id, { itemId: item.id, counted, ...look.timeFor("counted") }),
    onSaved: onClose,
  });
  const { countIn, ...field } = usePieces(item, useBoundField(form, "counted"));
  const submit = { icon: "check", label: t("common.save") };
  return (
    <FormDialog form={form} title={t("counts.howMany")} submit={submit} onClose={onClose}>
      <Text variant="label">{nameInCount(item)}</Text>
      <MovedNotice {...{ look, form }} isBlind={count.isBlind} />
      <TextField
        figure
        autoFocus
        {...field}
        inputMode={countIn.value ? "numeric" : "decimal"}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        label={t("counts.onShelf", { unitOfIssue: countIn.value ? t("units.inPieces") : item.unitOfIssue })}
      />
      <CountIn item={item} {...countIn} />
    </FormDialog>
  );
}
