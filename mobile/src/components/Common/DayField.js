import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { useColors } from "../../context/theme";
import { t } from "../../i18n";
import { formatDate } from "../../utils/dates";
import { dayOf, startOfDay } from "../../utils/days";
import { Button, SmallButton } from "./Button";
import { Dialog } from "./Dialog";
import { Field } from "./Field";

/** Picks a day, such as `2026-07-02`, with the platform's calendar. */
export function DayField({ label, value, error, placeholder, onChange, style }) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = value ? formatDate(startOfDay(value)) : placeholder;
  const date = value ? startOfDay(value) : new Date();

  function pick(picked) {
    close();
    onChange(dayOf(picked));
  }

  const calendar = { mode: "date", value: date, onValueChange: (_, picked) => pick(picked), onDismiss: close };
  // Android's calendar is a dialog of its own. On iOS a tap on the day that is already marked reports nothing.
  const picker =
    Platform.OS === "android" ? (
      <DateTimePicker {...calendar} />
    ) : (
      <Dialog title={label} onClose={close} footer={<Button label={t("common.done")} onPress={() => pick(date)} />}>
        <DateTimePicker {...calendar} display="inline" themeVariant={colors.scheme} accentColor={colors.accent} />
      </Dialog>
    );
  return (
    <Field label={label} error={error} style={style}>
      <SmallButton icon="calendar" label={shown} aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} />
      {open && picker}
    </Field>
  );
}
