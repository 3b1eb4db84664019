import {
  earliestDateOf,
  idOfSeparateItem,
  offeredDestinationId,
  sameStockIn,
  twinsOf,
} from "@benchstock/domain/changes/destination.js";
import { t } from "../../i18n";
import { formatDay } from "../../utils/dates";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { Field, Notice, Stack, useBoundField } from "../Common";
import { PickRow } from "../Movement/PickRow";

/** The value of the form's `joins` for a new item. Otherwise it is an item's id, or empty for the one offered. */
const NEW_ITEM = "new";

/** The `joins` that corrects a refused transfer as it was meant. */
export const joinsOfAttempt = (view, { toItemId }) => (!toItemId ? "" : view.item(toItemId) ? toItemId : NEW_ITEM);

/** Where the form's values send the stock: its `toItemId`, the `matches` to choose from, and the `joined` one, if any. */
export function destinationOfForm({ view, item, attempt, clientId }, { toSectionId, joins }) {
  if (!toSectionId) return { matches: [] };
  const staysInSection = toSectionId === item.sectionId;
  const matches = staysInSection ? twinsOf(view.state, item) : sameStockIn(view.state, item, toSectionId);
  const joined = joins === NEW_ITEM ? undefined : (matches.find(({ id }) => id === joins) ?? matches[0]);
  if (joined) return { matches, joined, toItemId: joined.id, staysInSection };
  // A corrected transfer makes the item that it first meant to, so that what was queued for that can be resent too.
  const meant = attempt?.toSectionId === toSectionId && !view.item(attempt.toItemId) && attempt.toItemId;
  const change = { toSectionId, clientId };
  const newId = matches.length ? idOfSeparateItem(change) : offeredDestinationId(view.state, item, change);
  return { matches, toItemId: meant || newId };
}

/** Says which date will stand, where the two differ. `sent` has the date that the stock leaves with. */
function DateNotice({ sent, joined, serial }) {
  const [own, there] = [earliestDateOf(sent, serial), earliestDateOf(joined)];
  if (own?.dueOn === there?.dueOn) return null;
  const earliest = earliestDateOf(own, there);
  const text = earliest.dueOn === there?.dueOn ? "takes" : serial ? "serialKeeps" : "brings";
  return (
    <Notice tone="caution" icon="calendar" message={t(`transfer.dates.${text}`, { day: formatDay(earliest.dueOn) })} />
  );
}

/** Takes what destinationOfForm gives. With a match, the person chooses between it and a new item. */
export function TransferDestination({ form, matches, joined, toItemId, staysInSection, sent, serial }) {
  const { onChange } = useBoundField(form, "joins");
  if (!toItemId) return null;
  if (!matches.length) return <Notice icon="map-pin" message={t("transfer.makesItem")} />;
  const factsOf = ({ shopName, partNumber, quantity, unitOfIssue, location, dueOn }) =>
    joinFacts(
      t("inventory.movement.now", { quantity: formatQuantity(quantity, unitOfIssue) }),
      shopName,
      partNumber,
      location && t("inventory.binNamed", { location }),
      dueOn && t("due.dueOn", { day: formatDay(dueOn) }),
    );
  return (
    <Field label={t("transfer.joins")}>
      <Stack gap="sm" role="radiogroup" aria-label={t("transfer.joins")}>
        {matches.map((match) => (
          <PickRow
            key={match.id}
            title={match.nomenclature}
            subtitle={factsOf(match)}
            isPicked={match.id === joined?.id}
            onPress={() => onChange(match.id)}
          />
        ))}
        {!staysInSection && (
          <PickRow
            title={t("transfer.newItem")}
            subtitle={t("transfer.newItemHint")}
            isPicked={!joined}
            onPress={() => onChange(NEW_ITEM)}
          />
        )}
        {joined && <DateNotice {...{ sent, joined, serial }} />}
      </Stack>
    </Field>
  );
}
