import { isLent } from "@benchstock/domain/items.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { Chip, FormDialog, FormText, Row, Text } from "../../components/Common";
import { QuantityField } from "../../components/Movement/QuantityField";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { showConfirmation } from "../../stores/confirmation";
import { amountOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";

const schema = v.object({ quantity: typedQuantitySchema, note: v.string() });

/** Restocks what was lost or broken, sends it out or writes it off, as `result` says. */
export function SettleDialog({ incident, result, onClose }) {
  const clientId = useClientId();
  const { id: incidentId, item, quantity, cause } = incident;
  const form = useChangeForm({
    schema,
    initialValues: { quantity: String(quantity), note: "" },
    save: (values) =>
      submitChange({ kind: "incident.settle", clientId, incidentId, itemId: item.id, result, ...values }),
    onSaved() {
      showConfirmation([clientId]);
      onClose();
    },
  });
  const usualReason = result !== "sent_out" && t(`loans.settle.${result}.reasons.${cause}`);
  const variant = result === "written_off" ? "danger" : "primary";
  return (
    <FormDialog
      form={form}
      title={t(`loans.settle.${result}.action`)}
      onClose={onClose}
      submit={{ variant, label: t(`loans.settle.${result}.confirm`) }}
    >
      <Text variant="label">{joinFacts(item.nomenclature, amountOf(incident))}</Text>
      <Text tone="quiet">{t(incident.componentId ? "kits.writeOff" : `loans.settle.${result}.message`)}</Text>
      {(quantity > 1 || !isLent(item)) && (
        <QuantityField
          form={form}
          item={incident.componentId ? { ...item, unitOfIssue: "EA" } : item}
          label={t("inventory.fields.quantity")}
        />
      )}
      <FormText submits form={form} name="note" label={t(`loans.settle.${result}.note`)} />
      {usualReason && (
        <Row>
          <Chip label={usualReason} onPress={() => form.setValue("note", usualReason)} />
        </Row>
      )}
    </FormDialog>
  );
}
