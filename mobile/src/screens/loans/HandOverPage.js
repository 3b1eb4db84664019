import { requireDetails } from "@benchstock/domain/changes/transaction.js";
import { Refusal } from "@benchstock/domain/errors.js";
import { numberOfItem } from "@benchstock/domain/stockNumber.js";
import { useEffect, useRef } from "react";
import * as v from "valibot";
import { submitChanges } from "../../actions/queue";
import { Banner, FormPage } from "../../components/Common";
import { MovementFooter } from "../../components/Movement/MovementFooter";
import { PhotoField } from "../../components/Photos/PhotoField";
import { usePhotoDraft } from "../../components/Photos/usePhotoDraft";
import { attemptOf, useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { hideConfirmation, showConfirmation } from "../../stores/confirmation";
import { previewChange } from "../../sync/prepare";
import { describeShare } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";
import { requireAgreedName } from "./handOverValues";

/** Stand-ins for what has no effect on the stock, so that a quantity is previewed before the rest is filled in. */
const UNFILLED = { toFrom: "-", jobRef: "-", equipment: "0", cause: "lost", note: "---" };

/**
 * The form of an issue, a turn-in or a report, with its photo. `openingValues(subject)` fills it, and
 * `toChange(subject, values)` gives the change's own fields or throws a Refusal. `changesOf(subject, change, values)`
 * gives all that are saved, where that is more than the one.
 */
export function useHandOverForm(subject, { schema, openingValues, toChange, changesOf }) {
  const { view, item, review } = subject;
  const clientId = useClientId();
  const savedIds = useRef([]);
  const goBack = useGoBack();
  const photos = usePhotoDraft({ itemId: item.id, transactionId: clientId, replaces: review?.id });
  useEffect(hideConfirmation, []);

  const changeOf = (values) => ({
    // What is corrected still happened when it did.
    ...{ clientId, replaces: review?.id, occurredAt: attemptOf(review)?.occurredAt },
    ...toChange(subject, values),
  });

  function preview(typed) {
    const { success, output } = v.safeParse(schema, { ...typed, ...UNFILLED });
    // Once the change is saved the view includes it, and a preview would count it again.
    if (!success || view.state.transaction(clientId)) return null;
    try {
      return previewChange(view, changeOf(output));
    } catch (refusal) {
      if (refusal instanceof Refusal) return { refusal };
      throw refusal;
    }
  }

  const form = useChangeForm({
    schema,
    initialValues: () => openingValues(subject),
    save(values) {
      const change = changeOf(values);
      requireDetails(change, item, view.state);
      requireAgreedName(subject, change, values);
      const changes = changesOf?.(subject, change, values) ?? [change];
      savedIds.current = changes.filter(({ kind }) => kind === change.kind).map((each) => each.clientId);
      return photos.saveWith(() => submitChanges(changes));
    },
    onSaved() {
      goBack();
      showConfirmation(savedIds.current);
    },
  });
  return { form, photos, preview };
}

function Footer({ form, item, preview, confirmLabel }) {
  return <MovementFooter {...{ form, item }} preview={preview(useFormValues(form))} label={confirmLabel} />;
}

/** Takes the subject, and what useHandOverForm gives. */
export function HandOverPage({ title, photos, photoLabel, children, ...footer }) {
  const { form, item } = footer;
  const onHand = t("inventory.movement.now", { quantity: formatWithPieces(item.quantity, item) });
  const facts = joinFacts(numberOfItem(item), describeShare(item) ?? onHand, item.location);
  return (
    <FormPage form={form} alsoChanged={photos.changed} title={title} footer={<Footer {...footer} />}>
      <Banner slim title={item.nomenclature} subtitle={facts} />
      {children}
      <PhotoField draft={photos} label={photoLabel} />
    </FormPage>
  );
}
