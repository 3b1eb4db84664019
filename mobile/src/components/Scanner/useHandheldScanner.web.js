import { isLabelData } from "@benchstock/domain/barcodes.js";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { CONTROL_KEYS, createKeystrokeLog, SCANNER_GAP_MS } from "../../utils/keystrokes";

// Outside a field nobody is typing, so a slow scanner is heard too.
const GAP_OUTSIDE_FIELDS_MS = 400;
const UNWATCHED = { watch: (field) => field, catcher: null };

function restore(field, text) {
  // React hears only of a value that is set past its own setter.
  Object.getOwnPropertyDescriptor(field.constructor.prototype, "value").set.call(field, text);
  field.dispatchEvent(new Event("input", { bubbles: true }));
  field.blur();
}

function swallow(event) {
  event.preventDefault();
  event.stopPropagation();
}

/** The browser's twin, which hears every key of the page and so needs no help from its fields. */
export function useHandheldScanner({ onScan, isWanted }) {
  const isFocused = useIsFocused();

  const hear = useEffectEvent((log, event) => {
    const { key, timeStamp: at, target } = event;
    const field = target.matches("input, textarea") ? target : null;
    const gap = field ? SCANNER_GAP_MS : GAP_OUTSIDE_FIELDS_MS;
    if (key === "Enter" || key === "Tab") {
      const scan = log.end(at, gap);
      if (!scan || (scan.before === "" && !isWanted(scan.payload))) return;
      swallow(event);
      if (field) restore(field, scan.before ?? "");
      return onScan(scan.payload);
    }
    if (key?.length !== 1 || event.metaKey || event.repeat) return;
    // AltGr, which some keyboards need for a bracket, arrives as Ctrl and Alt.
    const isControl = event.ctrlKey && !event.altKey;
    const text = isControl ? CONTROL_KEYS[key.toLowerCase()] : key;
    if (isControl && (text === undefined || !isLabelData(log.textUntil(at, gap)))) return;
    // A space by itself presses the focused button, and one inside a scan must not.
    if (isControl || (!field && key === " " && log.textUntil(at, SCANNER_GAP_MS).trim())) swallow(event);
    log.note({ text, at, before: field?.value });
  });

  useEffect(() => {
    if (!isFocused) return;
    const log = createKeystrokeLog();
    const listener = (event) => hear(log, event);
    window.addEventListener("keydown", listener, true);
    return () => window.removeEventListener("keydown", listener, true);
  }, [isFocused]);

  return UNWATCHED;
}
