import { CAUSES } from "@benchstock/domain/custody.js";
import { isLent, isLow } from "@benchstock/domain/items.js";
import { piecesShort } from "@benchstock/domain/kits/shortages.js";
import { piecesPerUnit } from "@benchstock/domain/pieces.js";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Chip, IconButton, Row, Text, TextField } from "../../components/Common";
import { PastDueCheck, pastDueOn } from "../../components/Due/PastDueField";
import { KitAnswerField } from "../../components/Kits/KitAnswerField";
import { LotChoice } from "../../components/Lots/LotChoice";
import { CountIn } from "../../components/Movement/CountIn";
import { Stepper } from "../../components/Movement/QuantityField";
import { RequestButton } from "../../components/Requests/RequestButton";
import { withLineChanged, withOneMarked, withoutLine } from "../../queries/counter/list";
import { chosenLot } from "../../queries/lots";
import { space } from "../../styles/tokens";
import { describeShort } from "../../utils/kits";
import { nameOfLot } from "../../utils/lots";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces, spellOutUnit } from "../../utils/units";
import { LineCard } from "./LineCard";
import { factsOf } from "./TargetRow";

function Amount({ counter, line, item, set, children }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm">
      <Stepper
        compact
        label={t("counter.line.quantity", { name: item.nomenclature })}
        isWhole={line.inPieces || isLent(item)}
        style={styles.stepper}
        {...counter.watch({ value: line.amount, onChange: (amount) => set({ amount }) })}
      />
      {children}
    </Row>
  );
}

function IssueLine({ serial, isKit, lots, remaining, isOverStock, card, ...parts }) {
  const { t } = useTranslation();
  const { line, item, set } = parts;
  const lot = lots && chosenLot(lots.choices, line.lotId);
  const dated = lots?.date ?? item;
  const isShort = isLow({ ...item, quantity: remaining });
  const status = remaining !== undefined && (
    <Text variant="small" tone={isShort ? "caution" : "text"}>
      {joinFacts(
        lot && nameOfLot(lot),
        isKit && describeShort(piecesShort(serial)),
        t(`counter.line.${isShort ? "leavesLow" : "leaves"}`, { quantity: formatWithPieces(remaining, item) }),
      )}
    </Text>
  );
  const unit = line.inPieces ? t("units.inPieces") : item.unitOfIssue;
  const pastDue = pastDueOn(dated, serial);
  return (
    <LineCard
      {...card}
      status={status}
      amount={serial ? t("inventory.serialNumbered", serial) : `${line.amount} ${unit}`}
      facts={factsOf(item)}
      needsAnswer={!!pastDue && pastDue !== line.pastDueOn}
    >
      {!serial && (
        <Amount {...parts}>
          {!piecesPerUnit(item) && <Text variant="small">{spellOutUnit(item.unitOfIssue)}</Text>}
        </Amount>
      )}
      <CountIn item={item} value={!!line.inPieces} onChange={(inPieces) => set({ inPieces })} />
      {lots && (
        <LotChoice
          hideLabel
          item={item}
          choices={lots.choices}
          value={line.lotId}
          onChange={(lotId) => set({ lotId })}
        />
      )}
      <PastDueCheck item={dated} serial={serial} value={line.pastDueOn} onChange={(day) => set({ pastDueOn: day })} />
      {isOverStock && <RequestButton compact wanted={{ itemId: item.id }} />}
    </LineCard>
  );
}

function ReturnLine({ serial, isKit, loan, wayId, wayWords, card, ...parts }) {
  const { t } = useTranslation();
  const { counter, line, item, set } = parts;
  const hasSeveral = loan?.quantity > 1 || line.amount !== "1";
  const amount = serial
    ? t("inventory.serialNumbered", serial)
    : loan?.quantity > 1 && t("counter.line.ofOut", { amount: line.isKept ? 0 : line.amount, count: loan.quantity });
  const mention = line.cause
    ? t(`counter.causes.${line.cause}`)
    : line.seen > 0 && t("counter.line.scanned", { count: line.seen });
  const status = (
    <Text variant="small" tone={line.cause ? "bad" : mention ? "good" : "quiet"}>
      {joinFacts(mention, loan?.holder, loan?.jobRef)}
    </Text>
  );
  const tick = (
    <IconButton
      plain
      style={styles.tick}
      role="checkbox"
      aria-checked={!line.isKept}
      icon={line.isKept ? "square" : "check-square"}
      label={t("counter.line.comesBack", { name: card.title })}
      onPress={() => set({ isKept: !line.isKept })}
    />
  );
  function mark(cause) {
    if (line.cause) return set({ cause: cause === line.cause ? null : cause });
    counter.update((list, { newId }) => withOneMarked(list, line.id, { cause, newId }));
  }
  return (
    <LineCard
      {...card}
      {...{ status, amount }}
      leading={tick}
      facts={factsOf(item)}
      needsAnswer={!line.isKept && (!!line.cause || !!wayId || (isKit && !line.kit))}
    >
      {!line.isKept && !line.cause && isKit && (
        <KitAnswerField serialId={serial.id} value={line.kit} onChange={(kit) => set({ kit })} />
      )}
      {!line.isKept && (
        <Row wrap gap="sm">
          {hasSeveral && <Amount {...parts} />}
          <Row gap="sm">
            {CAUSES.map((cause) => (
              <Chip
                key={cause}
                label={t(`counter.causes.${cause}`)}
                selected={cause === line.cause}
                onPress={() => mark(cause)}
              />
            ))}
          </Row>
        </Row>
      )}
      {!line.isKept && !line.cause && !!wayId && (
        <Row wrap gap="sm">
          <Text variant="small" tone="caution">
            {t("loans.alreadyBack.question")}
          </Text>
          <Chip
            icon={line.wayBack === wayId ? "check-square" : "square"}
            label={wayWords}
            selected={line.wayBack === wayId}
            onPress={() => set({ wayBack: line.wayBack === wayId ? null : wayId })}
          />
        </Row>
      )}
      {!line.isKept && !!line.cause && (
        <TextField
          compact
          label={t("counter.line.note")}
          {...counter.watch({ value: line.note ?? "", onChange: (note) => set({ note }) })}
        />
      )}
    </LineCard>
  );
}

/** It takes the rows themselves and no view, so that a scan draws only its own line. */
export const Line = memo(function Line({ error, ...parts }) {
  const { t } = useTranslation();
  const { counter, line, item } = parts;
  const set = (fields) => counter.update((list) => withLineChanged(list, line.id, fields));
  const onRemove = () => counter.update((list) => withoutLine(list, line.id));
  const card = { title: item?.nomenclature ?? t("queue.unknownItem"), error, onRemove };
  const Kind = line.loanId ? ReturnLine : IssueLine;
  return item ? <Kind {...parts} set={set} card={card} /> : <LineCard {...card} />;
});

const styles = StyleSheet.create({ stepper: { width: 224 }, tick: { marginLeft: -space.md } });
