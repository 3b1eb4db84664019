import { isPastDue, lastDayDueSoon } from "@benchstock/domain/dueDates.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { useTranslation } from "react-i18next";
import { useSnapshot } from "../../hooks/useSnapshot";
import { earliestDue } from "../../queries/due";
import { formatDay } from "../../utils/dates";
import { today } from "../../actions/today";
import { Pill } from "../Common";

/** A day that is further off than 30 days shows only with `always`. A `short` pill leaves the day out. */
export function DuePill({ dueOn, always, short }) {
  const { t } = useTranslation();
  if (!dueOn) return null;
  const day = formatDay(dueOn);
  if (isPastDue({ dueOn }, today()))
    return <Pill tone="bad" icon="alert-triangle" label={t(short ? "due.filters.overdue" : "due.overdue", { day })} />;
  const isSoon = dueOn <= lastDayDueSoon(today());
  return (
    (isSoon || always) && (
      <Pill tone={isSoon ? "caution" : "quiet"} icon="calendar" label={t(short ? "due.soon" : "due.dueOn", { day })} />
    )
  );
}

function SerialsDuePill({ item, short }) {
  return (
    <DuePill short={short} dueOn={useSnapshot(({ view }) => earliestDue([item, ...view.state.serialsOf(item.id)]))} />
  );
}

/** A serialized item shows the earliest day among its serials. */
export const ItemDuePill = ({ item, short }) =>
  isSerialized(item) ? <SerialsDuePill item={item} short={short} /> : <DuePill dueOn={item.dueOn} short={short} />;
