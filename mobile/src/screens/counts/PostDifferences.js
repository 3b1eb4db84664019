import { MAX_NAMED_DIFFERENCES, plannerOf } from "@benchstock/domain/changes/postCount.js";
import { differs, inBinOrder, openLines } from "@benchstock/domain/counts/lines.js";
import { useState } from "react";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { CheckChip, ErrorNotice, FormPage, FormText, Notice, Row, Stack, Text } from "../../components/Common";
import { useOneTap } from "../../components/Loans/useOneTap";
import { WhoseIsIt } from "../../components/Loans/WhoseIsIt";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { asBackBy, explanationsOf } from "../../queries/toExplain";
import { describePlan } from "../../utils/counts";
import { describeExplanations, turnInOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { Differences } from "./LineList";
import { MissingTools } from "./MissingTools";

const schema = v.object({ note: v.string() });

const toggled = (ids, id) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);

/** A count's open `lines`, and the lead's `choices` as the fields of its posting. `extras` keeps how many each was over. */
export function usePosting(view, count) {
  const [leftOut, setLeftOut] = useState([]);
  const [extras, setExtras] = useState({});
  const [reportsLost, setReportsLost] = useState(true);
  const lines = count?.unpostedCount ? openLines(view.state, count.id) : [];
  const shown = lines.filter((line) => differs(line) && !leftOut.includes(line.itemId)).map(({ itemId }) => itemId);
  const isExtra = ({ itemId, difference }) => extras[itemId] === difference;
  return {
    lines,
    // The differences on screen are named, so that no other is posted unseen.
    choices: {
      itemIds: shown.length > MAX_NAMED_DIFFERENCES && !leftOut.length ? undefined : shown,
      extraItemIds: lines.filter(isExtra).map(({ itemId }) => itemId),
      reportsLost,
    },
    isExtra,
    isLeftOut: ({ itemId }) => leftOut.includes(itemId),
    toggleExtra: (line) => setExtras({ ...extras, [line.itemId]: isExtra(line) ? null : line.difference }),
    toggleLeftOut: ({ itemId }) => setLeftOut(toggled(leftOut, itemId)),
    setReportsLost,
  };
}

/** A finished count's page for the lead who posts it. The reason stands over its children. */
export function PostingPage({ title, banner, count: { id: countId }, posting, children }) {
  const clientId = useClientId();
  const form = useChangeForm({
    schema,
    initialValues: { note: "" },
    save: ({ note }) => submitChange({ kind: "count.post", clientId, countId, note, ...posting.choices }),
    onSaved() {},
  });
  return (
    <FormPage form={form} title={title} submit={{ icon: "check", label: t("counts.post") }}>
      {banner}
      <FormText submits form={form} name="note" label={t("inventory.fields.note")} />
      {children}
    </FormPage>
  );
}

const canChoose = (plan) => !["matched", "superseded"].includes(plan.result);

const LineChip = ({ line, textKey, ...chip }) => (
  <CheckChip {...chip} label={t(textKey)} aria-label={joinFacts(t(textKey), line.nomenclature)} />
);

/** Who holds a tool that was counted over, and only after that the choice to add it. */
function LineChoices({ view, line, plan, posting, mayPost }) {
  const save = useOneTap();
  const { itemId, countedAt } = line;
  const over = (plan.left ?? []).filter(([, quantity]) => quantity > 0);
  const explanations = over.map(([serialId]) => explanationsOf(view, { itemId, serialId, since: countedAt }));
  const mayBeExtra = !line.serials && (over.length > 0 || posting.isExtra(line));
  const close = (loan) =>
    save.run(turnInOf(loan, { quantity: Math.min(loan.quantity, over[0][1]), ...asBackBy(countedAt) }));
  if (!over.length && !mayBeExtra) return null;
  return (
    <Stack gap="xs">
      {over.length > 0 && <Text variant="small">{explanations.map(describeExplanations).join(" ")}</Text>}
      <WhoseIsIt view={view} loans={explanations.flatMap(({ loans }) => loans)} onClose={mayPost && close} />
      <ErrorNotice error={save.error} />
      {mayPost && mayBeExtra && canChoose(plan) && (
        <Row>
          <LineChip
            line={line}
            textKey="loans.explain.answers.extra"
            selected={posting.isExtra(line)}
            onPress={() => posting.toggleExtra(line)}
          />
        </Row>
      )}
    </Stack>
  );
}

/** The differences that wait for a lead, each with what posting would do. */
export function PostDifferences({ view, count, posting, mayPost }) {
  const { lines, choices } = posting;
  const planOf = plannerOf({ state: view.state, now: view.now() }, count, choices);
  const lacksTools = lines.some(({ itemId, difference }) => difference < 0 && view.item(itemId)?.category === "tool");
  const leaveOut = (line) =>
    mayPost &&
    canChoose(planOf(line)) && (
      <LineChip
        line={line}
        textKey="counts.leaveOut"
        selected={posting.isLeftOut(line)}
        onPress={() => posting.toggleLeftOut(line)}
      />
    );
  return (
    <>
      {mayPost && lacksTools && <MissingTools value={choices.reportsLost} onChange={posting.setReportsLost} />}
      <Differences
        lines={inBinOrder(lines)}
        resultOf={(line) => describePlan(planOf(line))}
        action={leaveOut}
        below={(line) => <LineChoices {...{ view, line, posting, mayPost }} plan={planOf(line)} />}
      />
      {!mayPost && <Notice icon="clock" message={t("counts.leadPosts")} />}
    </>
  );
}
