import { Pill } from "../../components/Common";
import { t } from "../../i18n";

export function CountPill({ count: { state, unpostedCount, differenceCount, lineCount } }) {
  if (state === "open") return <Pill icon="edit-3" label={t("counts.states.open")} />;
  if (!lineCount) return <Pill tone="quiet" label={t("counts.states.givenUp")} />;
  if (unpostedCount)
    return <Pill tone="caution" icon="clock" label={t("counts.states.toPost", { count: unpostedCount })} />;
  const tone = differenceCount ? "quiet" : "good";
  return <Pill tone={tone} icon="check" label={t("counts.differences", { count: differenceCount })} />;
}
