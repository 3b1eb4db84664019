import { CAUSES } from "@benchstock/domain/custody.js";
import { isLow, isSerialized } from "@benchstock/domain/items.js";
import { piecesShort } from "@benchstock/domain/kits/shortages.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Caption, CheckChip, Chip, IconButton, Row, TextField } from "../../components/Common";
import { PastDueCheck, pastDueOn } from "../../components/Due/PastDueField";
import { KitAnswerField } from "../../components/Kits/KitAnswerField";
import { LotChoice } from "../../components/Lots/LotChoice";
import { Exchange, FateChips } from "../../components/Parts/FateFields";
import { NextDueField } from "../../components/Parts/NextDueField";
import { RequestButton } from "../../components/Requests/RequestButton";
import { t } from "../../i18n";
import { withLineChanged, withOneMarked, withoutLine } from "../../queries/counter/list";
import { withOneNotTheirs } from "../../queries/counter/loose";
import { fateOf } from "../../queries/issueTerms";
import { chosenLot } from "../../queries/lots";
import { space } from "../../styles/tokens";
import { describeShort } from "../../utils/kits";
import { nameOfLot } from "../../utils/lots";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";
import { Amount, AmountInUnits, describeAmount } from "./Amount";
import { LineCard } from "./LineCard";
import { LooseLine } from "./LooseLine";
import { factsOf } from "./TargetRow";

function IssueLine({ serial, isKit, lots, remaining, isOverStock, toShop, fittedNumbers, card, ...parts }) {
  const { counter, line, item, set } = parts;
  const terms = fateOf(item, line, { toShop });
  const typed = (name, blank) =>
    counter.watch({ value: line[name] ?? blank, onChange: (value) => set({ [name]: value }) });
  const lot = lots && chosenLot(lots.choices, line.lotId);
  const dated = lots?.date ?? item;
  const isShort = isLow({ ...item, quantity: remaining });
  const status = remaining !== undefined && (
    <Caption tone={isShort ? "caution" : "text"}>
      {joinFacts(
        terms.exchanges ? t("parts.exchange.one") : terms.fitted && t("parts.fate.fitted"),
        lot && nameOfLot(lot),
        isKit && describeShort(piecesShort(serial)),
        t(`counter.line.${isShort ? "leavesLow" : "leaves"}`, { quantity: formatWithPieces(remaining, item) }),
      )}
    </Caption>
  );
  // What is overdue goes to a shop for that very reason.
  const pastDue = !(toShop && terms.lends) && pastDueOn(dated, serial);
  return (
    <LineCard
      {...card}
      status={status}
      amount={describeAmount(line, item, serial)}
      facts={factsOf(item)}
      needsAnswer={!!pastDue && pastDue !== line.pastDueOn}
    >
      {!serial && <AmountInUnits {...parts} />}
      <FateChips hideLabel {...{ item, terms }} onChange={set} />
      {lots && (
        <LotChoice
          hideLabel
          item={item}
          choices={lots.choices}
          value={line.lotId}
          onChange={(lotId) => set({ lotId })}
        />
      )}
      {!!pastDue && (
        <PastDueCheck item={dated} serial={serial} value={line.pastDueOn} onChange={(day) => set({ pastDueOn: day })} />
      )}
      <Exchange
        compact
        {...{ item, terms, fittedNumbers }}
        number={typed("serialNumber", null)}
        fault={typed("fault", "")}
        onChange={set}
      />
      {isOverStock && <RequestButton compact wanted={{ itemId: item.id }} />}
    </LineCard>
  );
}

function ReturnLine({ serial, isKit, loan, isFromShop, wayId, wayWords, card, ...parts }) {
  const { counter, line, item, set } = parts;
  const hasSeveral = loan?.quantity > 1 || line.amount !== "1";
  const amount = serial
    ? t("inventory.serialNumbered", serial)
    : loan?.quantity > 1 && t("counter.line.ofOut", { amount: line.isKept ? 0 : line.amount, count: loan.quantity });
  const mention = line.cause
    ? t(`counter.causes.${line.cause}`)
    : line.seen > 0 && t("counter.line.scanned", { count: line.seen });
  const status = (
    <Caption tone={line.cause ? "bad" : mention ? "good" : "quiet"}>
      {joinFacts(mention, loan?.holder, loan?.jobRef)}
    </Caption>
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
      needsAnswer={!line.isKept && (!!line.cause || !!wayId || isFromShop || (isKit && !line.kit))}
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
          {!line.cause && !isSerialized(item) && (
            <Chip
              label={t("counter.line.notTheirs")}
              onPress={() => counter.update((list, context) => withOneNotTheirs(context, list, line))}
            />
          )}
        </Row>
      )}
      {!line.isKept && !line.cause && isFromShop && (
        <NextDueField
          item={item}
          quantity={Number(line.amount)}
          value={line.nextDueOn}
          onChange={(nextDueOn) => set({ nextDueOn })}
        />
      )}
      {!line.isKept && !line.cause && !!wayId && (
        <Row wrap gap="sm">
          <Caption tone="caution">{t("loans.alreadyBack.question")}</Caption>
          <CheckChip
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
  const { counter, line, item } = parts;
  const set = (fields) => counter.update((list) => withLineChanged(list, line.id, fields));
  const onRemove = () => counter.update((list) => withoutLine(list, line.id));
  const card = { title: item?.nomenclature ?? t("queue.unknownItem"), error, onRemove };
  const Kind = line.loanId ? ReturnLine : line.isLoose ? LooseLine : IssueLine;
  return item ? <Kind {...parts} set={set} card={card} /> : <LineCard {...card} />;
});

const styles = StyleSheet.create({
  tick: { marginLeft: -space.md },
});
