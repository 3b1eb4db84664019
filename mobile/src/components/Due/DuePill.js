import { isPastDue, lastDayDueSoon } from "@benchstock/domain/dueDates.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { goodAndExpired, sumOfLots } from "@benchstock/domain/lots.js";
import { useSnapshot } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { earliestDue } from "../../queries/due";
import { formatDay } from "../../utils/dates";
import { formatQuantity } from "../../utils/quantities";
import { today } from "../../actions/today";
import { Pill } from "../Common";

/** A day that is further off than 30 days shows only with `always`. A `short` pill leaves the day out. */
export function DuePill({ dueOn, always, short, isLot }) {
  if (!dueOn) return null;
  const day = formatDay(dueOn);
  const [past, ahead] = isLot ? ["lots.expiredOn", "lots.goodUntil"] : ["due.overdue", "due.dueOn"];
  if (isPastDue({ dueOn }, today()))
    return <Pill tone="bad" icon="alert-triangle" label={t(short ? "due.filters.overdue" : past, { day })} />;
  const isSoon = dueOn <= lastDayDueSoon(today());
  return (
    (isSoon || always) && (
      <Pill tone={isSoon ? "caution" : "quiet"} icon="calendar" label={t(short ? "due.soon" : ahead, { day })} />
    )
  );
}

function SerialsDuePill({ item, short }) {
  return (
    <DuePill short={short} dueOn={useSnapshot(({ view }) => earliestDue([item, ...view.state.serialsOf(item.id)]))} />
  );
}

/** Says how much has expired, since the rest is good. */
function LotsDuePill({ item, short }) {
  const lotsIn = ({ view }) => view.state.lotsOf(item.id);
  const expired = useSnapshot((snapshot) => sumOfLots(goodAndExpired(lotsIn(snapshot), today()).expired));
  const dueOn = useSnapshot((snapshot) => earliestDue([item, ...lotsIn(snapshot)]));
  if (!expired) return <DuePill short={short} dueOn={dueOn} />;
  const quantity = formatQuantity(expired, item.unitOfIssue);
  return <Pill tone="bad" icon="alert-triangle" label={t("lots.expired", { quantity })} />;
}

/** An item shows the earliest day among its serials or its lots. */
export function ItemDuePill({ item, short }) {
  if (isSerialized(item)) return <SerialsDuePill item={item} short={short} />;
  if (item.quantityInLots) return <LotsDuePill item={item} short={short} />;
  return item.dueOn ? <DuePill dueOn={item.dueOn} short={short} /> : null;
}
