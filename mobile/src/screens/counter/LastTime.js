import { ListRow } from "../../components/Common";
import { t } from "../../i18n";
import { withLastTime } from "../../queries/counter/lastTime";
import { joinFacts } from "../../utils/quantities";

const NAMES_SHOWN = 4;

/** One tap lists what the chosen person drew before. */
export function LastTime({ counter, view, issues, jobRef }) {
  const names = [...new Set(issues.map(({ itemId }) => view.item(itemId).nomenclature))];
  const more = names.length > NAMES_SHOWN && t("counter.handover.more", { count: names.length - NAMES_SHOWN });
  return (
    <ListRow
      icon="repeat"
      title={t("counter.lastTime")}
      subtitle={joinFacts(...names.slice(0, NAMES_SHOWN), more, jobRef)}
      onPress={() => counter.take((list, context) => withLastTime(context, list))}
    />
  );
}
