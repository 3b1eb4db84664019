import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { equipmentOfJob } from "../../queries/equipment";
import { showConfirmation } from "../../stores/confirmation";
import { amountOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { FormDialog, Text, useBoundField } from "../Common";
import { EquipmentField } from "./EquipmentField";

const schema = v.object({ equipment: v.string() });

/** Turns the loan of a serial into a fitting. */
export function FitLoanDialog({ view, loan, onClose }) {
  const clientId = useClientId();
  const form = useChangeForm({
    schema,
    initialValues: () => ({ equipment: loan.equipment ?? equipmentOfJob(view, loan.jobRef) }),
    save: ({ equipment }) =>
      submitChange({ kind: "loan.fit", clientId, loanId: loan.id, itemId: loan.itemId, equipment }),
    onSaved() {
      showConfirmation([clientId]);
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t("parts.fitLoan.title")}
      onClose={onClose}
      submit={{ icon: "check", label: t("parts.fitLoan.confirm") }}
    >
      <Text variant="label">{joinFacts(loan.item.nomenclature, amountOf(loan))}</Text>
      <Text tone="quiet">{t("parts.fitLoan.message")}</Text>
      <EquipmentField isNeeded view={view} onSubmitEditing={form.submit} {...useBoundField(form, "equipment")} />
    </FormDialog>
  );
}
