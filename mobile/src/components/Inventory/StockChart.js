import { useDailyTotals } from "../../hooks/useDailyTotals";
import { t } from "../../i18n";
import { stockLevels } from "../../queries/dailyTotals";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { Caption, Card, DayChart } from "../Common";

const DAYS = 90;

export function StockChart({ view, item }) {
  const { starts, totals, loading } = useDailyTotals(view, DAYS, { item: item.id });
  const levels = stockLevels(item.quantity, totals);
  // An issue dated before the receipt that covered it would dip under zero, where no shelf can go.
  const known = levels.filter((level) => level !== null).map((level) => Math.max(0, level));
  const format = (quantity) => formatQuantity(quantity, item.unitOfIssue);
  // A bare quantity at the top of the scale could be taken for the stock.
  const scaleOf = (top) => t("dashboard.charts.upTo", { quantity: format(top) });
  const range = t("dashboard.charts.stockRange", {
    count: known.length,
    lowest: format(Math.min(...known)),
    highest: format(Math.max(...known)),
  });
  return (
    <Card title={t("dashboard.charts.stock")}>
      <DayChart joined label={range} values={levels} mark={item.minLevel} format={scaleOf} {...{ starts, loading }} />
      <Caption>{joinFacts(range, item.minLevel > 0 && t("dashboard.charts.minimumLine"))}</Caption>
    </Card>
  );
}
