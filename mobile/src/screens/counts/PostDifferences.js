import { resultOf } from "@benchstock/domain/changes/countDifferences.js";
import { MAX_NAMED_DIFFERENCES } from "@benchstock/domain/changes/postCount.js";
import { differs, inBinOrder, openLines } from "@benchstock/domain/counts/lines.js";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { FormText, Notice, SubmitButton, useDiscardGuard } from "../../components/Common";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { Differences } from "./LineList";

const schema = v.object({ note: v.string() });

/** Names the differences that are on screen, so that no other is posted unseen. */
export function PostForm({ view, count: { id: countId } }) {
  const { t } = useTranslation();
  const clientId = useClientId();
  const shown = openLines(view.state, countId)
    .filter(differs)
    .map(({ itemId }) => itemId);
  const itemIds = shown.length > MAX_NAMED_DIFFERENCES ? undefined : shown;
  const form = useChangeForm({
    schema,
    initialValues: { note: "" },
    save: ({ note }) => submitChange({ kind: "count.post", clientId, countId, note, itemIds }),
    onSaved() {},
  });
  const discardDialog = useDiscardGuard(form);
  return (
    <>
      <FormText submits form={form} name="note" label={t("inventory.fields.note")} />
      <SubmitButton form={form} icon="check" label={t("counts.post")} />
      {discardDialog}
    </>
  );
}

/** The differences that wait for a lead, each with what posting would do. */
export function PostDifferences({ view, count, mayPost }) {
  const { t } = useTranslation();
  const lines = inBinOrder(openLines(view.state, count.id));
  const context = { state: view.state, now: view.now() };
  return (
    <>
      <Differences lines={lines} resultOf={(line) => t(`counts.willBe.${resultOf(context, count, line)}`)} />
      {!mayPost && <Notice icon="clock" message={t("counts.leadPosts")} />}
    </>
  );
}
