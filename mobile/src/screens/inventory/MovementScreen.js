import { changesHands, requireDetails, RIGHT_FOR_TYPE } from "@benchstock/domain/changes/transaction.js";
import { can } from "@benchstock/domain/permissions.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { submitChange } from "../../actions/queue";
import { Banner, Page, SubmitButton, useDiscardGuard } from "../../components/Common";
import { useFormGate } from "../../components/Inventory/useFormGate";
import { Remaining } from "../../components/Movement/Remaining";
import { PhotoField } from "../../components/Photos/PhotoField";
import { usePhotoDraft } from "../../components/Photos/usePhotoDraft";
import { attemptOf, useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useView } from "../../hooks/useSnapshot";
import { joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";
import { AdjustFields, HandOverFields, ReceiveFields } from "./MovementFields";
import { movementSchema, openingValues, previewMovement, toMovement } from "./movementForm";

const FIELDS = { issue: HandOverFields, turn_in: HandOverFields, receive: ReceiveFields, adjust: AdjustFields };

function Footer({ form, view, subject }) {
  const { t } = useTranslation();
  const typed = useFormValues(form);
  // Once the change is saved the view includes it, and a preview would count it again.
  const isSaved = !!view.state.transaction(subject.clientId);
  return (
    <>
      <Remaining item={subject.item} preview={isSaved ? null : previewMovement(view, subject, typed)} />
      <SubmitButton form={form} icon="check" label={t(`inventory.movement.confirm.${subject.type}`)} />
    </>
  );
}

function MovementForm({ view, item, review, type, params, title }) {
  const { t } = useTranslation();
  const clientId = useClientId();
  const [seen, setSeen] = useState(item.quantity);
  const photos = usePhotoDraft({ itemId: item.id, transactionId: clientId, replaces: review?.id });
  const subject = { clientId, item, type, review, attempt: attemptOf(review), seen };
  const form = useChangeForm({
    schema: movementSchema(item),
    initialValues: () => openingValues({ view, params, ...subject }),
    save(values) {
      const change = toMovement(subject, values);
      requireDetails(change, item);
      return photos.saveWith(() => submitChange(change));
    },
    onSaved: useGoBack(),
  });
  const discardDialog = useDiscardGuard(form, photos.changed);
  const Fields = FIELDS[type];
  const onHand = t("inventory.movement.now", { quantity: formatWithPieces(item.quantity, item) });

  return (
    <Page title={title} footer={<Footer form={form} view={view} subject={subject} />}>
      <Banner
        slim
        title={item.nomenclature}
        subtitle={joinFacts(formatStockNumber(item) ?? item.partNumber, onHand, item.location)}
      />
      <Fields form={form} view={view} item={item} type={type} seen={seen} onSee={setSeen} />
      {changesHands({ type }) && <PhotoField draft={photos} />}
      {discardDialog}
    </Page>
  );
}

/** The screen for one type of transaction. */
export const movementScreen = (type) =>
  function MovementScreen({ route: { params } }) {
    const { t } = useTranslation();
    const view = useView();
    const title = t(`inventory.types.${type}`);
    const { page, rows } = useFormGate({
      title,
      view,
      rows: { item: view.item(params.itemId), ...(params.reviewId && { review: view.review(params.reviewId) }) },
      isAllowed: ({ item }) => can(view.actor, RIGHT_FOR_TYPE[type], item.sectionId),
    });
    return page ?? <MovementForm {...rows} {...{ view, type, params, title }} />;
  };
