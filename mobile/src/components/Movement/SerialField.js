import { useState } from "react";
import { t } from "../../i18n";
import { Field, Notice, Stack, useBoundField } from "../Common";
import { serialFacts, serialText } from "../Inventory/SerialList";
import { ShortList } from "../Inventory/ShortList";
import { KitPill } from "../Kits/KitPill";
import { PickRow } from "./PickRow";

/** Chooses among the serials that can move. The one that the form opened with comes first, so that it is in view.
 * `other` is the `{id, title}` of one more choice. */
export function SerialField({ form, serials, whenNone, other }) {
  const { value, onChange, error } = useBoundField(form, "serialId");
  const label = t("inventory.movement.serial");
  const isPicked = ({ id }) => id === value;
  const [firstId] = useState(value);
  const rows = [...serials.filter(({ id }) => id === firstId), ...serials.filter(({ id }) => id !== firstId)];
  return (
    <Field label={label} error={error}>
      {!serials.length && !other && <Notice tone="caution" message={whenNone} />}
      <Stack gap="sm">
        <ShortList rows={rows} searchLabel={t("inventory.searchSerials")} textOf={serialText} isPinned={isPicked}>
          {(serial) => (
            <PickRow
              key={serial.id}
              title={serial.serialNumber}
              subtitle={serialFacts(serial)}
              trailing={<KitPill serial={serial} />}
              isPicked={isPicked(serial)}
              onPress={() => onChange(serial.id)}
            />
          )}
        </ShortList>
        {other && <PickRow title={other.title} isPicked={isPicked(other)} onPress={() => onChange(other.id)} />}
      </Stack>
    </Field>
  );
}
