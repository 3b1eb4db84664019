import { requireWhole } from "@benchstock/domain/changes/shared.js";
import { isLent } from "@benchstock/domain/items.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import * as v from "valibot";
import { CheckChip, ErrorNotice, FormText, Notice, Row, useBoundField } from "../../components/Common";
import { itemFormScreen } from "../../components/Inventory/formScreen";
import { useOneTap } from "../../components/Loans/useOneTap";
import { WhoseIsIt } from "../../components/Loans/WhoseIsIt";
import { HandOverQuantityField } from "../../components/Movement/QuantityField";
import { attemptOf } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { asBackBy, explanationsOf } from "../../queries/toExplain";
import { countedIn } from "../../utils/counts";
import { formatDateTime } from "../../utils/dates";
import { describeExplanations, turnInOf } from "../../utils/loans";
import { MissingTools } from "../counts/MissingTools";
import { MovedNotice, useLook } from "../counts/useLook";
import { HandOverPage, useHandOverForm } from "../loans/HandOverPage";

const schema = v.object({
  quantity: typedQuantitySchema,
  note: v.string(),
  extra: v.boolean(),
  reportsLost: v.boolean(),
});

/** What a count of a tool has to be told: whose a surplus is, or what became of those that it lacks. */
function ToolChoices({ view, item, form, preview, occurredAt, look }) {
  const save = useOneTap();
  const values = useFormValues(form);
  const [extra, reportsLost] = [useBoundField(form, "extra"), useBoundField(form, "reportsLost")];
  const { refusal, effect } = preview({ ...values, extra: false, reportsLost: false }) ?? {};
  if (effect?.some(([record, row]) => record === "transaction" && row.delta < 0))
    return <MissingTools {...reportsLost} />;
  if (refusal?.code !== "may_be_out") return null;
  const explanations = explanationsOf(view, { itemId: item.id, since: occurredAt ?? view.now() });
  const close = (loan) =>
    save.run(turnInOf(loan, { quantity: 1, ...(occurredAt && asBackBy(occurredAt)) }), () => look.again(1));
  return (
    <>
      <Notice tone="caution" message={describeExplanations(explanations) || refusal.message} />
      <WhoseIsIt view={view} loans={explanations.loans} onClose={close} />
      <ErrorNotice error={save.error} />
      <Row>
        <CheckChip
          label={t("loans.explain.answers.extra")}
          selected={extra.value}
          onPress={() => extra.onChange(!extra.value)}
        />
      </Row>
    </>
  );
}

function CountItemForm(subject) {
  const { view, item, review } = subject;
  const attempt = attemptOf(review);
  const earlier = attempt && countedIn(attempt);
  // A refused count keeps the moment at which it was made, until the shelf is counted anew.
  const [occurredAt, setOccurredAt] = useState(earlier == null ? undefined : attempt.occurredAt);
  const look = useLook(view, item);

  function toChange(_, { quantity: counted, note, extra, reportsLost }) {
    const time = occurredAt ? { occurredAt } : look.timeFor("quantity");
    requireWhole(item, counted);
    const choices = isLent(item) && { extra, reportsLost };
    return { kind: "transaction", type: "adjust", itemId: item.id, counted, note, ...time, ...choices };
  }

  const openingValues = () => ({
    quantity: String(earlier ?? ""),
    note: attempt?.note ?? "",
    extra: false,
    reportsLost: true,
  });
  const handOver = useHandOverForm(subject, { schema, openingValues, toChange });
  const { form, preview } = handOver;

  function countAnew() {
    setOccurredAt(undefined);
    look.again();
    form.setValue("quantity", "");
  }

  return (
    <HandOverPage {...subject} {...handOver} confirmLabel={t("inventory.movement.confirm.adjust")}>
      {occurredAt ? (
        <Notice
          icon="clock"
          message={t("counts.countedThen", { time: formatDateTime(occurredAt) })}
          action={{ label: t("counts.countAnew"), onPress: countAnew }}
        />
      ) : (
        <MovedNotice {...{ look, form }} />
      )}
      <HandOverQuantityField form={form} item={item} label={t("inventory.movement.counted")} />
      {isLent(item) && <ToolChoices {...{ view, item, form, preview, occurredAt, look }} />}
      <FormText form={form} name="note" label={t("inventory.fields.note")} hint={t("inventory.hints.adjustNote")} />
    </HandOverPage>
  );
}

export const CountItemScreen = itemFormScreen({
  titleKey: "inventory.types.adjust",
  right: "adjust",
  Form: CountItemForm,
});
