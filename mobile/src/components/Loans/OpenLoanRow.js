import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { t } from "../../i18n";
import { loanWithId } from "../../queries/loans";
import { space } from "../../styles/tokens";
import { amountOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { SmallButton } from "../Common";
import { LoanDialog } from "./LoanDialog";
import { LoanRow } from "./LoanRow";

/** `[dialog, open(loan)]`. The dialog follows its loan, and closes with it. */
export function useLoanDialog(view) {
  const [id, setId] = useState(null);
  const loan = loanWithId(view, id);
  const open = useCallback((chosen) => setId(chosen.id), []);
  return [loan && <LoanDialog view={view} loan={loan} onClose={() => setId(null)} />, open];
}

/** `{label, fullLabel, onPress}` of the button that opens a loan's turn-in; nothing for someone who may not. */
export function turnInAction(navigation, { actor }, loan) {
  if (!can(actor, "turnIn", loan.item.sectionId)) return null;
  return {
    label: t("loans.turnIn"),
    fullLabel: joinFacts(t("loans.turnIn"), loan.item.nomenclature, amountOf(loan), loan.holder),
    onPress: () => navigation.navigate("TurnIn", { itemId: loan.itemId, loanId: loan.id }),
  };
}

/** A loan with its Turn in button. A press on the rest calls `onOpen(loan)`. */
export function OpenLoanRow({ onOpen, ...row }) {
  const turnIn = turnInAction(useNavigation(), row.view, row.loan);
  return (
    <LoanRow
      {...row}
      onPress={() => onOpen(row.loan)}
      action={turnIn && <SmallButton style={{ marginLeft: space.sm }} {...turnIn} />}
    />
  );
}
