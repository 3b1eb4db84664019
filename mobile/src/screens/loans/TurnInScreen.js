import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useNavigation } from "@react-navigation/native";
import * as v from "valibot";
import {
  Button,
  Caption,
  CheckChip,
  Field,
  FormChips,
  FormText,
  Notice,
  Row,
  useBoundField,
} from "../../components/Common";
import { itemFormScreen } from "../../components/Inventory/formScreen";
import { KitAnswerField } from "../../components/Kits/KitAnswerField";
import { AlreadyBackField } from "../../components/Loans/AlreadyBackField";
import { PersonAndJob, StuckSerial } from "../../components/Loans/HandOverFields";
import { LoanField } from "../../components/Loans/LoanField";
import { HandOverQuantityField } from "../../components/Movement/QuantityField";
import { SerialField } from "../../components/Movement/SerialField";
import { EquipmentField } from "../../components/Parts/EquipmentField";
import { NextDueField } from "../../components/Parts/NextDueField";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { heldOfItem } from "../../queries/loans";
import { lostReportOf } from "../../queries/toExplain";
import { formatDateTime } from "../../utils/dates";
import { formatWithPieces } from "../../utils/units";
import { HandOverPage, useHandOverForm } from "./HandOverPage";
import { wantedSerial } from "./handOverValues";
import {
  changesOf,
  asksNextDate,
  equipmentOf,
  heldWithId,
  isDead,
  isMoreThanIssued,
  issueOf,
  isUnlisted,
  isUnrecorded,
  obstacleOf,
  openingValues,
  schema,
  toChange,
  UNLISTED,
  unrecordedSerials,
  valuesOfLoan,
  waysOffered,
} from "./turnInForm";

/** Whether it can be used, and what is wrong if not. */
function Condition({ form, subject }) {
  const values = useFormValues(form);
  const options = ["on_hand", "unserviceable"].map((value) => ({
    value,
    label: t(`inventory.movement.conditions.${value}`),
  }));
  return (
    <>
      {isUnlisted(subject, values) ? (
        <FormText
          autoFocus={!values.serialNumber}
          form={form}
          name="serialNumber"
          label={t("parts.serialNumber")}
          hint={t("parts.notListed")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : (
        <FormChips
          form={form}
          name="condition"
          label={t("inventory.fields.condition")}
          hint={isDead(subject, values) && t("parts.addsNoStock")}
          options={options}
        />
      )}
      {isDead(subject, values) && (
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

const NextDue = ({ form, ...props }) => <NextDueField {...useBoundField(form, "nextDueOn")} {...props} />;
const Equipment = ({ form, ...props }) => <EquipmentField {...useBoundField(form, "equipment")} {...props} />;

/** Which loan closes, or what it means that none does. */
function WhatComesBack({ form, subject }) {
  const { view, item } = subject;
  const values = useFormValues(form);
  const unrecorded = isUnrecorded(subject, values);
  const loans = heldOfItem(view, item.id);
  const isAnyLost = view.state.incidentsOf(item.id).some(({ cause }) => cause === "lost");
  const finds = !!lostReportOf(view, { itemId: item.id, serialId: values.serialId || null });

  function fillFrom(loan) {
    const before = heldWithId(subject, values.loanId);
    const filled = loan ? valuesOfLoan(loan) : { quantity: "1", toFrom: "", jobRef: "" };
    // What the person typed, such as who carries it, stays.
    const isUntouched = (name) => !values[name] || values[name] === (before ? valuesOfLoan(before)[name] : "1");
    for (const [name, value] of Object.entries(filled)) if (isUntouched(name)) form.setValue(name, value);
  }

  return (
    <>
      {(loans.length > 0 || !unrecorded) && (
        <LoanField
          label={t(loans.some(({ isFitted }) => isFitted) ? "parts.whichSerial" : "loans.turnInForm.whose")}
          noLoan={{ title: t(`loans.turnInForm.${isAnyLost ? "lostOne" : "unrecorded"}`) }}
          onPick={fillFrom}
          {...{ form, view, loans }}
        />
      )}
      {unrecorded && !(isSerialized(item) && (isDead(subject, values) || !values.serialId)) && (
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
          other={{ id: UNLISTED, title: t("parts.unlisted") }}
        />
      )}
    </>
  );
}

/** Which issue some parts come back from, or the question whether so many can. */
function PartsBack({ form, subject }) {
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
          <CheckChip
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
  return !!issue && <Caption>{t("loans.turnInForm.ofIssue", facts)}</Caption>;
}

function TurnInForm(subject) {
  const navigation = useNavigation();
  const { view, item, review } = subject;
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange, changesOf });
  const { form } = handOver;
  const values = useFormValues(form);
  const loan = heldWithId(subject, values.loanId);
  const dead = isDead(subject, values);
  const needsJob = isLent(item) && !(loan && !loan.isFitted && !loan.jobRef);
  const kit = useBoundField(form, "kit");
  const obstacle = obstacleOf(subject);
  const report = () => navigation.replace("Report", { itemId: item.id, loanId: loan.id });
  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("inventory.movement.confirm.turn_in")}>
      {obstacle && <Notice tone="caution" message={t(`loans.turnInForm.refused.${obstacle}`)} />}
      <StuckSerial serial={wantedSerial(subject)} allowed={["on_hand", "issued", "fitted", "lost"]} />
      {isLent(item) && <WhatComesBack form={form} subject={subject} />}
      {isSerialized(item) && (
        <KitAnswerField serialId={loan?.serialId ?? (isUnrecorded(subject, values) && values.serialId)} {...kit} />
      )}
      {!isSerialized(item) && <HandOverQuantityField form={form} item={item} label={t("inventory.fields.quantity")} />}
      {!isLent(item) && !dead && <PartsBack form={form} subject={subject} />}
      <Condition form={form} subject={subject} />
      {asksNextDate(subject, values) && <NextDue form={form} item={item} quantity={Number(values.quantity)} />}
      <PersonAndJob
        type="turn_in"
        enrolls={isUnrecorded(subject, values) && !isUnlisted(subject, values)}
        namesJob={isLent(item) && !isUnrecorded(subject, values) && (!loan || !!loan.jobRef)}
        {...{ form, view, needsJob }}
      />
      {dead && (!isLent(item) || isUnrecorded(subject, values)) && (
        <Equipment form={form} view={view} value={equipmentOf(subject, values)} />
      )}
      {loan && !loan.isFitted && !review && (
        <Button compact variant="dangerPlain" icon="alert-triangle" label={t("loans.report.action")} onPress={report} />
      )}
    </HandOverPage>
  );
}

/** Params: `itemId`, and any of `loanId`, `wayBack`, `serialId`, `lotId` and `reviewId`. */
export const TurnInScreen = itemFormScreen({ titleKey: "inventory.types.turn_in", right: "turnIn", Form: TurnInForm });
