import { loadBackupStatus } from "../../actions/backups";
import { Card, Fact, Notice, Text } from "../../components/Common";
import { t } from "../../i18n";
import { formatDateTime } from "../../utils/dates";
import { useServerData } from "./useServerData";

const USUAL_DELAY_SECONDS = 5;

export function BackupCard() {
  const { data } = useServerData(loadBackupStatus);
  if (!data) return null;
  const { lastGoodAt, problem, sharesDisk, secondsBehind } = data;
  const isBehind = secondsBehind > USUAL_DELAY_SECONDS;
  return (
    <Card title={t("backups.title")}>
      <Fact label={t("backups.lastGood")}>{lastGoodAt ? formatDateTime(lastGoodAt) : t("backups.none")}</Fact>
      {!!lastGoodAt && (
        <Fact label={t("backups.since")}>
          {isBehind ? t("backups.behind", { count: Math.ceil(secondsBehind / 60) }) : t("backups.copied")}
        </Fact>
      )}
      {!!lastGoodAt && isBehind && (
        <Notice tone="bad" message={`${t("backups.notCopying")} ${t("backups.tellOperator")}`} />
      )}
      <Text tone="quiet">{t("backups.schedule")}</Text>
      {!!problem && (
        <Notice
          tone="bad"
          title={t("backups.failed", { time: formatDateTime(problem.at) })}
          message={`${t(`backups.problems.${problem.code}`, { count: problem.count })} ${t("backups.tellOperator")}`}
        />
      )}
      {sharesDisk && (
        <Notice tone="caution" title={t("backups.sharesDisk.title")} message={t("backups.sharesDisk.message")} />
      )}
    </Card>
  );
}
