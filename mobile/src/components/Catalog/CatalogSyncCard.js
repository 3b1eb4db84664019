import { useIsFocused } from "@react-navigation/native";
import { useAction } from "../../hooks/useAction";
import { usePolling } from "../../hooks/usePolling";
import { t } from "../../i18n";
import { isJobActive, refreshCatalog, syncCatalog, useCatalog } from "../../stores/catalog";
import { formatDateTime } from "../../utils/dates";
import { Caption, Card, ErrorNotice, Fact, Notice, ProgressBar, SmallButton, Stack, Text } from "../Common";

const WHILE_RUNNING_MS = 400;
const WHILE_IDLE_MS = 10_000;

/** The server's step fills the first half of the bar, and the device's the second. */
function Progress({ step, processed, total }) {
  const done = (step === "device" ? 1 : 0) + (total ? processed / total : 0);
  return (
    <Stack gap="xs">
      <Text variant="label">{t(`catalog.sync.steps.${step}`)}</Text>
      <ProgressBar label={t("catalog.sync.progress")} value={done / 2} />
      <Caption>{total ? t("catalog.sync.processed", { processed, total }) : t("catalog.sync.counting")}</Caption>
    </Stack>
  );
}

function Summary({ status, device }) {
  const { job, records, syncedAt } = status ?? { syncedAt: Date.parse(device.asOf) > 0 && device.syncedAt };
  const skipped = job?.status === "done" && job.skipped;
  return (
    <>
      <Fact label={t("catalog.sync.last")}>{syncedAt ? formatDateTime(syncedAt) : t("catalog.sync.never")}</Fact>
      {records > 0 && <Text>{t("catalog.sync.records", { count: records })}</Text>}
      {device.partial && <Text tone="quiet">{t("catalog.sync.partial")}</Text>}
      {skipped > 0 && <Notice tone="caution" message={t("catalog.sync.skipped", { count: skipped })} />}
    </>
  );
}

/** The NIIN Sync card of the Admin screen. */
export function CatalogSyncCard() {
  const { device, status, error } = useCatalog();
  const job = status?.job;
  const hasFailed = job?.status === "failed";
  const onServer = isJobActive(job) || (hasFailed && job.processed > 0);
  const progress = onServer ? { ...job, step: "server" } : device.download && { ...device.download, step: "device" };
  const isWorking = !error && (isJobActive(job) || progress?.step === "device");
  // What is left of a download needs no second reading of the files.
  const sync = useAction(progress?.step === "device" ? refreshCatalog : syncCatalog);
  const download = useAction(() => refreshCatalog({ evenWithoutRoom: true }));
  usePolling(refreshCatalog, isJobActive(job) ? WHILE_RUNNING_MS : WHILE_IDLE_MS, useIsFocused());
  const label = isWorking ? "running" : progress ? "resume" : "start";
  return (
    <Card title={t("catalog.sync.title")}>
      <Summary status={status} device={device} />
      {!!progress && <Progress {...progress} />}
      {hasFailed && <Notice tone="bad" title={t("catalog.sync.failed")} message={job.error} />}
      {!!device.noRoomAt && (
        <Notice
          tone="caution"
          message={t("catalog.sync.noRoom")}
          action={{ label: t("common.retry"), onPress: download.run }}
        />
      )}
      <ErrorNotice error={error} onRetry={sync.error ? sync.run : download.run} />
      <SmallButton icon="refresh-cw" label={t(`catalog.sync.${label}`)} disabled={isWorking} onPress={sync.run} />
    </Card>
  );
}
