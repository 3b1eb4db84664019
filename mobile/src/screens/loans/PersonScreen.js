import { personWithId } from "@benchstock/domain/changes/people.js";
import { canSomewhere } from "@benchstock/domain/permissions.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { submitChange } from "../../actions/queue";
import { Banner, Button, Card, ErrorNotice, Page, Row, Text } from "../../components/Common";
import { MissingPage } from "../../components/Inventory/NotHere";
import { ShortList } from "../../components/Inventory/ShortList";
import { OpenLoanRow, useLoanDialog } from "../../components/Loans/OpenLoanRow";
import { returnableLoans, TurnInAllDialog } from "../../components/Loans/TurnInAll";
import { useAction } from "../../hooks/useAction";
import { useMinute } from "../../hooks/useMinute";
import { useView } from "../../hooks/useSnapshot";
import { newId } from "../../platform/ids";
import { loansOfPerson, textOfLoan } from "../../queries/loans";
import { PrintButton } from "../counter/PrintButton";
import { holdingsReceipt } from "../counter/receipts";
import { HasHeld } from "./HasHeld";
import { MergeDialog } from "./MergeDialog";
import { NameDialog } from "./NameDialog";

const DIALOGS = { rename: NameDialog, merge: MergeDialog, turnInAll: TurnInAllDialog };

function LeadActions({ view, person, onOpen }) {
  const { t } = useTranslation();
  const isRetired = !person.retiredAt;
  const retire = useAction(() =>
    submitChange({ kind: "person.update", clientId: newId(), personId: person.id, isRetired }),
  );
  const button = (name, icon, onPress) => (
    <Button
      compact
      variant="secondary"
      style={{ flexGrow: 1 }}
      label={t(`loans.people.${name}`)}
      {...{ icon, onPress }}
    />
  );
  return (
    <>
      <Row wrap gap="sm">
        {button("rename", "edit-2", () => onOpen("rename"))}
        {view.people().length > 1 && button("merge", "git-merge", () => onOpen("merge"))}
        {isRetired ? button("retire", "user-minus", retire.run) : button("bringBack", "user-plus", retire.run)}
      </Row>
      <ErrorNotice error={retire.error} onRetry={retire.retry} />
    </>
  );
}

/** What a person holds and has held. An entry that was merged leads to the one that stands for it. */
export function PersonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const view = useView();
  useMinute();
  const [opened, setOpened] = useState(null);
  const [loanDialog, openLoan] = useLoanDialog(view);
  const person = personWithId(view.state, route.params.personId);
  const title = t("loans.people.one");
  if (!person) return <MissingPage title={title} view={view} />;

  const loans = loansOfPerson(view, person.id);
  const status = person.retiredAt ? t("loans.people.left") : t("loans.people.holds", { count: loans.length });
  const OpenedDialog = DIALOGS[opened];
  const footer = returnableLoans(view, person.id).length > 1 && (
    <Button icon="corner-down-left" label={t("loans.all.action")} onPress={() => setOpened("turnInAll")} />
  );
  return (
    <Page title={title} footer={footer}>
      <Banner slim title={person.name} subtitle={status} />
      {canSomewhere(view.actor, "managePeople") && <LeadActions view={view} person={person} onOpen={setOpened} />}
      <Card title={t("loans.people.holdsNow")}>
        {!loans.length && <Text tone="quiet">{t("loans.empty.all")}</Text>}
        <ShortList rows={loans} searchLabel={t("loans.search")} textOf={textOfLoan}>
          {(loan) => <OpenLoanRow key={loan.id} variant="bare" view={view} loan={loan} onOpen={openLoan} />}
        </ShortList>
        {loans.length > 0 && (
          <PrintButton
            compact
            label={t("counter.receipt.print")}
            documentOf={(device) => holdingsReceipt(person, device)}
          />
        )}
      </Card>
      <HasHeld view={view} person={person} onOpen={({ itemId }) => navigation.navigate("ItemDetail", { itemId })} />
      {loanDialog}
      {OpenedDialog && <OpenedDialog view={view} person={person} onClose={() => setOpened(null)} />}
    </Page>
  );
}
