import { earliestDateOf } from "@benchstock/domain/changes/destination.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { firstQuantityOf } from "@benchstock/domain/pieces.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { Banner, FormChoice, FormPage, FormText, StaleNotice } from "../../components/Common";
import { itemFormScreen } from "../../components/Inventory/formScreen";
import { destinationOfForm, joinsOfAttempt, TransferDestination } from "../../components/Inventory/TransferDestination";
import { transferTargets } from "../../components/Inventory/transferTargets";
import { LotField } from "../../components/Lots/LotChoice";
import { HandOverQuantityField } from "../../components/Movement/QuantityField";
import { MovementFooter } from "../../components/Movement/MovementFooter";
import { SerialField } from "../../components/Movement/SerialField";
import { attemptOf, useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { lotChoices, lotFieldsOf, lotIdOf } from "../../queries/lots";
import { previewChange } from "../../sync/prepare";
import { joinFacts } from "../../utils/quantities";

const chosen = (message) => v.pipe(v.string(), v.nonEmpty(t(message)));

const schemaFor = (item) =>
  v.object({
    ...(isSerialized(item)
      ? { serialId: chosen("inventory.movement.chooseSerial") }
      : { quantity: typedQuantitySchema }),
    toSectionId: chosen("transfer.chooseSection"),
    lotId: v.string(),
    note: v.string(),
  });

const onlyOne = (rows) => (rows.length === 1 ? rows[0].id : "");

function Footer({ form, view, item, changeOf }) {
  const { success, output } = v.safeParse(schemaFor(item), useFormValues(form));
  const change = success && changeOf(output);
  const canPreview = change && !view.state.transaction(change.clientId);
  const preview = canPreview ? previewChange(view, change) : null;
  return <MovementFooter {...{ form, item, preview }} label={t("transfer.confirm")} />;
}

function TransferForm({ view, item, review, params, title }) {
  const clientId = useClientId();
  const attempt = attemptOf(review);
  const joinsTwins = (attempt ?? params).toSectionId === item.sectionId;
  const sections = joinsTwins ? [view.section(item.sectionId)] : transferTargets(view, item);
  const serials = view.serialsOf(item.id).filter(({ status }) => status === "on_hand");
  const form = useChangeForm({
    schema: schemaFor(item),
    initialValues: () => ({
      quantity: String(attempt?.quantity ?? params.quantity ?? firstQuantityOf(item)),
      serialId: attempt?.serialId ?? params.serialId ?? onlyOne(serials),
      toSectionId: attempt?.toSectionId ?? params.toSectionId ?? onlyOne(sections),
      joins: attempt ? joinsOfAttempt(view, attempt) : (params.toItemId ?? ""),
      lotId: params.lotId ?? lotIdOf(attempt),
      note: attempt?.note ?? "",
    }),
    save(values) {
      guard.check();
      return submitChange(changeOf(values));
    },
    onSaved: useGoBack(),
  });
  const typed = useFormValues(form);
  const destination = destinationOfForm({ view, item, attempt, clientId }, typed);
  const { toItemId, joined } = destination;
  const sent = earliestDateOf(item, attempt);
  const result = [toItemId, !!joined, sent?.dueOn, joined?.dueOn].join();
  const guard = useStaleGuard(form, { [`${typed.toSectionId}/${typed.joins}`]: result });
  const common = { kind: "transfer", clientId, itemId: item.id, replaces: review?.id, occurredAt: attempt?.occurredAt };
  const changeOf = ({ lotId, ...values }) => ({
    ...common,
    ...values,
    ...lotFieldsOf(view, item, lotId),
    toItemId,
    ...sent,
  });
  const subtitle = joinFacts(t("transfer.from", view.section(item.sectionId)), item.shopName, item.partNumber);
  return (
    <FormPage form={form} title={title} footer={<Footer {...{ form, view, item, changeOf }} />}>
      <Banner slim title={item.nomenclature} subtitle={subtitle} />
      {isSerialized(item) ? (
        <SerialField form={form} serials={serials} whenNone={t("inventory.movement.noSerials.issue")} />
      ) : (
        <HandOverQuantityField form={form} item={item} label={t("inventory.fields.quantity")} />
      )}
      <LotField form={form} item={item} choices={lotChoices(view, item)} />
      <FormChoice
        form={form}
        name="toSectionId"
        label={t("transfer.toSection")}
        options={sections.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <StaleNotice guard={guard} message={t("transfer.stale")} answers={[{ label: t("queue.stale.checked") }]} />
      <TransferDestination {...destination} {...{ form, sent }} serial={view.serial(typed.serialId)} />
      <FormText
        form={form}
        name="note"
        label={t("inventory.fields.note")}
        placeholder={t("inventory.movement.optional")}
      />
    </FormPage>
  );
}

export const TransferScreen = itemFormScreen({ titleKey: "transfer.title", right: "manageItems", Form: TransferForm });
