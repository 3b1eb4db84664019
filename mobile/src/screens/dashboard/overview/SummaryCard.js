import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, ErrorNotice, Row, Text } from "../../../components/Common";
import { StockBar } from "../StockBar";
import { OrganizationHeading } from "./OrganizationHeading";

function Figure({ label, count, tone = "text" }) {
  const { t } = useTranslation();
  const value = t("dashboard.count", { count });
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={{ flexGrow: 1, minWidth: "28%" }}>
      <Text variant="title" role={undefined} tone={count ? tone : "text"}>
        {value}
      </Text>
      <Text variant="tag" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

/** With no connection at all, the page says so once, and each card does not repeat it. */
export function SummaryCard({ membership, data, error, asOf, isOffline, onRetry }) {
  const { t } = useTranslation();
  return (
    <Card testID={`summary-${membership.orgId}`}>
      <OrganizationHeading membership={membership} asOf={asOf} />
      {!!data && (
        <>
          <Row wrap gap="sm">
            <Figure label={t("dashboard.items")} count={data.items} />
            <Figure label={t("inventory.lowStock")} count={data.low} tone="caution" />
            <Figure label={t("dashboard.overview.openReviews")} count={data.openReviews} tone="bad" />
          </Row>
          <StockBar items={data.items} low={data.low} />
        </>
      )}
      {!data && (isOffline || !error) && (
        <Text tone="quiet">{t(isOffline ? "dashboard.overview.nothingHeld" : "dashboard.overview.asking")}</Text>
      )}
      {!isOffline && <ErrorNotice error={error} onRetry={onRetry} />}
    </Card>
  );
}
