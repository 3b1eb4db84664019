import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { addQuantities, readingsOfQuantity } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import { useBoundField } from "../../components/Common";
import { PastDueField } from "../../components/Due/PastDueField";
import { itemFormScreen } from "../../components/Inventory/formScreen";
import { DueBackField } from "../../components/Loans/DueBackField";
import { PersonAndJob, StuckSerial } from "../../components/Loans/HandOverFields";
import { StillAway } from "../../components/Loans/StillAway";
import { LotField } from "../../components/Lots/LotChoice";
import { HandOverQuantityField } from "../../components/Movement/QuantityField";
import { SerialField } from "../../components/Movement/SerialField";
import { RepeatLastIssue } from "../../components/Movement/Shortcuts";
import { EquipmentField } from "../../components/Parts/EquipmentField";
import { Exchange, FateChips } from "../../components/Parts/FateFields";
import { RequestButton } from "../../components/Requests/RequestButton";
import { attemptOf } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { numbersFittedTo } from "../../queries/issueTerms";
import { dateOfIssue, lotChoices } from "../../queries/lots";
import { isUndone } from "../../queries/undo";
import { HandOverPage, useHandOverForm } from "./HandOverPage";
import { wantedSerial } from "./handOverValues";
import { asksAboutDate, changesOf, issuableSerials, openingValues, schema, termsOf, toChange } from "./issueForm";

/** Whether the issue comes back, what it is for, and whether another comes back in its place. */
function Terms({ form, subject: { view, item, review }, terms }) {
  const onChange = (values) => Object.entries(values).forEach(([name, value]) => form.setValue(name, value));
  const [equipment, due] = [useBoundField(form, "equipment"), useBoundField(form, "due")];
  const [number, fault] = [useBoundField(form, "serialNumber"), useBoundField(form, "fault")];
  const fittedNumbers = terms.exchanges ? numbersFittedTo(view, item, terms.equipment) : [];
  return (
    <>
      <FateChips {...{ item, terms, onChange }} />
      {terms.lends && <DueBackField {...due} value={terms.due} />}
      <EquipmentField {...equipment} view={view} isNeeded={terms.fitted} value={terms.equipment} />
      {!review && <Exchange {...{ item, terms, fittedNumbers, number, fault, onChange }} />}
    </>
  );
}

function IssueForm(subject) {
  const { view, item } = subject;
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange, changesOf });
  const { form } = handOver;
  const values = useFormValues(form);
  const { serialId } = values;
  const terms = termsOf(subject, values);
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
    <HandOverPage
      {...subject}
      {...handOver}
      confirmLabel={t(terms.exchanges ? "parts.exchange.confirm" : "inventory.movement.confirm.issue")}
      photoLabel={terms.exchanges ? t("parts.exchange.photo") : undefined}
    >
      <StuckSerial serial={wanted} allowed={["on_hand", "lost"]} />
      {isShort && (
        <StillAway
          {...{ view, item }}
          serial={wanted}
          at={attemptOf(subject.review)?.occurredAt}
          onFreed={() => wanted && form.setValue("serialId", wanted.id)}
        />
      )}
      {last && !subject.review && <RepeatLastIssue item={item} last={last} onFill={fill} />}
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
      {asksAboutDate(subject, terms) && <PastDueField form={form} item={dated} serial={view.serial(serialId)} />}
      <PersonAndJob
        type="issue"
        enrolls={terms.lends}
        needsJob={isLent(item) && !(terms.toShop && terms.lends)}
        {...{ form, view }}
      />
      <Terms {...{ form, subject, terms }} />
    </HandOverPage>
  );
}

/** Params: `itemId`, and any of `serialId`, `lotId` and `reviewId`. */
export const IssueScreen = itemFormScreen({ titleKey: "inventory.types.issue", right: "issue", Form: IssueForm });
