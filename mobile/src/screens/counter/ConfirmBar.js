import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Caption, ErrorNotice, Row } from "../../components/Common";
import { useScrollToMarked } from "../../components/Common/FormScroll";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { tickedLines } from "../../queries/counter/list";
import { kitChecksOf, readList, signerOf, withSignature } from "./changes";
import { SignDialog } from "./SignDialog";
import { useList } from "./useList";

export function ConfirmBar({ counter, view, failed, onFailed, onSaved }) {
  const count = useList(counter, (list) => tickedLines(list).length);
  const maySign = useList(counter, (list) => list.mode === "issue" || signerOf(view, list) !== null);
  const hasFailed = useList(counter, (list) => list === failed?.list);
  const [signing, setSigning] = useState(null);
  // A scan that comes while the pad is open closes it, so that nobody signs for what they have not seen.
  const isSigning = useList(counter, ({ lines }) => lines === signing?.lines);
  useScrollToMarked(failed);

  /** The changes to store, or undefined after marking what is in the way. */
  function checkedChanges() {
    const list = counter.list();
    const { changes, ...failure } = readList(counter.view(), list);
    if (!changes)
      onFailed({
        ...failure,
        list,
        mode: list.mode,
        typed: { toFrom: list.name, jobRef: list.jobRef, equipment: list.equipment },
      });
    return changes;
  }

  const confirm = useAction(async (signature) => {
    const changes = checkedChanges();
    if (!changes) return setSigning(null);
    if (!changes.length) return;
    const checks = kitChecksOf(counter.view(), counter.list(), changes);
    await counter.confirm([...(signature ? withSignature(changes, signature) : changes), ...checks]);
    onSaved(changes[0].handoverId);
  });

  function openPad() {
    const [list, changes] = [counter.list(), checkedChanges()];
    if (changes) setSigning({ lines: list.lines, name: signerOf(view, list), changes });
  }

  return (
    <>
      {hasFailed && (
        <Caption tone="bad" role="alert">
          {failed.problem}
        </Caption>
      )}
      {!isSigning && <ErrorNotice error={confirm.error} onRetry={() => confirm.run()} />}
      <Row gap="sm">
        <Button
          variant="secondary"
          icon="edit-3"
          label={t("counter.sign.open")}
          disabled={!count || !maySign}
          onPress={openPad}
        />
        <Button
          icon="check"
          label={t(`counter.confirm.${counter.mode}`, { count })}
          disabled={!count}
          style={styles.confirm}
          onPress={() => confirm.run()}
        />
      </Row>
      {isSigning && <SignDialog {...{ view, signing, confirm }} onClose={() => setSigning(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ confirm: { flex: 1 } });
