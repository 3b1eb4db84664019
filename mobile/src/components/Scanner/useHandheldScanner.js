import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { createKeystrokeLog } from "../../utils/keystrokes";

const LOOK_FOR_FOCUS_MS = 300;
const IDLE_MS = 2000;

/** A phone gives keys only to a text field, so this unseen one holds the focus whenever no other does. */
function Catcher({ ref, onScan }) {
  const isFocused = useIsFocused();
  const heard = useRef({ length: 0, taken: 0, at: 0 });

  useEffect(() => {
    if (!isFocused) return;
    function tend() {
      if (!TextInput.State.currentlyFocusedInput()) ref.current?.focus();
      // Clearing it straight after a scan could take the start of the next one with it.
      if (!heard.current.length || Date.now() - heard.current.at < IDLE_MS) return;
      ref.current?.clear();
      heard.current = { length: 0, taken: 0, at: 0 };
    }
    const timer = setInterval(tend, LOOK_FOR_FOCUS_MS);
    return () => clearInterval(timer);
  }, [isFocused, ref]);

  function submit({ nativeEvent: { text } }) {
    const payload = text.slice(heard.current.taken);
    heard.current = { length: text.length, taken: text.length, at: Date.now() };
    if (payload.trim()) onScan(payload);
  }

  return (
    <TextInput
      ref={ref}
      testID="handheld-scanner"
      aria-hidden
      autoFocus
      caretHidden
      autoCapitalize="none"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={styles.unseen}
      onChangeText={({ length }) => Object.assign(heard.current, { length, at: Date.now() })}
      onSubmitEditing={submit}
    />
  );
}

/**
 * Hears a scanner that types like a keyboard, wherever the focus is. Draw `catcher` once, and pass each text field's
 * props through `watch`, which takes a scan back out of it. One that fills an empty field stays unless it `isWanted`.
 */
export function useHandheldScanner({ onScan, isWanted }) {
  const catcher = useRef(null);
  const [log] = useState(createKeystrokeLog);
  const typed = useRef({});

  const watch = useCallback(
    (field) => ({
      ...field,
      onChange(text) {
        // Keys can come faster than the field is drawn again.
        const { shown, latest } = typed.current;
        const before = shown === field.value && text.startsWith(latest) ? latest : field.value;
        log.note({ text: text.startsWith(before) ? text.slice(before.length) : text, at: Date.now(), before });
        typed.current = { shown: field.value, latest: text };
        field.onChange(text);
      },
      onSubmitEditing(event) {
        const scan = log.end(Date.now());
        typed.current = {};
        if (!scan || (scan.before === "" && !isWanted(scan.payload))) return field.onSubmitEditing?.(event);
        field.onChange(scan.before);
        catcher.current?.focus();
        onScan(scan.payload);
      },
    }),
    [log, onScan, isWanted],
  );

  return { watch, catcher: <Catcher ref={catcher} onScan={onScan} /> };
}

const styles = StyleSheet.create({ unseen: { position: "absolute", width: 1, height: 1, opacity: 0 } });
