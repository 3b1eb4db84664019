import { t } from "../../i18n";
import { describeKitEvent } from "../../utils/kits";
import { Text } from "../Common";

/** What one change did to a kit, in its item's history of edits. */
export function KitEvents({ events, more, note }) {
  return (
    <>
      {events.map((event, at) => (
        <Text key={at} variant="label">
          {describeKitEvent(event)}
        </Text>
      ))}
      {more > 0 && <Text>{t("kits.andMore", { count: more })}</Text>}
      {!!note && <Text selectable>{note}</Text>}
    </>
  );
}
