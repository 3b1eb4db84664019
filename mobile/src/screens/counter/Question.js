import { isLent } from "@benchstock/domain/items.js";
import { ErrorNotice, ListRow } from "../../components/Common";
import { ShortList } from "../../components/Inventory/ShortList";
import { LoanRow } from "../../components/Loans/LoanRow";
import { useOneTap } from "../../components/Loans/useOneTap";
import { t } from "../../i18n";
import { issuableAmong, issueOne } from "../../queries/counter/issuing";
import { withoutLine } from "../../queries/counter/list";
import { looseAmong, takeLoose } from "../../queries/counter/loose";
import { lostAmong, returnableAmong, returnOn } from "../../queries/counter/returning";
import { textOfLoan } from "../../queries/loans";
import { findOf } from "../../queries/toExplain";
import { QuestionCard } from "./LineCard";
import { factsOf, TargetRow } from "./TargetRow";

const CHOICE = { variant: "tinted", chevron: false };

/** A scan that could mean several things. It waits in the list, so that scanning can go on. */
export function Question({ counter, view, line: { id, among }, lines, isLate }) {
  const isIssue = counter.mode === "issue";
  const answer = (add, choice) => () => counter.take((list, context) => add(context, withoutLine(list, id), choice));
  const remove = () => counter.update((before) => withoutLine(before, id));
  const lost = !isIssue && lostAmong(view, among);
  const save = useOneTap();
  const isOneItem = among.every(({ itemId }) => itemId === among[0].itemId);
  const loose = isIssue ? [] : looseAmong(view, { lines }, among);
  const mayBeUnheardOf = !isIssue && isOneItem && isLent(view.item(among[0].itemId) ?? {});
  const list = { searchLabel: t("counter.question.search"), searchProps: counter.watch };
  const textOfTarget = ({ itemId, serialId }) => [view.item(itemId), factsOf(view.item(itemId), view.serial(serialId))];
  return (
    <QuestionCard
      title={t(`counter.question.${loose.length ? "issue" : counter.mode}`)}
      facts={isOneItem && view.item(among[0].itemId)?.nomenclature}
      error={isLate && t("counter.question.unanswered")}
      onRemove={remove}
    >
      {isIssue ? (
        <ShortList {...list} rows={issuableAmong(view, { lines }, among)} textOf={textOfTarget}>
          {(target) => (
            <TargetRow
              key={target.serialId ?? target.itemId}
              {...{ ...CHOICE, view, target }}
              onPress={answer(issueOne, [target])}
            />
          )}
        </ShortList>
      ) : (
        <ShortList {...list} rows={returnableAmong(view, { lines }, among)} textOf={textOfLoan}>
          {(loan) => (
            <LoanRow
              key={loan.id}
              {...{ ...CHOICE, view, loan }}
              title={isOneItem ? loan.holder : `${loan.holder} · ${loan.item.nomenclature}`}
              onPress={answer(returnOn, loan)}
            />
          )}
        </ShortList>
      )}
      {loose.length > 0 && (
        <ShortList {...list} rows={loose} textOf={textOfTarget}>
          {(target) => (
            <TargetRow
              key={target.serialId ?? target.itemId}
              {...{ ...CHOICE, view, target }}
              onPress={answer(takeLoose, target)}
            />
          )}
        </ShortList>
      )}
      {mayBeUnheardOf && (
        <ListRow
          {...CHOICE}
          icon="help-circle"
          title={t("loans.turnInForm.unrecorded")}
          onPress={answer(takeLoose, { itemId: among[0].itemId })}
        />
      )}
      {lost && (
        <ListRow
          {...CHOICE}
          icon="search"
          title={t("loans.turnInForm.lostOne")}
          onPress={() => save.run(findOf(lost), remove)}
        />
      )}
      <ErrorNotice error={save.error} />
    </QuestionCard>
  );
}
