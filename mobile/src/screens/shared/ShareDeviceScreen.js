import { deviceNameSchema, leadsDevice } from "@benchstock/domain/sharedDevices.js";
import { shareDevice } from "../../actions/sharedDevice";
import { EmptyState, FormPage, FormText, Notice, Page, Text } from "../../components/Common";
import { totalOf, useOwnUnsent } from "../../components/Sync/useUnsent";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { useMembership } from "../../stores/session";
import { NO_PIN, PinFields, withNewPin } from "./PinFields";

const schema = withNewPin({ deviceName: deviceNameSchema });

export function ShareDeviceScreen() {
  const membership = useMembership();
  const form = useSchemaForm({ schema, defaultValues: { deviceName: "", ...NO_PIN }, onSubmit: shareDevice });
  const elsewhere = totalOf(useOwnUnsent().filter(({ scope }) => scope.orgId !== membership?.orgId));
  const title = t("shared.share.title");
  if (!leadsDevice(membership)) {
    return (
      <Page title={title}>
        <EmptyState icon="lock" message={t("shared.share.leadsOnly")} />
      </Page>
    );
  }
  return (
    <FormPage form={form} title={title} submit={{ label: title }}>
      <Text>{t("shared.share.how", { name: membership.orgName })}</Text>
      {elsewhere > 0 && <Notice tone="caution" message={t("shared.share.elsewhere", { count: elsewhere })} />}
      <FormText form={form} name="deviceName" label={t("shared.share.name")} hint={t("shared.share.nameHint")} />
      <PinFields form={form} />
      <Notice icon="shield" message={t("shared.share.limits")} />
    </FormPage>
  );
}
