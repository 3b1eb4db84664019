import { Caption, Card, DayChart } from "../../components/Common";
import { useDailyTotals } from "../../hooks/useDailyTotals";
import { t } from "../../i18n";

const DAYS = 30;

export function IssuesChart({ view, sectionIds }) {
  const { starts, totals, loading } = useDailyTotals(view, DAYS, { sectionIds });
  const known = totals.filter((total) => total !== null);
  const summary = t("dashboard.charts.issuesIn", {
    count: known.reduce((sum, total) => sum + total, 0),
    days: t("dashboard.charts.days", { count: known.length }),
  });
  const format = (count) => t("dashboard.charts.perDay", { count });
  return (
    <Card title={t("dashboard.charts.issues")}>
      <DayChart
        label={known.length ? summary : t("dashboard.charts.issues")}
        values={totals}
        {...{ starts, loading, format }}
      />
      {known.length > 0 && <Caption>{summary}</Caption>}
    </Card>
  );
}
