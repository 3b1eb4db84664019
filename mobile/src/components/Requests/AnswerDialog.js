import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { nameOfRequest } from "../../utils/requests";
import { FormDialog, FormText, Text } from "../Common";

const schema = v.object({ note: v.string() });

/** `result` is "in" or "declined". */
export function AnswerDialog({ request, result, onClose }) {
  const clientId = useClientId();
  const form = useChangeForm({
    schema,
    initialValues: { note: "" },
    save: ({ note }) => submitChange({ kind: "request.answer", clientId, requestId: request.id, result, note }),
    onSaved: onClose,
  });
  const words = (name) => t(`requests.${result}.${name}`, { name: nameOfRequest(request), author: request.userName });
  const submit = { variant: result === "in" ? "primary" : "danger", label: words("confirm") };
  return (
    <FormDialog form={form} title={words("title")} onClose={onClose} submit={submit}>
      <Text>{words("message")}</Text>
      <FormText submits form={form} name="note" label={words("note")} />
    </FormDialog>
  );
}
