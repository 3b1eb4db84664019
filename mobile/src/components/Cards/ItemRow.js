import { formatNiin } from "@benchstock/domain/stockNumber.js";
import { memo } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { t } from "../../i18n";
import { CATEGORY_ICONS } from "../../styles/icons";
import { useIsCramped } from "../../hooks/useWindowKind";
import { radius, space } from "../../styles/tokens";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { Text, Touchable } from "../Common";
import { ItemDuePill } from "../Due/DuePill";
import { LowStockPill, PendingPill } from "../Inventory/ItemPills";
import { KitPill } from "../Kits/KitPill";
import { WhoHasIt } from "../Loans/WhoHasIt";
import { ItemThumbnail } from "../Photos/ItemThumbnail";

const SHORTCUT_WIDTH = 66;
// A browser drops a line of plain space, and a long name would then run under the shortcut.
const NO_FACTS = "\u00a0";

/**
 * One line of the inventory. `onOpen` and `onIssue` take the item; without `onIssue` there is no shortcut.
 * Stock names are long, and may differ only at the end, so the name wraps over the row's whole width and
 * the shortcut sits beneath its end.
 */
export const ItemRow = memo(function ItemRow({ item, sectionName, onOpen, onIssue }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const clearOfShortcut = onIssue && styles.clearOfShortcut;
  return (
    <View>
      <Touchable style={styles.row} onPress={() => onOpen(item)}>
        {!isCramped && <ItemThumbnail item={item} icon={CATEGORY_ICONS[item.category]} />}
        <View style={styles.lines}>
          <Text variant="label" style={styles.name}>
            {joinFacts(item.nomenclature, item.shopName)}
          </Text>
          <WhoHasIt item={item} />
          <Text variant="small" tone="quiet" style={clearOfShortcut}>
            {joinFacts(item.niin ? formatNiin(item.niin) : item.partNumber, item.location, sectionName) || NO_FACTS}
          </Text>
          <View style={[styles.stock, clearOfShortcut]}>
            <Text variant="label" tone="accent">
              {formatQuantity(item.quantity, item.unitOfIssue)}
            </Text>
            <LowStockPill item={item} />
            <ItemDuePill item={item} />
            <KitPill item={item} />
            <PendingPill row={item} />
          </View>
        </View>
      </Touchable>
      {onIssue && (
        <Touchable
          label={t("inventory.issueNamed", { name: item.nomenclature })}
          style={styles.shortcut}
          onPress={() => onIssue(item)}
        >
          <Text variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
            {t("inventory.types.issue")}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  lines: { flex: 1, minWidth: 0 },
  name: { fontSize: 15 },
  stock: { minHeight: 26, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  clearOfShortcut: { marginRight: SHORTCUT_WIDTH },
  shortcut: {
    position: "absolute",
    right: 7,
    bottom: 7,
    width: SHORTCUT_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    backgroundColor: colors.tint,
  },
}));
