import { t } from "../../i18n";
import { textOfLoan } from "../../queries/loans";
import { joinFacts } from "../../utils/quantities";
import { SmallButton } from "../Common";
import { ShortList } from "../Inventory/ShortList";
import { LoanRow } from "./LoanRow";

/** The loans that a tool on the shelf may be of. With `onClose`, each has a button that closes it. */
export function WhoseIsIt({ view, loans, onClose }) {
  const labelOf = ({ isFitted }) => t(isFitted ? "parts.cameOff" : "loans.explain.closeLoan");
  const buttonOf = (loan) => (
    <SmallButton
      label={labelOf(loan)}
      fullLabel={joinFacts(labelOf(loan), loan.holder, loan.item.nomenclature)}
      onPress={() => onClose(loan)}
    />
  );
  if (!loans.length) return null;
  return (
    <ShortList rows={loans} searchLabel={t("loans.searchHolders")} textOf={textOfLoan}>
      {(loan) => (
        <LoanRow key={loan.id} byHolder variant="bare" view={view} loan={loan} action={onClose && buttonOf(loan)} />
      )}
    </ShortList>
  );
}
