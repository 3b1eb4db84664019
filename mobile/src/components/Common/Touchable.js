import { Pressable, StyleSheet } from "react-native";
import { useSteadyCallback } from "../../hooks/useSteadyCallback";
import { size } from "../../styles/tokens";

/** The base of every control: a role, room for a thumb, and a visible press. */
export function Touchable({ role = "button", label, disabled, style, onPress, ...props }) {
  // The web's Pressable takes up a new handler only after it is drawn. A reused row would act on its last item till then.
  const press = useSteadyCallback(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && press}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.6 },
});
