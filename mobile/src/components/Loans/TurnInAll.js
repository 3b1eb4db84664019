import { invalidField } from "@benchstock/domain/errors.js";
import { idFrom } from "@benchstock/domain/ids.js";
import { can } from "@benchstock/domain/permissions.js";
import { Fragment, useState } from "react";
import * as v from "valibot";
import { submitChanges } from "../../actions/queue";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { checksWith, lacksKitAnswer } from "../../queries/kits";
import { loansOfPerson, loanWithId } from "../../queries/loans";
import { personFields } from "../../queries/people";
import { likelyWayBack } from "../../queries/toExplain";
import { showConfirmation } from "../../stores/confirmation";
import { turnInOf } from "../../utils/loans";
import { FormDialog, Notice, Text, useBoundField } from "../Common";
import { KitAnswerField } from "../Kits/KitAnswerField";
import { LoanToTick } from "./LoanRow";
import { PersonField } from "./PersonField";

/** What the member may take back of all that a person holds. */
export const returnableLoans = (view, personId) =>
  loansOfPerson(view, personId).filter(({ item }) => can(view.actor, "turnIn", item.sectionId));

/** Turns in a person's loans together. Any that did not come back can be unticked. */
export function TurnInAllDialog({ view, person, onClose }) {
  const handoverId = useClientId();
  // A loan that is made while this is open has not been looked at, so it is left out.
  const [listedIds] = useState(() => returnableLoans(view, person.id).map(({ id }) => id));
  const loans = listedIds.map((id) => loanWithId(view, id)).filter(Boolean);
  const [maybeBackIds] = useState(() => loans.filter((loan) => likelyWayBack(view, loan)).map(({ id }) => id));
  const form = useChangeForm({
    schema: v.object({ toFrom: v.string(), keptIds: v.array(v.string()), kits: v.any() }),
    initialValues: { toFrom: person.name, keptIds: maybeBackIds, kits: {} },
    async save({ toFrom, keptIds, kits }) {
      const shared = { handoverId, ...personFields(view, toFrom) };
      const changes = loans
        .filter(({ id }) => !keptIds.includes(id))
        .map((loan) => turnInOf(loan, { clientId: idFrom(handoverId, loan.id), ...shared }));
      if (changes.some(({ serialId }) => lacksKitAnswer(view, serialId, kits[serialId]))) {
        throw invalidField("kits", t("kits.check.answerFirst"));
      }
      await submitChanges([
        ...changes,
        ...changes.flatMap((change) => checksWith(view, change, kits[change.serialId])),
      ]);
      showConfirmation(changes.map(({ clientId }) => clientId));
    },
    onSaved: onClose,
  });
  const { keptIds } = useFormValues(form);
  const kits = useBoundField(form, "kits");
  const isTicked = ({ id }) => !keptIds.includes(id);
  const count = loans.filter(isTicked).length;
  return (
    <FormDialog
      form={form}
      title={t("loans.all.title", { name: person.name })}
      onClose={onClose}
      submit={{ icon: "check", disabled: !count, label: t("loans.all.confirm", { count }) }}
    >
      <Text tone="quiet">{t("loans.all.hint")}</Text>
      {maybeBackIds.length > 0 && <Notice tone="caution" message={t("loans.alreadyBack.byItself")} />}
      {loans.map((loan) => (
        <Fragment key={loan.id}>
          <LoanToTick {...{ view, loan, keptIds }} onChange={(ids) => form.setValue("keptIds", ids)} />
          {!!loan.serialId && isTicked(loan) && (
            <KitAnswerField
              serialId={loan.serialId}
              value={kits.value[loan.serialId]}
              error={!kits.value[loan.serialId] && kits.error}
              onChange={(answer) => kits.onChange({ ...kits.value, [loan.serialId]: answer })}
            />
          )}
        </Fragment>
      ))}
      <PersonField view={view} label={t("inventory.movement.person.turn_in")} {...useBoundField(form, "toFrom")} />
    </FormDialog>
  );
}
