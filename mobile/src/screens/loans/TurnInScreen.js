import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { Button, Chip, Field, FormChips, FormText, Notice, Row, Text, useBoundField } from "../../components/Common";
import { KitAnswerField } from "../../components/Kits/KitAnswerField";
import { AlreadyBackField } from "../../components/Loans/AlreadyBackField";
import { PersonAndJob, StuckSerial } from "../../components/Loans/HandOverFields";
import { LoanField } from "../../components/Loans/LoanField";
import { HandOverQuantityField } from "../../components/Movement/QuantityField";
import { SerialField } from "../../components/Movement/SerialField";
import { useFormValues } from "../../hooks/useSchemaForm";
import { loanWithId } from "../../queries/loans";
import { lostReportOf } from "../../queries/toExplain";
import { formatDateTime } from "../../utils/dates";
import { formatWithPieces } from "../../utils/units";
import { HandOverPage, itemFormScreen, useHandOverForm } from "./HandOverPage";
import { wantedSerial } from "./handOverValues";
import {
  changesAfter,
  isMoreThanIssued,
  issueOf,
  isUnrecorded,
  obstacleOf,
  openingValues,
  schema,
  toChange,
  unrecordedSerials,
  valuesOfLoan,
  waysOffered,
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
  const isAnyLost = view.state.incidentsOf(item.id).some(({ cause }) => cause === "lost");
  const finds = !!lostReportOf(view, { itemId: item.id, serialId: values.serialId || null });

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
          noLoan={{ title: t(`loans.turnInForm.${isAnyLost ? "lostOne" : "unrecorded"}`) }}
          onPick={fillFrom}
          {...{ form, view, item }}
        />
      )}
      {unrecorded && (
        <Notice
          tone="caution"
          message={t(`loans.turnInForm.${finds ? "finds" : isSerialized(item) ? "serialOnHand" : "adds"}`)}
        />
      )}
      <AlreadyBackField form={form} ways={waysOffered(subject, values)} />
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

/** Which issue some parts come back from, or the question whether so many can. */
function PartsBack({ form, subject }) {
  const { t } = useTranslation();
  const { item } = subject;
  const values = useFormValues(form);
  const { value, onChange, error } = useBoundField(form, "checked");
  const { output: quantity, success } = v.safeParse(typedQuantitySchema, values.quantity);
  if (!success || form.api.state.isSubmitted) return null;
  if (isMoreThanIssued(subject, quantity)) {
    const isChecked = Number(value) === quantity;
    const issued = formatWithPieces(Math.max(0, item.quantityIssued ?? 0), item);
    return (
      <Field error={error}>
        <Notice tone="caution" message={t("loans.turnInForm.moreThanIssued", { quantity: issued })} />
        <Row>
          <Chip
            icon={isChecked ? "check-square" : "square"}
            label={t("loans.turnInForm.isRight")}
            selected={isChecked}
            onPress={() => onChange(isChecked ? "" : String(quantity))}
          />
        </Row>
      </Field>
    );
  }
  const issue = issueOf(subject, { ...values, quantity });
  const facts = issue && {
    quantity: formatWithPieces(issue.quantity, item),
    person: issue.toFrom,
    time: formatDateTime(issue.occurredAt),
  };
  return (
    !!issue && (
      <Text variant="small" tone="quiet">
        {t("loans.turnInForm.ofIssue", facts)}
      </Text>
    )
  );
}

function TurnInForm(subject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { view, item, review } = subject;
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange, changesAfter });
  const { form } = handOver;
  const values = useFormValues(form);
  const loan = loanWithId(view, values.loanId);
  const kit = useBoundField(form, "kit");
  const obstacle = obstacleOf(subject);
  const report = () => navigation.replace("Report", { itemId: item.id, loanId: loan.id });
  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("inventory.movement.confirm.turn_in")}>
      {obstacle && <Notice tone="caution" message={t(`loans.turnInForm.refused.${obstacle}`)} />}
      <StuckSerial serial={wantedSerial(subject)} allowed={["on_hand", "issued", "lost"]} />
      {isLent(item) && <WhatComesBack form={form} subject={subject} />}
      {isSerialized(item) && (
        <KitAnswerField serialId={loan?.serialId ?? (isUnrecorded(subject, values) && values.serialId)} {...kit} />
      )}
      {!isSerialized(item) && <HandOverQuantityField form={form} item={item} label={t("inventory.fields.quantity")} />}
      {!isLent(item) && <PartsBack form={form} subject={subject} />}
      <PersonAndJob type="turn_in" enrolls={isUnrecorded(subject, values)} {...{ form, view, item }} />
      {loan && !review && (
        <Button compact variant="dangerPlain" icon="alert-triangle" label={t("loans.report.action")} onPress={report} />
      )}
    </HandOverPage>
  );
}

/** Params: `itemId`, and any of `loanId`, `wayBack`, `serialId` and `reviewId`. */
export const TurnInScreen = itemFormScreen({ titleKey: "inventory.types.turn_in", right: "turnIn", Form: TurnInForm });
