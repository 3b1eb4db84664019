import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { submitChange } from "../../actions/queue";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { newId } from "../../platform/ids";
import { dayOf } from "../../utils/days";
import { dueAtOf, dueChoiceOf, endOfDay } from "../../utils/dueBack";
import { DayField, Dialog, ErrorNotice, ListRow } from "../Common";
import { FitLoanDialog } from "../Parts/FitLoanDialog";
import { DueBackField } from "./DueBackField";
import { LoanRow } from "./LoanRow";

/** A tap saves the new time. */
function DueChange({ view, loan }) {
  const change = useAction((dueAt) => submitChange({ kind: "loan.update", clientId: newId(), loanId: loan.id, dueAt }));
  const [isTooEarly, setTooEarly] = useState(false);

  function setDue(dueAt) {
    const isBeforeIssue = !!dueAt && dueAt < loan.since;
    setTooEarly(isBeforeIssue);
    if (!isBeforeIssue && dueAt !== loan.dueAt) change.run(dueAt);
  }

  return (
    <>
      <DueBackField
        value={dueChoiceOf(loan.dueAt, view.now())}
        onChange={(choice) => setDue(dueAtOf(choice, view.now()))}
      />
      <DayField
        label={t("loans.due.otherDay")}
        placeholder={t("common.choose")}
        value={loan.dueAt ? dayOf(new Date(loan.dueAt)) : ""}
        error={isTooEarly && t("loans.due.beforeIssue")}
        onChange={(day) => setDue(day ? endOfDay(day) : null)}
      />
      <ErrorNotice error={change.error} onRetry={change.retry} />
    </>
  );
}

/** All that can be done with a loan besides turning it in. */
export function LoanDialog({ view, loan, onClose }) {
  const navigation = useNavigation();
  const { id: loanId, item, itemId, serialId, personId } = loan;
  const [isFitting, setFitting] = useState(false);
  const may = (right) => can(view.actor, right, item.sectionId);
  const link = (screen, params) => ({
    variant: "tinted",
    onPress() {
      onClose();
      navigation.navigate(screen, params);
    },
  });
  if (isFitting) return <FitLoanDialog {...{ view, loan, onClose }} />;
  return (
    <Dialog title={item.nomenclature} onClose={onClose}>
      <LoanRow byHolder variant="bare" view={view} loan={loan} />
      {may("issue") && <DueChange view={view} loan={loan} />}
      {may("issue") && !!serialId && (
        <ListRow variant="tinted" icon="settings" title={t("parts.fitLoan.action")} onPress={() => setFitting(true)} />
      )}
      {may("turnIn") && (
        <ListRow icon="alert-triangle" title={t("loans.report.action")} {...link("Report", { itemId, loanId })} />
      )}
      {may("turnIn") && loan.since < item.countedAt && (
        <ListRow
          icon="clock"
          title={t("loans.alreadyBack.action")}
          {...link("TurnIn", { itemId, loanId, wayBack: "count" })}
        />
      )}
      <ListRow icon="user" title={t("loans.allOf", { name: loan.holder })} {...link("Person", { personId })} />
      <ListRow
        icon="package"
        title={t("loans.openItem")}
        {...link("ItemDetail", { itemId, ...(serialId && { serialId }) })}
      />
    </Dialog>
  );
}
