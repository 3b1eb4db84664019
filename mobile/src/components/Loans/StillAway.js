import { t } from "../../i18n";
import { asBackBy, findOf, loansToFree, lostReportOf } from "../../queries/toExplain";
import { turnInOf } from "../../utils/loans";
import { ErrorNotice, Notice, Stack } from "../Common";
import { useOneTap } from "./useOneTap";
import { WhoseIsIt } from "./WhoseIsIt";

/**
 * For a tool that is in someone's hand while the record has none to give. It may be the one that was lost. If this
 * corrects a change that was refused `at` a time, it may also be one that had been put back with no turn-in.
 */
export function StillAway({ view, item, serial, at, onFreed }) {
  const save = useOneTap();
  const target = { itemId: item.id, serialId: serial?.id };
  const lost = lostReportOf(view, target);
  const loans = at ? loansToFree(view, target, at) : [];
  const backBy = at && asBackBy(at);
  const find = { label: t("loans.explain.found"), onPress: () => save.run(findOf(lost, backBy), onFreed) };
  if (!lost && !loans.length) return null;
  return (
    <Stack gap="sm">
      {lost && <Notice tone="caution" message={t("loans.explain.isLost")} action={find} />}
      {loans.length > 0 && <Notice tone="caution" message={t("loans.explain.wasOut")} />}
      <WhoseIsIt
        {...{ view, loans }}
        onClose={(loan) => save.run(turnInOf(loan, { quantity: 1, ...backBy }), onFreed)}
      />
      <ErrorNotice error={save.error} />
    </Stack>
  );
}
