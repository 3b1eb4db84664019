import { GROUP_SEPARATOR, isLabelData, MAX_PAYLOAD, RECORD_SEPARATOR } from "@benchstock/domain/barcodes.js";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useIsNarrow } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { lookUp } from "../../queries/lookup";
import { currentEngine } from "../../stores/engines";
import { CONTROL_KEYS } from "../../utils/keystrokes";
import { Dialog, Fill, IconButton, Row, SearchField } from "../Common";
import { CameraScanner } from "../Scanner/CameraScanner";

const VISIBLE = { [GROUP_SEPARATOR]: "<GS>", [RECORD_SEPARATOR]: "<RS>", "\x04": "" };
const withVisibleControls = (payload) => payload.replace(/\p{Cc}/gu, (control) => VISIBLE[control] ?? "");

/**
 * The search of the stock, with the camera. A scan or Enter opens the one thing that a number names.
 * With `keepsFocus` it is always ready for a handheld scanner. Children are more buttons.
 */
export function SearchBox({ value, onChange, keepsFocus, children }) {
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrow();
  const input = useRef(null);
  const [isSelected, setSelected] = useState(false);
  const [isScanning, setScanning] = useState(false);
  const scan = useCallback(() => setScanning(true), []);
  useFocusEffect(useCallback(() => void (keepsFocus && input.current?.focus()), [keepsFocus]));

  function type(text) {
    setSelected(false);
    onChange(withVisibleControls(text));
  }

  /** The field is left empty or selected, so that the next scan takes this one's place. */
  function submit(payload) {
    const text = withVisibleControls(payload);
    const { target } = lookUp(currentEngine().snapshot().view, text);
    setScanning(false);
    setSelected(!!keepsFocus && !target);
    onChange(target ? "" : text);
    if (target) navigate("ItemDetail", target);
  }

  function typeControl(event) {
    const control = event.ctrlKey ? CONTROL_KEYS[event.key.toLowerCase()] : undefined;
    if (control === undefined || !isLabelData(value)) return;
    event.preventDefault();
    type(value + control);
  }

  return (
    <Row gap="sm">
      <Fill>
        <SearchField
          ref={input}
          label={t("inventory.search")}
          placeholder={t(isNarrow ? "inventory.shortSearchHint" : "inventory.searchHint")}
          maxLength={MAX_PAYLOAD}
          blurOnSubmit={!keepsFocus}
          value={value}
          selection={isSelected ? { start: 0, end: value.length } : undefined}
          onChange={type}
          onKeyPress={typeControl}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        />
      </Fill>
      <IconButton icon="camera" label={t("catalog.camera.open")} onPress={scan} />
      {children}
      {isScanning && (
        <Dialog title={t("catalog.camera.open")} onClose={() => setScanning(false)}>
          <CameraScanner onScan={submit} />
        </Dialog>
      )}
    </Row>
  );
}
