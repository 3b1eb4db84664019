import { GROUP_SEPARATOR, isLabelData, MAX_PAYLOAD, RECORD_SEPARATOR } from "@benchstock/domain/barcodes.js";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, EmptyState, Page, SearchField } from "../../components/Common";
import { CameraScanner } from "../../components/Scanner/CameraScanner";
import { useView } from "../../hooks/useSnapshot";
import { lookUp } from "../../queries/lookup";
import { CONTROL_KEYS } from "../../utils/keystrokes";
import { LookupResults } from "./LookupResults";

const VISIBLE = { [GROUP_SEPARATOR]: "<GS>", [RECORD_SEPARATOR]: "<RS>", "\x04": "" };
const withVisibleControls = (payload) => payload.replace(/\p{Cc}/gu, (control) => VISIBLE[control] ?? "");

export function LookupScreen({ navigation }) {
  const { t } = useTranslation();
  const view = useView();
  const input = useRef(null);
  const [{ typed, selection }, setField] = useState({ typed: "" });
  const [isScanning, setIsScanning] = useState(false);
  const found = useMemo(() => lookUp(view, typed), [view, typed]);
  const type = (text) => setField({ typed: withVisibleControls(text) });
  useFocusEffect(useCallback(() => void input.current?.focus(), []));

  /** The field is left empty or selected, so that the next scan takes this one's place. */
  function submit(payload) {
    const text = withVisibleControls(payload);
    const { target } = lookUp(view, text);
    setIsScanning(false);
    setField(target ? { typed: "" } : { typed: text, selection: { start: 0, end: text.length } });
    if (target) navigation.navigate("ItemDetail", target);
  }

  function typeControl(event) {
    const control = event.ctrlKey ? CONTROL_KEYS[event.key.toLowerCase()] : undefined;
    if (control === undefined || !isLabelData(typed)) return;
    event.preventDefault();
    type(typed + control);
  }

  return (
    <Page title={t("catalog.lookup.title")}>
      <SearchField
        ref={input}
        compact={false}
        label={t("catalog.lookup.field")}
        maxLength={MAX_PAYLOAD}
        blurOnSubmit={false}
        value={typed}
        selection={selection}
        onChange={type}
        onKeyPress={typeControl}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      />
      <Button icon="camera" label={t("catalog.camera.open")} onPress={() => setIsScanning(true)} />
      {typed.trim() ? (
        <LookupResults view={view} typed={typed} found={found} />
      ) : (
        <EmptyState icon="maximize" title={t("catalog.lookup.start")} message={t("catalog.lookup.startHint")} />
      )}
      <Dialog visible={isScanning} title={t("catalog.camera.open")} onClose={() => setIsScanning(false)}>
        <CameraScanner onScan={submit} />
      </Dialog>
    </Page>
  );
}
