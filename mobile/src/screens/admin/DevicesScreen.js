import { sortedBy } from "@benchstock/domain/order.js";
import { endDevice, loadDevices } from "../../actions/admin";
import { Card, ConfirmButton, EmptyState, Fact, Page } from "../../components/Common";
import { t } from "../../i18n";
import { formatAge } from "../../utils/dates";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

function DeviceCard({ device: { id, name, clerks, syncedAt }, reload }) {
  const names = sortedBy(clerks, "displayName").map(({ displayName }) => displayName);
  return (
    <Card title={name}>
      <Fact label={t("shared.devices.clerks")}>{names.join(", ") || t("shared.devices.nobody")}</Fact>
      {!!syncedAt && <Fact label={t("shared.devices.synced")}>{formatAge(syncedAt)}</Fact>}
      <ConfirmButton
        compact
        danger
        words="shared.devices"
        values={{ name }}
        variant="dangerPlain"
        icon="x-circle"
        fullLabel={t("shared.devices.endNamed", { name })}
        onConfirm={() => endDevice(id).then(reload)}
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
