import { canSomewhere } from "@benchstock/domain/permissions.js";
import { useEffect, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { openCounter } from "../../actions/counter";
import { Page, Row, Stack } from "../../components/Common";
import { NotAllowedPage, NotDownloaded } from "../../components/Inventory/NotHere";
import { useHandheldScanner } from "../../components/Scanner/useHandheldScanner";
import { useView } from "../../hooks/useSnapshot";
import { useIsWide } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { RIGHT_FOR_MODE } from "../../queries/counter/scans";
import { ConfirmBar } from "./ConfirmBar";
import { Finder } from "./Finder";
import { Holders } from "./Holders";
import { Lines } from "./Lines";
import { Misses } from "./Misses";
import { ModeSwitch } from "./ModeSwitch";
import { Bringer, DueBack, Recipient } from "./Recipient";

/** Each part follows only its own share of the list, so that a key or a scan draws little. */
function Counter({ mode, onMode }) {
  const view = useView();
  const isWide = useIsWide();
  const opened = useMemo(() => openCounter(mode), [mode]);
  const { watch, catcher } = useHandheldScanner({ onScan: opened.scan, isWanted: opened.isWanted });
  const counter = useMemo(() => ({ ...opened, watch }), [opened, watch]);
  const isEmpty = useStore(counter.store, (lists) => !lists[mode].lines.length);
  const [failure, setFailure] = useState(null);
  const [last, setLast] = useState(null);
  useEffect(() => void counter.dropSaved(), [counter, view]);

  const failed = failure?.mode === mode && !isEmpty ? failure : null;
  const parts = { counter, view, failed };
  const modes = <ModeSwitch counter={counter} onChange={onMode} />;
  const finder = <Finder {...parts} />;
  const terms = mode === "issue" ? <DueBack {...parts} /> : <Bringer {...parts} />;
  const lines = (
    <>
      <Misses counter={counter} />
      <Lines {...parts} lastHandoverId={last} />
    </>
  );
  // The likely names are read anew for each handover.
  const Who = mode === "issue" ? Recipient : Holders;

  function onSaved(handoverId) {
    setFailure(null);
    setLast(handoverId);
  }

  return (
    <Page
      title={t("counter.title")}
      fullWidth={isWide}
      footer={<ConfirmBar {...parts} onFailed={setFailure} onSaved={onSaved} />}
    >
      {catcher}
      {isWide ? (
        <Row gap="gutter" style={styles.columns}>
          <Stack style={styles.side}>
            {modes}
            <Who key={last} {...parts} />
            {terms}
          </Stack>
          <Stack style={styles.main}>
            {finder}
            {lines}
          </Stack>
        </Row>
      ) : (
        <>
          {modes}
          {finder}
          <Who key={last} {...parts}>
            {lines}
          </Who>
          {terms}
        </>
      )}
    </Page>
  );
}

/** Params: `mode`, which is "return" to take things back. */
export function CounterScreen({ navigation, route }) {
  const view = useView();
  const mode = route.params?.mode === "return" ? "return" : "issue";
  const title = t("counter.title");
  if (!canSomewhere(view.actor, RIGHT_FOR_MODE[mode])) return <NotAllowedPage title={title} />;
  if (!view.complete) {
    return (
      <Page title={title}>
        <NotDownloaded view={view} />
      </Page>
    );
  }
  return <Counter mode={mode} onMode={(chosen) => navigation.setParams({ mode: chosen })} />;
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start", width: "100%", maxWidth: 1200, alignSelf: "center" },
  side: { flex: 2 },
  main: { flex: 3 },
});
