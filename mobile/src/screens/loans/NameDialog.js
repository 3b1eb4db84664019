import { personNamed } from "@benchstock/domain/changes/people.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { FormDialog, FormText, SubmitButton } from "../../components/Common";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";

const schema = v.object({ name: v.string() });

/** Renames a `person`, or adds one, starting from what was `typed`. */
export function NameDialog({ view, person, typed, onClose }) {
  const { t } = useTranslation();
  const clientId = useClientId();

  function save({ name }) {
    if (person) return submitChange({ kind: "person.update", clientId, personId: person.id, name });
    const known = personNamed(view.state, name);
    if (known && !known.retiredAt) throw invalidField("name", t("loans.people.alreadyThere", known));
    return submitChange({ kind: "person.create", clientId, name });
  }

  const form = useChangeForm({ schema, initialValues: { name: person?.name ?? typed }, save, onSaved: onClose });
  return (
    <FormDialog
      form={form}
      title={t(person ? "loans.people.rename" : "loans.people.add")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t("common.save")} />}
    >
      <FormText
        submits
        autoFocus
        form={form}
        name="name"
        label={t("loans.people.name")}
        hint={person && t("loans.people.renameHint")}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
