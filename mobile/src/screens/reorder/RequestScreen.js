import { requestFields } from "@benchstock/domain/changes/requests.js";
import { dueInOf } from "@benchstock/domain/orders.js";
import { canSomewhere } from "@benchstock/domain/permissions.js";
import { typedQuantitySchema } from "@benchstock/domain/quantity.js";
import { useState } from "react";
import * as v from "valibot";
import { submitChange } from "../../actions/queue";
import { Banner, Button, FormChoice, FormPage, FormText, Notice, Page, useBoundField } from "../../components/Common";
import { formScreen } from "../../components/Inventory/formScreen";
import { HandOverQuantityField, Stepper } from "../../components/Movement/QuantityField";
import { RequestRow } from "../../components/Requests/RequestRow";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { requestsOfItem, requestWithId, sectionsToRequestFor, stockIn } from "../../queries/requests";
import { usualSection } from "../../queries/usualSection";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { amountOfRequest } from "../../utils/requests";
import { typedValues } from "../loans/handOverValues";

const schema = v.object({
  sectionId: requestFields.sectionId,
  description: requestFields.description,
  quantity: v.pipe(typedQuantitySchema, requestFields.quantity),
  jobRef: requestFields.jobRef,
});

function DescriptionFields({ form }) {
  const label = t("inventory.fields.quantity");
  return (
    <>
      <FormText form={form} name="description" label={t("requests.what")} hint={t("requests.whatHint")} />
      <Stepper {...useBoundField(form, "quantity")} label={label} heading={label} />
    </>
  );
}

/** What is already on its way, so that nobody asks twice for one need. */
function AlreadyAsked({ view, item, sectionId }) {
  const dueIn = item.sectionId === sectionId && dueInOf(view.state.ordersOf(item.id));
  const asked = requestsOfItem(view, item.id)
    .filter((request) => request.sectionId === sectionId)
    .map((request) => joinFacts(request.userName, amountOfRequest(request, request.quantity), request.jobRef));
  return (
    <>
      {dueIn > 0 && (
        <Notice icon="truck" message={t("requests.joins", { quantity: formatQuantity(dueIn, item.unitOfIssue) })} />
      )}
      {asked.length > 0 && <Notice tone="caution" title={t("requests.alreadyAsked")} message={asked.join("\n")} />}
    </>
  );
}

function RequestForm({ view, item: named, params, title, clientId, onSaved }) {
  const sections = sectionsToRequestFor(view);
  const itemFor = (sectionId) => named && stockIn(view, named, sectionId);
  const form = useChangeForm({
    schema,
    initialValues: () => ({
      sectionId: (sections.find(({ id }) => id === (named ?? params).sectionId) ?? usualSection(view, sections))?.id,
      description: named ? "" : (params.description ?? "").replace(/\p{Cc}/gu, " ").trim(),
      quantity: String(params.quantity ?? (named ? typedValues(named, {}).quantity : 1)),
      jobRef: params.jobRef ?? "",
    }),
    save: (values) =>
      submitChange({ kind: "request.create", clientId, ...values, itemId: itemFor(values.sectionId)?.id }),
    onSaved,
  });
  const { sectionId } = useFormValues(form);
  const item = itemFor(sectionId);
  return (
    <FormPage form={form} title={title} submit={{ icon: "send", label: t("requests.send") }}>
      {item ? (
        <>
          <Banner
            slim
            title={item.nomenclature}
            subtitle={t("requests.heldIn", {
              quantity: formatQuantity(item.quantity, item.unitOfIssue),
              name: view.section(item.sectionId)?.name,
            })}
          />
          <AlreadyAsked {...{ view, item, sectionId }} />
          <HandOverQuantityField form={form} item={item} label={t("inventory.fields.quantity")} />
        </>
      ) : (
        <DescriptionFields form={form} />
      )}
      <FormText
        form={form}
        name="jobRef"
        label={t("inventory.fields.jobRef")}
        placeholder={t("inventory.movement.optional")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {sections.length > 1 && (
        <FormChoice
          form={form}
          name="sectionId"
          label={t("requests.forSection")}
          options={sections.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </FormPage>
  );
}

function Saved({ view, request, title }) {
  return (
    <Page title={title} footer={<Button label={t("common.done")} onPress={useGoBack()} />}>
      <Notice tone="good" title={t("requests.saved")} message={t("requests.savedHint")} />
      {request && <RequestRow {...{ view, request }} />}
    </Page>
  );
}

function Request(subject) {
  const clientId = useClientId();
  const [isSaved, setSaved] = useState(false);
  if (isSaved) return <Saved {...subject} request={requestWithId(subject.view, clientId)} />;
  return <RequestForm {...subject} clientId={clientId} onSaved={() => setSaved(true)} />;
}

/** Params: `itemId` or `description`, and any of `sectionId`, `quantity` and `jobRef`. */
export const RequestScreen = formScreen({
  titleKey: "requests.title",
  mayTake: ["item"],
  isAllowed: ({ actor }) => canSomewhere(actor, "request"),
  Form: Request,
});
