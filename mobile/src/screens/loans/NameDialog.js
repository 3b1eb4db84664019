import { personNamed } from "@benchstock/domain/changes/people.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { canSomewhere } from "@benchstock/domain/permissions.js";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { CheckChip, Field, FormDialog, FormText, Row } from "../../components/Common";
import { OthersEdits } from "../../components/Inventory/OthersEdits";
import { NameQuestion } from "../../components/Loans/NameQuestion";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { doubtAbout } from "../../queries/people";

const schema = v.object({ name: v.string(), agreedName: v.string(), isShop: v.boolean() });

/** Renames a `person`, or adds one, starting from what was `typed`. */
export function NameDialog({ view, person, typed, onClose }) {
  const clientId = useClientId();

  const doubtOf = ({ name, agreedName }) =>
    doubtAbout(view, { personId: personNamed(view.state, name)?.id, toFrom: name.trim() }, agreedName);

  function save({ name, agreedName, isShop }) {
    guard.check();
    if (person)
      return name !== person.name && submitChange({ kind: "person.update", clientId, personId: person.id, name });
    const known = personNamed(view.state, name);
    if (known && !known.retiredAt) throw invalidField("name", t("loans.people.alreadyThere", known));
    if (doubtOf({ name, agreedName })) throw invalidField("name", t("loans.people.answerFirst"));
    return submitChange({ kind: "person.create", clientId, name, ...(isShop && { isShop }) });
  }

  const form = useChangeForm({
    schema,
    initialValues: { name: person?.name ?? typed, agreedName: "", isShop: false },
    save,
    onSaved: onClose,
  });
  const stored = person ? { name: person.name } : {};
  const guard = useStaleGuard(form, stored);
  const values = useFormValues(form);
  const doubt = !person && form.failure?.values.name === values.name && doubtOf(values);

  function agree(meant) {
    const known = personNamed(view.state, meant);
    if (known && !known.retiredAt) return onClose();
    form.setValue("agreedName", meant);
    form.setValue("name", meant);
    form.submit();
  }

  return (
    <FormDialog
      form={form}
      title={t(person ? "loans.people.rename" : "loans.people.add")}
      onClose={onClose}
      submit={{ label: t("common.save") }}
    >
      <OthersEdits {...{ stored, guard }} />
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
      {doubt && <NameQuestion doubt={doubt} onAgree={agree} />}
      {!person && canSomewhere(view.actor, "managePeople") && (
        <Field hint={t("parts.shops.hint")}>
          <Row>
            <CheckChip
              label={t("parts.shops.mark")}
              selected={values.isShop}
              onPress={() => form.setValue("isShop", !values.isShop)}
            />
          </Row>
        </Field>
      )}
    </FormDialog>
  );
}
