import { StyleSheet } from "react-native";
import { useIsSideways } from "../../hooks/useWindowKind";
import { Stack, SubmitButton } from "../Common";
import { Remaining } from "./Remaining";

/** The stock that will remain, over the button that moves it. On a phone on its side they share a row. */
export function MovementFooter({ form, item, preview, label }) {
  const isSideways = useIsSideways();
  const part = isSideways && styles.half;
  return (
    <Stack gap="sm" style={isSideways && styles.row}>
      <Stack style={part}>
        <Remaining item={item} preview={preview} />
      </Stack>
      <Stack gap="sm" style={part}>
        <SubmitButton form={form} icon="check" label={label} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" }, half: { flex: 1 } });
