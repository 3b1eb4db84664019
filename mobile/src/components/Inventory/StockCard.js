import { isLent, isLow } from "@benchstock/domain/items.js";
import { useNavigation } from "@react-navigation/native";
import { t } from "../../i18n";
import { twinsShown } from "../../queries/items";
import { space } from "../../styles/tokens";
import { describeLastCount } from "../../utils/counts";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { Caption, Card, Fill, Notice, ProgressBar, Row, Stack, Text } from "../Common";
import { ItemDuePill } from "../Due/DuePill";
import { WhoHasIt } from "../Loans/WhoHasIt";
import { LowStockPill, PendingPill } from "./ItemPills";

/** The minimum sits a third of the way along the bar, until the stock outgrows that scale. */
const BAR_IN_MINIMUMS = 3;

export function StockCard({ view, item }) {
  const { navigate } = useNavigation();
  const { quantity, minLevel, unitOfIssue } = item;
  const full = Math.max(quantity, minLevel * BAR_IN_MINIMUMS);
  const minimum =
    minLevel > 0
      ? t("inventory.minimumOf", { quantity: formatQuantity(minLevel, unitOfIssue) })
      : t("inventory.noMinimum");
  const isOver = isLent(item) && Object.values(item.countState?.unexplained ?? {}).some((over) => over > 0);
  const toExplain = (item.quantityUnrecorded > 0 || isOver) && {
    label: t("loans.explain.open"),
    onPress: () => navigate("Incidents", { section: item.sectionId }),
  };
  function whyCount() {
    const unrecorded = formatQuantity(item.quantityUnrecorded, unitOfIssue);
    if (item.quantityUnrecorded > 0) return t("loans.unrecordedAsksCount", { quantity: unrecorded });
    if (item.isInDoubt && twinsShown(view, item).length) return t("transfer.twinsAskCount");
    return t(
      isOver ? "loans.overAsksCount" : item.quantityIssued < 0 ? "loans.returnedAsksCount" : "inventory.needsRecount",
    );
  }
  return (
    <Card style={{ gap: space.sm }}>
      <Row gap="sm">
        <Fill>
          <Caption>{t("inventory.onHand")}</Caption>
          <Text variant="display">{formatQuantity(quantity, unitOfIssue)}</Text>
        </Fill>
        <Stack gap="xs" style={{ alignItems: "flex-end" }}>
          <LowStockPill item={item} />
          <ItemDuePill short item={item} />
          <PendingPill row={item} />
        </Stack>
      </Row>
      <WhoHasIt item={item} />
      {minLevel > 0 && (
        <ProgressBar
          label={t("inventory.stockLevel")}
          value={quantity / full}
          mark={minLevel / full}
          tone={isLow(item) ? "bad" : "good"}
        />
      )}
      <Caption>
        {joinFacts(
          minimum,
          item.stockTo && t("reorder.stockTo", { quantity: formatQuantity(item.stockTo, unitOfIssue) }),
          describeLastCount(item.countedAt),
        )}
      </Caption>
      {item.needsRecount && <Notice tone="caution" message={whyCount()} action={toExplain} />}
    </Card>
  );
}
