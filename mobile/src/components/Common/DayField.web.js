import { useColors } from "../../context/theme";
import { fonts, space } from "../../styles/tokens";
import { Field, inputStyles } from "./Field";

/** Picks a day, such as `2026-07-02`, with the browser's date input. */
export function DayField({ label, value = "", error, onChange, style }) {
  const colors = useColors();
  const { input, compact, invalid } = inputStyles(colors);
  const text = { color: colors.text, colorScheme: colors.scheme, fontFamily: fonts.body, fontSize: 16 };
  const box = { boxSizing: "border-box", width: "100%", borderStyle: "solid", paddingInline: space.sm };
  return (
    <Field label={label} error={error} style={style}>
      <input
        type="date"
        max="9998-12-31"
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        onChange={({ target }) => onChange(target.value || undefined)}
        style={{ ...input, ...compact, ...text, ...box, ...(error && invalid) }}
      />
    </Field>
  );
}
