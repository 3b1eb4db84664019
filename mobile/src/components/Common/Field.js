import { radius, size } from "../../styles/tokens";
import { Caption } from "./Caption";
import { useMarkedField } from "./FormScroll";
import { Stack } from "./Layout";
import { Text } from "./Text";

export const inputStyles = (colors) => ({
  input: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  compact: { minHeight: size.square, borderRadius: 16 },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
});

/** The label over an input, and its error or hint beneath. */
export function Field({ label, hint, error, children, style }) {
  const ref = useMarkedField(!!error);
  return (
    <Stack ref={ref} gap="xs" style={style}>
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {!!(error || hint) && (
        <Caption tone={error ? "bad" : "quiet"} role={error ? "alert" : undefined} aria-live="polite">
          {error || hint}
        </Caption>
      )}
    </Stack>
  );
}
