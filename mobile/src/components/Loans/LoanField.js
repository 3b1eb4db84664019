import { useState } from "react";
import { t } from "../../i18n";
import { textOfLoan } from "../../queries/loans";
import { Button, Field, Notice, Stack, useBoundField } from "../Common";
import { ShortList } from "../Inventory/ShortList";
import { PickRow } from "../Movement/PickRow";
import { LoanRow } from "./LoanRow";

export const NO_LOAN = "none";
const LISTED_WHOLE = 3;

/**
 * Chooses the form's `loanId` among an item's open `loans`. `noLoan` is the row, if any, that gives NO_LOAN. A long list
 * folds up to what is chosen, which keeps that and the fields below it in view. `onPick` gets the loan.
 */
export function LoanField({ form, view, loans, label, noLoan, onPick }) {
  const { value, onChange, error } = useBoundField(form, "loanId");
  const [isUnfolded, setUnfolded] = useState(false);
  const chosen = loans.find(({ id }) => id === value);
  const isFolded = loans.length > LISTED_WHOLE && !isUnfolded && (!!chosen || value === NO_LOAN);
  const hasClosed = !chosen && !!view.state.loan(value)?.deletedAt && !form.api.state.isSubmitted;

  function pick(loan) {
    setUnfolded(false);
    onChange(loan?.id ?? NO_LOAN);
    onPick?.(loan);
  }

  const rowOf = (loan) => (
    <LoanRow
      key={loan.id}
      byHolder
      as={PickRow}
      isPicked={loan === chosen}
      onPress={() => pick(loan)}
      {...{ view, loan }}
    />
  );
  return (
    <Field label={label} error={error}>
      <Stack gap="sm">
        {hasClosed && <Notice tone="caution" message={t("loans.turnInForm.closedMeanwhile")} />}
        {isFolded ? (
          chosen && rowOf(chosen)
        ) : (
          <ShortList
            rows={loans}
            searchLabel={t("loans.searchHolders")}
            textOf={textOfLoan}
            isPinned={(loan) => loan === chosen}
          >
            {rowOf}
          </ShortList>
        )}
        {noLoan && !(isFolded && chosen) && <PickRow {...noLoan} isPicked={value === NO_LOAN} onPress={() => pick()} />}
        {isFolded && (
          <Button
            compact
            variant="plain"
            label={t("loans.otherLoans", { count: loans.length })}
            onPress={() => setUnfolded(true)}
          />
        )}
      </Stack>
    </Field>
  );
}
