import { sortedBy } from "@benchstock/domain/order.js";
import { useState } from "react";
import { endDevice, loadDevices } from "../../actions/admin";
import { Button, Card, ConfirmDialog, EmptyState, Fact, Page } from "../../components/Common";
import { t } from "../../i18n";
import { formatAge } from "../../utils/dates";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

function DeviceCard({ device: { id, name, clerks, syncedAt }, reload }) {
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const names = sortedBy(clerks, "displayName").map(({ displayName }) => displayName);
  return (
    <Card title={name}>
      <Fact label={t("shared.devices.clerks")}>{names.join(", ") || t("shared.devices.nobody")}</Fact>
      {!!syncedAt && <Fact label={t("shared.devices.synced")}>{formatAge(syncedAt)}</Fact>}
      <Button
        compact
        variant="dangerPlain"
        icon="x-circle"
        label={t("shared.devices.end")}
        fullLabel={t("shared.devices.endNamed", { name })}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t("shared.devices.question", { name })}
        message={t("shared.devices.consequence")}
        confirmLabel={t("shared.devices.end")}
        onConfirm={() => endDevice(id).then(reload).then(close)}
        onCancel={close}
      />
    </Card>
  );
}

export function DevicesScreen() {
  const load = useServerData(loadDevices);
  const devices = load.data?.devices;
  return (
    <Page title={t("shared.devices.title")}>
      <ServerStatus load={load} />
      {devices?.map((device) => (
        <DeviceCard key={device.id} device={device} reload={load.reload} />
      ))}
      {devices?.length === 0 && (
        <EmptyState icon="tablet" title={t("shared.devices.none")} message={t("shared.devices.how")} />
      )}
    </Page>
  );
}
