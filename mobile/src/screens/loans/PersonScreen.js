import { personWithId } from "@benchstock/domain/changes/people.js";
import { canSomewhere } from "@benchstock/domain/permissions.js";
import { useState } from "react";
import { submitChange } from "../../actions/queue";
import {
  Banner,
  Button,
  Card,
  CheckChip,
  ConfirmDialog,
  ErrorNotice,
  Page,
  Row,
  SmallButton,
  Text,
} from "../../components/Common";
import { MissingPage } from "../../components/Inventory/NotHere";
import { ShortList } from "../../components/Inventory/ShortList";
import { OpenLoanRow, useLoanDialog } from "../../components/Loans/OpenLoanRow";
import { ReportRow } from "../../components/Loans/ReportRow";
import { returnableLoans, TurnInAllDialog } from "../../components/Loans/TurnInAll";
import { useAction } from "../../hooks/useAction";
import { useMinute } from "../../hooks/useMinute";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { newId } from "../../platform/ids";
import { owedBy, passableLoans } from "../../queries/leaving";
import { textOfLoan } from "../../queries/loans";
import { joinFacts } from "../../utils/quantities";
import { PrintButton } from "../counter/PrintButton";
import { holdingsReceipt } from "../counter/receipts";
import { Clearance } from "./Clearance";
import { HasHeld } from "./HasHeld";
import { MergeDialog } from "./MergeDialog";
import { NameDialog } from "./NameDialog";

const setRetired = (person, isRetired) =>
  submitChange({ kind: "person.update", clientId: newId(), personId: person.id, isRetired });

function RetireDialog({ view, person, onClose }) {
  return (
    <ConfirmDialog
      danger
      title={t("leaving.retire.question", person)}
      message={t("leaving.retire.message")}
      confirmLabel={t("leaving.retire.confirm")}
      onConfirm={() => setRetired(person, true).then(onClose)}
      onCancel={onClose}
    >
      {owedBy(view, person).reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </ConfirmDialog>
  );
}

const DIALOGS = { rename: NameDialog, merge: MergeDialog, turnInAll: TurnInAllDialog, retire: RetireDialog };

function LeadActions({ view, person, owed, onOpen }) {
  const isRetired = !person.retiredAt;
  // Someone who still holds a tool is refused outright, so there is nothing to ask.
  const asksFirst = isRetired && owed.reports.length > 0 && !owed.loans.length;
  const retire = useAction(() => (asksFirst ? onOpen("retire") : setRetired(person, isRetired)));
  const mark = useAction(() =>
    submitChange({ kind: "person.update", clientId: newId(), personId: person.id, isShop: !person.isShop }),
  );
  const button = (name, icon, onPress) => (
    <SmallButton grows label={t(`loans.people.${name}`)} {...{ icon, onPress }} />
  );
  return (
    <>
      <Row wrap gap="sm">
        {button("rename", "edit-2", () => onOpen("rename"))}
        {view.people().length > 1 && button("merge", "git-merge", () => onOpen("merge"))}
        {isRetired ? button("retire", "user-minus", retire.run) : button("bringBack", "user-plus", retire.run)}
      </Row>
      {!person.userId && (
        <Row>
          <CheckChip label={t("parts.shops.mark")} selected={!!person.isShop} onPress={() => mark.run()} />
        </Row>
      )}
      <ErrorNotice error={retire.error} onRetry={retire.retry} />
      <ErrorNotice error={mark.error} onRetry={mark.retry} />
    </>
  );
}

/** What a person holds and has held. An entry that was merged leads to the one that stands for it. */
export function PersonScreen({ navigation, route }) {
  const view = useView();
  useMinute();
  const [opened, setOpened] = useState(null);
  const [loanDialog, openLoan] = useLoanDialog(view);
  const person = personWithId(view.state, route.params.personId);
  const title = t("loans.people.one");
  if (!person) return <MissingPage title={title} view={view} />;

  const owed = owedBy(view, person);
  const { loans, reports } = owed;
  const status = person.retiredAt ? t("loans.people.left") : t("loans.people.holds", { count: loans.length });
  const unsettled = reports.length > 0 && t("leaving.reports.count", { count: reports.length });
  const OpenedDialog = DIALOGS[opened];
  // Each tool that a shop sends back has its own next date.
  const footer = !person.isShop && returnableLoans(view, person.id).length > 1 && (
    <Button icon="corner-down-left" label={t("loans.all.action")} onPress={() => setOpened("turnInAll")} />
  );
  return (
    <Page title={title} footer={footer}>
      <Banner slim title={person.name} subtitle={joinFacts(person.isShop && t("parts.shops.one"), status, unsettled)} />
      {reports.length > 0 && (
        <Card title={t("leaving.reports.title")}>
          {reports.map((report) => (
            <ReportRow key={report.id} report={report} onPress={() => navigation.navigate("Incidents")} />
          ))}
        </Card>
      )}
      <Card title={t("loans.people.holdsNow")}>
        {!loans.length && <Text tone="quiet">{t("loans.empty.all")}</Text>}
        <ShortList rows={loans} searchLabel={t("loans.search")} textOf={textOfLoan}>
          {(loan) => <OpenLoanRow key={loan.id} variant="bare" view={view} loan={loan} onOpen={openLoan} />}
        </ShortList>
        {passableLoans(view, person.id).length > 0 && (
          <SmallButton
            icon="users"
            label={t("leaving.pass.action")}
            onPress={() => navigation.navigate("Pass", { personId: person.id })}
          />
        )}
        {owed.isClear && view.complete && <Clearance view={view} person={person} />}
        {loans.length > 0 && (
          <PrintButton
            compact
            label={t("counter.receipt.print")}
            documentOf={(device) => holdingsReceipt(person, device)}
          />
        )}
      </Card>
      {canSomewhere(view.actor, "managePeople") && <LeadActions {...{ view, person, owed }} onOpen={setOpened} />}
      <HasHeld {...{ view, person, reports }} onOpen={({ itemId }) => navigation.navigate("ItemDetail", { itemId })} />
      {loanDialog}
      {OpenedDialog && <OpenedDialog view={view} person={person} onClose={() => setOpened(null)} />}
    </Page>
  );
}
