import { useTranslation } from "react-i18next";
import { Field, Notice, Stack, useBoundField } from "../Common";
import { serialFacts, serialText } from "../Inventory/SerialList";
import { ShortList } from "../Inventory/ShortList";
import { PickRow } from "./PickRow";

/** Chooses among the serials that can move. `onPick` gets the serial. */
export function SerialField({ form, serials, whenNone, onPick }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField(form, "serialId");
  const label = t("inventory.movement.serial");
  const isPicked = ({ id }) => id === value;
  return (
    <Field label={label} error={error}>
      {!serials.length && <Notice tone="caution" message={whenNone} />}
      <Stack gap="sm">
        <ShortList rows={serials} searchLabel={t("inventory.searchSerials")} textOf={serialText} isPinned={isPicked}>
          {(serial) => (
            <PickRow
              key={serial.id}
              title={serial.serialNumber}
              subtitle={serialFacts(serial)}
              isPicked={isPicked(serial)}
              onPress={() => (onPick ? onPick(serial) : onChange(serial.id))}
            />
          )}
        </ShortList>
      </Stack>
    </Field>
  );
}
