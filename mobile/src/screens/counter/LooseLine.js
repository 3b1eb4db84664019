import { isLent, isSerialized } from "@benchstock/domain/items.js";
import { Caption, Chips, TextField } from "../../components/Common";
import { KitAnswerField } from "../../components/Kits/KitAnswerField";
import { t } from "../../i18n";
import { holderOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";
import { AmountInUnits, describeAmount } from "./Amount";
import { LineCard } from "./LineCard";
import { factsOf } from "./TargetRow";

/** Something that comes back with no loan to close. It opens at once, since a dead part must not pass for a good one. */
export function LooseLine({ serial, isKit, remaining, outcome, card, ...parts }) {
  const { counter, line, item, set } = parts;
  const isUnlisted = isSerialized(item) && !serial;
  const isDead = !!line.isDead || isUnlisted;
  const typed = (name) => counter.watch({ value: line[name] ?? "", onChange: (value) => set({ [name]: value }) });
  const status = (
    <Caption tone={isDead ? "bad" : "text"}>
      {joinFacts(
        isDead && t("parts.unserviceable"),
        serial?.isFitted ? holderOf(serial) : isLent(item) && !isUnlisted && t("counter.line.noLoan"),
        !isDead && remaining !== undefined && t("counter.line.leaves", { quantity: formatWithPieces(remaining, item) }),
      )}
    </Caption>
  );
  const conditions = ["on_hand", "unserviceable"].map((name) => ({
    value: name === "unserviceable",
    label: t(`inventory.movement.conditions.${name}`),
  }));
  return (
    <LineCard
      {...card}
      needsAnswer
      status={status}
      amount={!isUnlisted && describeAmount(line, item, serial)}
      facts={factsOf(item)}
    >
      {!isSerialized(item) && <AmountInUnits {...parts} />}
      {isSerialized(item) && !line.serialId && (
        <TextField
          compact
          label={t("parts.serialNumber")}
          hint={isUnlisted && !!line.serialNumber && t("parts.notListed")}
          autoCapitalize="characters"
          autoCorrect={false}
          {...typed("serialNumber")}
        />
      )}
      {!isUnlisted && (
        <Chips
          hideLabel
          label={t("inventory.fields.condition")}
          options={conditions}
          value={isDead}
          onChange={(value) => set({ isDead: value })}
        />
      )}
      {isKit && <KitAnswerField serialId={serial.id} value={line.kit} onChange={(kit) => set({ kit })} />}
      {isDead && (
        <TextField
          compact
          label={t("loans.turnInForm.damage")}
          placeholder={t("inventory.movement.optional")}
          {...typed("note")}
        />
      )}
      {!!outcome && <Caption tone="caution">{outcome}</Caption>}
    </LineCard>
  );
}
