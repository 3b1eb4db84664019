import { quantityOwned } from "@benchstock/domain/custody.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { today } from "../../actions/today";
import { t } from "../../i18n";
import { UNREADABLE_DAY } from "../../utils/days";
import { Caption, DayField, Stack } from "../Common";

/** The `nextDueOn` of a turn-in, from the field's value. Throws for a day that has come already. */
export function nextDueOf(day) {
  if (day === UNREADABLE_DAY) throw invalidField("nextDueOn", t("common.notADay"));
  if (day && day <= today()) throw invalidField("nextDueOn", t("parts.shops.dateNotAhead"));
  return day || undefined;
}

/** Asks when a tool that is back from an outside shop is next due. Tools with no serials share one date. */
export function NextDueField({ item, quantity, onChange, ...field }) {
  const count = quantityOwned(item);
  const isShared = !isSerialized(item) && count > quantity;
  return (
    <Stack gap="xs">
      <DayField
        {...field}
        label={t("parts.shops.nextDue")}
        placeholder={t("common.choose")}
        onChange={(day = "") => onChange(day)}
        onUnreadable={() => onChange(UNREADABLE_DAY)}
      />
      <Caption tone={isShared ? "caution" : "quiet"}>
        {t(isShared ? "parts.shops.nextDueOfAll" : "parts.shops.nextDueHint", { count })}
      </Caption>
    </Stack>
  );
}
