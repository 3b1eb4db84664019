import { witnessSchema } from "@benchstock/domain/changes/finishCount.js";
import { isDoneAtFinish, planAtFinish } from "@benchstock/domain/changes/finishLines.js";
import { differs, inBinOrder, openLines } from "@benchstock/domain/counts/lines.js";
import { isShiftCheck } from "@benchstock/domain/counts/scope.js";
import { can } from "@benchstock/domain/permissions.js";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { Banner, Caption, FormPage, FormText, Notice } from "../../components/Common";
import { formScreen } from "../../components/Inventory/formScreen";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useIsOffline } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { progressOf } from "../../queries/counts";
import { describePlan, nameOfCount } from "../../utils/counts";
import { Differences, LineList } from "./LineList";
import { LoansToAccountFor } from "./LoansToAccountFor";

const schema = v.object({ witness: witnessSchema, loansAccounted: v.boolean() });

function FinishForm({ view, count, title, navigation }) {
  const clientId = useClientId();
  const isOffline = useIsOffline();
  const lines = openLines(view.state, count.id);
  const { uncounted } = progressOf(view, count);
  const form = useChangeForm({
    schema,
    initialValues: { witness: "", loansAccounted: false },
    save: (values) => submitChange({ kind: "count.finish", clientId, countId: count.id, ...values }),
    onSaved: () => (lines.length ? navigation.popTo("Count", { countId: count.id }) : navigation.popTo("Counts")),
  });
  const context = { state: view.state, now: view.now() };
  function atFinish(line) {
    const plan = planAtFinish(context, count, line);
    return isDoneAtFinish(count, line, plan) ? describePlan(plan) : t("counts.waitsForLead");
  }
  const label = t(lines.length ? "counts.confirmFinish" : "counts.giveUp");
  return (
    <FormPage form={form} title={title} submit={{ icon: "check", label }}>
      <Banner slim title={nameOfCount(count)} subtitle={count.sectionName} />
      {isOffline && <Notice tone="caution" message={t("counts.finalOffline")} />}
      <Differences lines={inBinOrder(lines.filter(differs))} resultOf={atFinish} />
      {uncounted.length > 0 && (
        <LineList title={t("counts.uncounted", { count: uncounted.length })} rows={inBinOrder(uncounted)} />
      )}
      {isShiftCheck(count) && <LoansToAccountFor form={form} view={view} sectionId={count.sectionId} />}
      <FormText
        form={form}
        name="witness"
        label={t("counts.witness")}
        placeholder={t("inventory.movement.optional")}
        autoCapitalize="words"
      />
      {!isOffline && <Caption>{t("counts.final")}</Caption>}
    </FormPage>
  );
}

export const FinishCountScreen = formScreen({
  titleKey: "counts.finish",
  needs: ["count"],
  isAllowed: ({ actor }, { count }) => can(actor, "count", count.sectionId),
  Form: FinishForm,
});
