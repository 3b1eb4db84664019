import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { addQuantities, readingsOfQuantity } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBoundField } from "../../components/Common";
import { acknowledgedDay, PastDueField } from "../../components/Due/PastDueField";
import { DueBackField } from "../../components/Loans/DueBackField";
import { PersonAndJob, StuckSerial } from "../../components/Loans/HandOverFields";
import { StillAway } from "../../components/Loans/StillAway";
import { LotField } from "../../components/Lots/LotChoice";
import { HandOverQuantityField } from "../../components/Movement/QuantityField";
import { SerialField } from "../../components/Movement/SerialField";
import { RepeatLastIssue } from "../../components/Movement/Shortcuts";
import { RequestButton } from "../../components/Requests/RequestButton";
import { attemptOf } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { serialsOnHand } from "../../queries/loans";
import { dateOfIssue, lotChoices, lotFieldsOf, lotIdOf } from "../../queries/lots";
import { personFields, rosterNameOf } from "../../queries/people";
import { isUndone } from "../../queries/undo";
import { dueAtOf, dueChoiceOf, USUAL_DUE_CHOICE } from "../../utils/dueBack";
import { HandOverPage, itemFormScreen, useHandOverForm } from "./HandOverPage";
import { handOverSchema, openingSerialId, typedValues, wantedSerial } from "./handOverValues";

const schema = handOverSchema("due", "pastDueOn", "lotId");

/** A refused issue may be of a serial that a count has missed since, and so explain that. */
function issuableSerials(subject) {
  const wanted = wantedSerial(subject);
  const wasMissed = wanted?.status === "lost" && wanted.missedAt > attemptOf(subject.review)?.occurredAt;
  return [...(wasMissed ? [wanted] : []), ...serialsOnHand(subject.view, subject.item.id)];
}

/** The member whom a refused issue was to. Whoever corrects it may not be that member. */
function memberOf({ review }) {
  const { toUserId, toFrom } = attemptOf(review) ?? {};
  return toUserId ? { userId: toUserId, displayName: toFrom } : undefined;
}

function recipientOf(subject, name) {
  const asRefused = personFields(subject.view, name, memberOf(subject));
  return asRefused.toUserId ? asRefused : personFields(subject.view, name);
}

function openingValues(subject) {
  const { view, item, review } = subject;
  const attempt = attemptOf(review);
  return {
    ...typedValues(item, attempt),
    ...(memberOf(subject) && { toFrom: rosterNameOf(view, memberOf(subject)) }),
    serialId: openingSerialId(subject, issuableSerials(subject)),
    pastDueOn: "",
    lotId: lotIdOf(attempt),
    due: attempt ? dueChoiceOf(attempt.dueAt, view.now()) : USUAL_DUE_CHOICE,
  };
}

const toChange = ({ view, item, review }, { quantity, serialId, toFrom, jobRef, note, due, pastDueOn, lotId }) => ({
  ...{ kind: "transaction", type: "issue", itemId: item.id, jobRef, note },
  ...recipientOf({ view, review }, toFrom),
  ...(isSerialized(item) ? { serialId: serialId || undefined, quantity: 1 } : { quantity }),
  ...(isLent(item) && { dueAt: dueAtOf(due, view.now()) }),
  ...lotFieldsOf(view, item, lotId),
  // What is corrected has already left the shelf, whatever its date.
  pastDueOn: review
    ? attemptOf(review).pastDueOn
    : acknowledgedDay(dateOfIssue(view, item, lotId, quantity), view.serial(serialId), pastDueOn),
});

const DueBack = ({ form }) => <DueBackField {...useBoundField(form, "due")} />;

function IssueForm(subject) {
  const { t } = useTranslation();
  const { view, item } = subject;
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange });
  const { form } = handOver;
  const values = useFormValues(form);
  const { serialId } = values;
  const wanted = wantedSerial(subject);
  const isAway = !!wanted && wanted.status !== "on_hand" && serialId !== wanted.id;
  const isShort = isAway || (isLent(item) && handOver.preview(values)?.refusal?.code === "insufficient_stock");
  const dated = dateOfIssue(view, item, values.lotId, readingsOfQuantity(values.quantity)[0]);
  const lacking = addQuantities(readingsOfQuantity(values.quantity)[0] ?? 0, -item.quantity);
  const [last] = useState(() =>
    view.transactionsOf(item.id).find((line) => line.type === "issue" && !line.undoes && !isUndone(view, line)),
  );
  const fill = (values) => Object.entries(values).forEach(([name, value]) => form.setValue(name, String(value ?? "")));
  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("inventory.movement.confirm.issue")}>
      <StuckSerial serial={wanted} allowed={["on_hand", "lost"]} />
      {isShort && (
        <StillAway
          {...{ view, item }}
          serial={wanted}
          at={attemptOf(subject.review)?.occurredAt}
          onFreed={() => wanted && form.setValue("serialId", wanted.id)}
        />
      )}
      {last && <RepeatLastIssue item={item} last={last} onFill={fill} />}
      {isSerialized(item) ? (
        <SerialField
          form={form}
          serials={issuableSerials(subject)}
          whenNone={t("inventory.movement.noSerials.issue")}
        />
      ) : (
        <HandOverQuantityField form={form} item={item} label={t("inventory.fields.quantity")} />
      )}
      {lacking > 0 && !subject.review && (
        <RequestButton compact wanted={{ itemId: item.id, quantity: lacking, jobRef: values.jobRef }} />
      )}
      <LotField form={form} item={item} choices={lotChoices(view, item)} />
      {!subject.review && <PastDueField form={form} item={dated} serial={view.serial(serialId)} />}
      <PersonAndJob type="issue" enrolls={isLent(item)} {...{ form, view, item }} />
      {isLent(item) && <DueBack form={form} />}
    </HandOverPage>
  );
}

/** Params: `itemId`, and any of `serialId` and `reviewId`. */
export const IssueScreen = itemFormScreen({ titleKey: "inventory.types.issue", right: "issue", Form: IssueForm });
