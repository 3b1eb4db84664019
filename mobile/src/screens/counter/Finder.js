import { can } from "@benchstock/domain/permissions.js";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { Caption, Fill, IconButton, Notice, Row, SearchField, Stack, Text, useReveal } from "../../components/Common";
import { LoanRow } from "../../components/Loans/LoanRow";
import { RequestButton } from "../../components/Requests/RequestButton";
import { OpenCamera } from "../../components/Scanner/OpenCamera";
import { useSettled } from "../../hooks/useSettled";
import { t } from "../../i18n";
import { returnOne } from "../../queries/counter/returning";
import { RIGHT_FOR_MODE, withTargets } from "../../queries/counter/scans";
import { listLoans, searchLoans } from "../../queries/loans";
import { lookUp } from "../../queries/lookup";
import { TargetRow } from "./TargetRow";
import { useList } from "./useList";

const SHOWN = 8;

/** What the member could hand over of all that some words find. In a return the loans come first, each with its `loan`. */
function find(view, mode, query) {
  if (!query.trim()) return { targets: [] };
  const may = ({ itemId }) => can(view.actor, RIGHT_FOR_MODE[mode], view.item(itemId).sectionId);
  const loans = mode === "return" ? searchLoans(query, listLoans(view)).filter(may) : [];
  const { serials, items, near } = lookUp(view, query);
  const targets = [
    ...serials.map(({ itemId, id }) => ({ itemId, serialId: id })),
    ...items.map(({ id }) => ({ itemId: id })),
  ];
  const isOfLoan = ({ itemId, serialId }) =>
    loans.some((loan) => loan.itemId === itemId && loan.serialId === (serialId ?? loan.serialId));
  const others = near && loans.length ? [] : targets.filter((target) => may(target) && !isOfLoan(target));
  return {
    targets: [...loans.map((loan) => ({ itemId: loan.itemId, loanId: loan.id, loan })), ...others],
    near: near && !loans.length,
    isElsewhere: targets.length > 0,
  };
}

function Results({ view, found: { targets, near, isElsewhere }, onPick }) {
  if (!targets.length) return <Text tone="quiet">{t(`counter.search.${isElsewhere ? "elsewhere" : "none"}`)}</Text>;
  return (
    <Stack gap="xs" role="group" aria-label={t("counter.search.results")}>
      {near && <Notice tone="caution" icon="search" message={t("inventory.near")} />}
      {targets.slice(0, SHOWN).map(({ loan, ...target }) => {
        const row = { view, variant: "tinted", icon: "plus", chevron: false, onPress: () => onPick(target) };
        const key = Object.values(target).join();
        return loan ? (
          <LoanRow key={key} {...row} loan={loan} title={`${loan.item.nomenclature} · ${loan.holder}`} />
        ) : (
          <TargetRow key={key} {...row} target={target} />
        );
      })}
      {targets.length > SHOWN && <Caption>{t("inventory.shownOf", { shown: SHOWN, total: targets.length })}</Caption>}
    </Stack>
  );
}

/** The search and the camera. Both stay ready for the next thing. */
export function Finder({ counter, view }) {
  const { mode } = counter;
  const [input, setInput] = useState(null);
  const [typed, setTyped] = useState("");
  const [isScanning, setScanning] = useState(false);
  const query = useSettled(typed);
  const found = useMemo(() => find(view, mode, query), [view, mode, query]);
  // New lines come at the top, so a scan brings a long list back there.
  const [top, reveal] = useReveal();
  const takes = useList(counter, (list) => list.takes);
  const showTop = useEffectEvent(reveal);
  useEffect(() => void showTop(), [takes]);

  function pick({ itemId, serialId, loanId }) {
    const add = loanId ? returnOne : withTargets;
    counter.take((list, context) => add(context, list, [{ itemId, serialId, loanId }]));
    setTyped("");
    input?.focus();
  }

  /** Enter takes an exact number, or the only thing found. */
  function submit({ nativeEvent: { text } }) {
    if (!text.trim()) return;
    const { targets, near } = find(view, mode, text);
    if (targets.length && !counter.isWanted(text)) return targets.length === 1 && !near && pick(targets[0]);
    counter.scan(text);
    setTyped("");
  }

  return (
    <Stack gap="sm">
      <Row ref={top} gap="sm">
        <Fill>
          <SearchField
            ref={setInput}
            label={t(`counter.search.${mode}`)}
            blurOnSubmit={false}
            {...counter.watch({ value: typed, onChange: setTyped, onSubmitEditing: submit })}
          />
        </Fill>
        <IconButton
          icon={isScanning ? "camera-off" : "camera"}
          label={t(isScanning ? "counter.closeCamera" : "catalog.camera.open")}
          onPress={() => setScanning(!isScanning)}
        />
      </Row>
      {!!query.trim() && <Results view={view} found={found} onPick={pick} />}
      {!!query.trim() && mode === "issue" && !found.targets.length && (
        <RequestButton compact wanted={{ description: query }} />
      )}
      {isScanning && <OpenCamera onScan={counter.scan} />}
    </Stack>
  );
}
