import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, FormChips, FormText, Notice } from "../../components/Common";
import { PersonAndJob, StuckSerial } from "../../components/Loans/HandOverFields";
import { LoanField } from "../../components/Loans/LoanField";
import { HandOverQuantityField } from "../../components/Movement/QuantityField";
import { SerialField } from "../../components/Movement/SerialField";
import { useFormValues } from "../../hooks/useSchemaForm";
import { loanWithId } from "../../queries/loans";
import { HandOverPage, itemFormScreen, useHandOverForm } from "./HandOverPage";
import { wantedSerial } from "./handOverValues";
import {
  isUnrecorded,
  obstacleOf,
  openingValues,
  schema,
  toChange,
  unrecordedSerials,
  valuesOfLoan,
} from "./turnInForm";

function SerialCondition({ form }) {
  const { t } = useTranslation();
  const isDamaged = useFormValues(form).serialStatus === "unserviceable";
  const options = ["on_hand", "unserviceable"].map((value) => ({
    value,
    label: t(`inventory.movement.conditions.${value}`),
  }));
  return (
    <>
      <FormChips form={form} name="serialStatus" label={t("inventory.fields.condition")} options={options} />
      {isDamaged && (
        <FormText
          form={form}
          name="note"
          label={t("loans.turnInForm.damage")}
          placeholder={t("inventory.movement.optional")}
        />
      )}
    </>
  );
}

/** Which loan closes, or what it means that none does. */
function WhatComesBack({ form, subject }) {
  const { t } = useTranslation();
  const { view, item } = subject;
  const values = useFormValues(form);
  const unrecorded = isUnrecorded(subject, values);

  function fillFrom(loan) {
    const before = loanWithId(view, values.loanId);
    const filled = loan ? valuesOfLoan(loan) : { quantity: "1", toFrom: "", jobRef: "" };
    // What the person typed, such as who carries it, stays.
    const isUntouched = (name) => !values[name] || values[name] === (before ? valuesOfLoan(before)[name] : "1");
    for (const [name, value] of Object.entries(filled)) if (isUntouched(name)) form.setValue(name, value);
  }

  return (
    <>
      {(item.quantityOut > 0 || !unrecorded) && (
        <LoanField
          label={t("loans.turnInForm.whose")}
          noLoan={{ title: t("loans.turnInForm.unrecorded") }}
          onPick={fillFrom}
          {...{ form, view, item }}
        />
      )}
      {unrecorded && (
        <Notice tone="caution" message={t(`loans.turnInForm.${isSerialized(item) ? "serialOnHand" : "adds"}`)} />
      )}
      {isSerialized(item) && unrecorded && (
        <SerialField
          form={form}
          serials={unrecordedSerials(subject)}
          whenNone={t("inventory.movement.noSerials.turn_in")}
        />
      )}
      {isSerialized(item) && !unrecorded && <SerialCondition form={form} />}
    </>
  );
}

function TurnInForm(subject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { view, item, review } = subject;
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange });
  const { form } = handOver;
  const values = useFormValues(form);
  const loan = loanWithId(view, values.loanId);
  const obstacle = obstacleOf(subject);
  const report = () => navigation.replace("Report", { itemId: item.id, loanId: loan.id });
  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("inventory.movement.confirm.turn_in")}>
      {obstacle && <Notice tone="caution" message={t(`loans.turnInForm.refused.${obstacle}`)} />}
      <StuckSerial serial={wantedSerial(subject)} allowed={["on_hand", "issued"]} />
      {isLent(item) && <WhatComesBack form={form} subject={subject} />}
      {!isSerialized(item) && <HandOverQuantityField form={form} item={item} label={t("inventory.fields.quantity")} />}
      <PersonAndJob type="turn_in" enrolls={isUnrecorded(subject, values)} {...{ form, view, item }} />
      {loan && !review && (
        <Button compact variant="dangerPlain" icon="alert-triangle" label={t("loans.report.action")} onPress={report} />
      )}
    </HandOverPage>
  );
}

/** Params: `itemId`, and any of `loanId`, `serialId` and `reviewId`. */
export const TurnInScreen = itemFormScreen({ titleKey: "inventory.types.turn_in", right: "turnIn", Form: TurnInForm });
