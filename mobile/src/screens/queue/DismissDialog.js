import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { FormDialog, FormText, Text } from "../../components/Common";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";

const schema = v.object({ note: v.string() });

export function DismissDialog({ review, onClose }) {
  const clientId = useClientId();
  const form = useChangeForm({
    schema,
    initialValues: { note: "" },
    save: ({ note }) => submitChange({ kind: "review.dismiss", clientId, reviewId: review.id, note }),
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t("queue.dismiss.title")}
      onClose={onClose}
      submit={{ variant: "danger", label: t("queue.dismiss.action") }}
    >
      <Text>{t("queue.dismiss.message")}</Text>
      <FormText submits form={form} name="note" label={t("inventory.fields.note")} />
    </FormDialog>
  );
}
