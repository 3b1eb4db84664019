import { loanNamed } from "@benchstock/domain/changes/loans.js";
import { CAUSES } from "@benchstock/domain/custody.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { Caption, FormChips, FormText } from "../../components/Common";
import { itemFormScreen } from "../../components/Inventory/formScreen";
import { StuckSerial } from "../../components/Loans/HandOverFields";
import { LoanField, NO_LOAN } from "../../components/Loans/LoanField";
import { QuantityField } from "../../components/Movement/QuantityField";
import { SerialField } from "../../components/Movement/SerialField";
import { attemptOf } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { loansOfItem, serialsOnHand } from "../../queries/loans";
import { HandOverPage, useHandOverForm } from "./HandOverPage";
import { wantedSerial } from "./handOverValues";

const schema = v.object({
  ...{ loanId: v.string(), serialId: v.string(), note: v.string(), quantity: typedQuantitySchema },
  cause: v.picklist(CAUSES, () => t("loans.report.chooseCause")),
});

function openingValues({ view, item, review, params }) {
  const known = attemptOf(review) ?? params;
  const serial = view.serial(known.serialId);
  const loans = loansOfItem(view, item.id);
  const named = loanNamed(view.state, known.loanId ?? serial?.issueId);
  const isOnlyLoan = !known.loanId && !serial && loans.length === 1 && item.quantity === 0;
  const isOnShelf = !known.loanId && (serial?.status === "on_hand" || !loans.length);
  return {
    loanId: isOnShelf ? NO_LOAN : ((isOnlyLoan ? loans[0] : loans.find(({ id }) => id === named?.id))?.id ?? ""),
    serialId: serial?.status === "on_hand" ? serial.id : "",
    quantity: String(known.quantity ?? 1),
    cause: known.cause ?? "",
    note: known.note ?? "",
  };
}

function toReport({ item }, { loanId, serialId, ...fields }) {
  if (!loanId) throw invalidField("loanId", t("loans.report.chooseWhere"));
  const place = loanId === NO_LOAN ? { serialId: serialId || undefined } : { loanId };
  return { kind: "incident.report", itemId: item.id, ...place, ...fields };
}

function ReportForm(subject) {
  const { view, item } = subject;
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange: toReport });
  const { form } = handOver;
  const isOnShelf = useFormValues(form).loanId === NO_LOAN;
  const causes = CAUSES.map((value) => ({ value, label: t(`inventory.types.${value}`) }));
  const shelf = item.quantity > 0 || isOnShelf ? { title: t("loans.report.onShelf") } : null;
  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("loans.report.confirm")}>
      <StuckSerial serial={wantedSerial(subject)} allowed={["on_hand", "issued"]} />
      <FormChips form={form} name="cause" label={t("loans.report.cause")} options={causes} />
      <LoanField
        {...{ form, view }}
        loans={loansOfItem(view, item.id)}
        label={t("loans.report.where")}
        noLoan={shelf}
      />
      {isSerialized(item) && isOnShelf && (
        <SerialField
          form={form}
          serials={serialsOnHand(view, item.id)}
          whenNone={t("inventory.movement.noSerials.issue")}
        />
      )}
      {!isSerialized(item) && <QuantityField form={form} item={item} label={t("inventory.fields.quantity")} />}
      <FormText multiline form={form} name="note" label={t("loans.report.note")} />
      <Caption>{t("loans.report.about")}</Caption>
    </HandOverPage>
  );
}

/** Params: `itemId`, and any of `loanId`, `serialId` and `reviewId`. */
export const ReportScreen = itemFormScreen({ titleKey: "loans.report.action", right: "turnIn", Form: ReportForm });
