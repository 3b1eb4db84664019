import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button, SmallButton, Stack, Text } from "../../components/Common";
import { OpenLoanRow, useLoanDialog } from "../../components/Loans/OpenLoanRow";
import { returnableLoans, TurnInAllDialog } from "../../components/Loans/TurnInAll";
import { t } from "../../i18n";
import { loansOfPerson } from "../../queries/loans";
import { ownEntry } from "../../queries/people";
import { space } from "../../styles/tokens";
import { PartHeading } from "./PartHeading";

const SHOWN = 6;

/** What the user holds, in every section. Only a maintainer is told of holding nothing. */
export function MyTools({ view }) {
  const { navigate } = useNavigation();
  const [loanDialog, openLoan] = useLoanDialog(view);
  const [isTurningIn, setTurningIn] = useState(false);
  const person = ownEntry(view);
  const loans = person ? loansOfPerson(view, person.id) : [];
  if (!loans.length && !isTurningIn && view.actor.role !== "maintainer") return null;
  return (
    <Stack gap="sm">
      <PartHeading title={t("loans.people.myTools")}>
        {loans.length > 1 && returnableLoans(view, person.id).length > 1 && (
          <SmallButton label={t("loans.all.action")} onPress={() => setTurningIn(true)} />
        )}
      </PartHeading>
      {!loans.length && (
        <Text tone="quiet" style={{ paddingLeft: space.xs }}>
          {t("dashboard.noTools")}
        </Text>
      )}
      {loans.slice(0, SHOWN).map((loan) => (
        <OpenLoanRow key={loan.id} view={view} loan={loan} onOpen={openLoan} />
      ))}
      {loans.length > SHOWN && (
        <Button
          compact
          variant="plain"
          label={t("dashboard.allTools", { count: loans.length })}
          onPress={() => navigate("Person", { personId: person.id })}
        />
      )}
      {loanDialog}
      {isTurningIn && <TurnInAllDialog view={view} person={person} onClose={() => setTurningIn(false)} />}
    </Stack>
  );
}
