import { isOverdue } from "@benchstock/domain/custody.js";
import { t } from "../../i18n";
import { formatAge } from "../../utils/dates";
import { describeDue } from "../../utils/dueBack";
import { amountOf, holderOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { asTickBox, Caption, ListRow, Pill, Row } from "../Common";
import { PendingPill } from "../Inventory/ItemPills";
import { KitPill } from "../Kits/KitPill";

export function OverduePill() {
  return <Pill tone="bad" icon="alert-circle" label={t("loans.overdue")} />;
}

/**
 * One loan of `queries/loans.js`. It is titled by its item or, `byHolder`, by who has it. Other props go to ListRow,
 * or to the row that `as` names.
 */
export function LoanRow({ view, loan, byHolder, as: Base = ListRow, ...props }) {
  const now = view.now();
  const since = t("loans.outSince", { age: formatAge(loan.since, Date.parse(now)) });
  const isLate = isOverdue(loan, now);
  return (
    <Base
      title={byHolder ? holderOf(loan) : loan.item.nomenclature}
      subtitle={joinFacts(amountOf(loan), loan.jobRef, !loan.isFitted && loan.equipment)}
      {...props}
    >
      <Caption tone={isLate ? "bad" : "quiet"}>{joinFacts(since, loan.dueAt && describeDue(loan.dueAt, now))}</Caption>
      <Row wrap gap="xs">
        {isLate && <OverduePill />}
        {!!loan.serial && <KitPill serial={loan.serial} />}
        <PendingPill row={loan} />
      </Row>
    </Base>
  );
}

/** A loan that is ticked unless it is among `keptIds`. `onChange` gets the new `keptIds`. */
export function LoanToTick({ view, loan, keptIds, onChange }) {
  const isTicked = !keptIds.includes(loan.id);
  const toggle = () => onChange(isTicked ? [...keptIds, loan.id] : keptIds.filter((id) => id !== loan.id));
  return (
    <LoanRow {...asTickBox(isTicked)} view={view} loan={loan} variant={isTicked ? "tinted" : "card"} onPress={toggle} />
  );
}
