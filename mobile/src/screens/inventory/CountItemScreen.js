import { requireWhole } from "@benchstock/domain/changes/shared.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { FormText, Notice } from "../../components/Common";
import { QuantityField } from "../../components/Movement/QuantityField";
import { attemptOf } from "../../hooks/useChangeForm";
import { countedIn } from "../../utils/counts";
import { formatDateTime } from "../../utils/dates";
import { HandOverPage, itemFormScreen, useHandOverForm } from "../loans/HandOverPage";

const schema = v.object({ quantity: typedQuantitySchema, note: v.string() });

function CountItemForm(subject) {
  const { t } = useTranslation();
  const { item, review } = subject;
  const attempt = attemptOf(review);
  const earlier = attempt && countedIn(attempt);
  // A refused count keeps the moment at which it was made, until the shelf is counted anew.
  const [occurredAt, setOccurredAt] = useState(earlier == null ? undefined : attempt.occurredAt);
  const [seen, setSeen] = useState(item.quantity);
  const hasMoved = !occurredAt && seen !== item.quantity;

  function toChange(_, { quantity: counted, note }) {
    // Only the person knows whether the shelf was seen before that movement or after it.
    if (hasMoved) throw invalidField("quantity", t("counts.checkFirst"));
    requireWhole(item, counted);
    return { kind: "transaction", type: "adjust", itemId: item.id, counted, note, occurredAt };
  }

  const openingValues = () => ({ quantity: String(earlier ?? ""), note: attempt?.note ?? "" });
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange });
  const { form } = handOver;

  function countAnew() {
    setOccurredAt(undefined);
    setSeen(item.quantity);
    form.setValue("quantity", "");
  }

  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("inventory.movement.confirm.adjust")}>
      {!!occurredAt && (
        <Notice
          icon="clock"
          message={t("counts.countedThen", { time: formatDateTime(occurredAt) })}
          action={{ label: t("counts.countAnew"), onPress: countAnew }}
        />
      )}
      {hasMoved && !form.api.state.isSubmitting && (
        <Notice
          tone="caution"
          message={t("inventory.movement.moved", { seen, now: item.quantity })}
          action={{ label: t("inventory.movement.recounted"), onPress: () => setSeen(item.quantity) }}
        />
      )}
      <QuantityField form={form} item={item} label={t("inventory.movement.counted")} />
      <FormText form={form} name="note" label={t("inventory.fields.note")} hint={t("inventory.hints.adjustNote")} />
    </HandOverPage>
  );
}

export const CountItemScreen = itemFormScreen({ titleKey: "counts.single", right: "adjust", Form: CountItemForm });
