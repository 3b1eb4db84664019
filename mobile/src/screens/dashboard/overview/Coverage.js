import { Caption, Notice } from "../../../components/Common";
import { t } from "../../../i18n";

/** Says which organizations the matches do not cover yet, so that silence is never taken for "none in stock". */
export function Coverage({ organizations, onRetry }) {
  const missing = organizations.filter(({ data }) => !data);
  const names = missing.filter(({ error }) => error).map(({ membership }) => membership.orgName);
  const waiting = missing.length - names.length;
  const searched = organizations.length - missing.length;
  return (
    <>
      <Caption role="status">
        {t(waiting ? "dashboard.overview.searching" : "dashboard.overview.searched", {
          searched,
          count: organizations.length,
        })}
      </Caption>
      {names.length > 0 && (
        <Notice
          tone="caution"
          title={t("dashboard.overview.notSearched")}
          message={names.join(", ")}
          action={{ label: t("common.retry"), onPress: onRetry }}
        />
      )}
    </>
  );
}
