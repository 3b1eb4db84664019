import { PIN_LENGTH } from "@benchstock/domain/sharedDevices.js";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import { Icon, Row, Stack, Text, Touchable } from "../../components/Common";
import { themedStyles } from "../../context/theme";
import { useIsSideways } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { onPageKey } from "../../platform/pageKeys";
import { radius, size } from "../../styles/tokens";

const ERASE = "Backspace";
const ROWS = [[..."123"], [..."456"], [..."789"], [null, "0", ERASE]];
// A phone on its side has no height for four rows.
const LOW_ROWS = [[..."123456"], [..."7890", null, ERASE]];
const PLACES = Array.from({ length: PIN_LENGTH }, (_, at) => at);

function Key({ name, onPress }) {
  const styles = useStyles();
  if (!name) return <View style={styles.gap} />;
  const isErase = name === ERASE;
  return (
    <Touchable
      label={isErase ? t("shared.pin.erase") : name}
      style={[styles.key, !isErase && styles.digit]}
      onPress={() => onPress(name)}
    >
      {isErase ? (
        <Icon name="delete" size={28} />
      ) : (
        <Text variant="display" role={undefined} tone="accent">
          {name}
        </Text>
      )}
    </Touchable>
  );
}

/** Calls `onPin(pin)` at the last digit, and takes no key until that has resolved. */
export function PinPad({ onPin }) {
  const styles = useStyles();
  // Keys can come faster than the dots are drawn.
  const typed = useRef("");
  const rows = useIsSideways() ? LOW_ROWS : ROWS;
  const [count, setCount] = useState(0);

  function show(digits) {
    typed.current = digits;
    setCount(digits.length);
  }

  async function press(key) {
    if (typed.current.length === PIN_LENGTH) return;
    if (key === ERASE) return show(typed.current.slice(0, -1));
    if (!/^\d$/.test(key)) return;
    show(typed.current + key);
    if (typed.current.length < PIN_LENGTH) return;
    await onPin(typed.current);
    show("");
  }

  const hear = useEffectEvent(press);
  useEffect(() => onPageKey((key) => hear(key)), []);

  return (
    <Stack gap="sm" style={styles.pad}>
      <Row accessible role="img" aria-label={t("shared.pin.typed", { count, total: PIN_LENGTH })} style={styles.dots}>
        {PLACES.map((at) => (
          <View key={at} style={[styles.dot, at < count && styles.filled]} />
        ))}
      </Row>
      {rows.map((row) => (
        <Row key={row[1]} gap="sm">
          {row.map((name) => (
            <Key key={name} name={name} onPress={press} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { width: "100%", maxWidth: size.dialog, alignSelf: "center" },
  dots: { justifyContent: "center", paddingVertical: 10 },
  dot: { width: 20, height: 20, borderRadius: radius.round, borderWidth: 2, borderColor: colors.outline },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  gap: { flex: 1 },
  key: { flex: 1, minHeight: 68, alignItems: "center", justifyContent: "center", borderRadius: radius.control },
  digit: { backgroundColor: colors.tint },
}));
