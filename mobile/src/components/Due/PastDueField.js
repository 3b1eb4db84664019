import { isPastDue } from "@benchstock/domain/dueDates.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { t } from "../../i18n";
import { earliestDue } from "../../queries/due";
import { formatDay } from "../../utils/dates";
import { today } from "../../actions/today";
import { CheckChip, Field, Notice, Row, useBoundField } from "../Common";

/** The day that an item, or the serial being issued, has passed; otherwise null. */
export function pastDueOn(item, serial) {
  const dueOn = earliestDue([item, serial]);
  return isPastDue({ dueOn }, today()) ? dueOn : null;
}

/**
 * The `pastDueOn` that an issue carries into the ledger. Throws unless the person has acknowledged that very day.
 * Only the form asks: by the time that the server hears of an issue, the thing has left the shelf.
 */
export function acknowledgedDay(item, serial, acknowledged) {
  const day = pastDueOn(item, serial);
  if (day && day !== acknowledged) throw invalidField("pastDueOn", t("due.mustAcknowledge"));
  return day ?? undefined;
}

/** Shows only for something overdue. `value` holds the day that was acknowledged, or is empty. */
export function PastDueCheck({ item, serial, value, error, onChange }) {
  const day = pastDueOn(item, serial);
  if (!day) return null;
  const { dueFor, lot } = serial?.dueOn === day ? serial : item;
  const isAcknowledged = value === day;
  return (
    <Field error={error}>
      <Notice
        tone="bad"
        message={t(lot ? "lots.warning" : `due.warnings.${dueFor ?? "other"}`, { lot, day: formatDay(day) })}
      />
      <Row>
        <CheckChip
          label={t("due.acknowledge")}
          selected={isAcknowledged}
          onPress={() => onChange(isAcknowledged ? "" : day)}
        />
      </Row>
    </Field>
  );
}

export const PastDueField = ({ form, ...props }) => <PastDueCheck {...useBoundField(form, "pastDueOn")} {...props} />;
