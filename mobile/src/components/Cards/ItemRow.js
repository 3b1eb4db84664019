import { formatNiin } from "@benchstock/domain/stockNumber.js";
import { createContext, memo, use } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { t } from "../../i18n";
import { CATEGORY_ICONS } from "../../styles/icons";
import { useSteadyCallback } from "../../hooks/useSteadyCallback";
import { useIsCramped } from "../../hooks/useWindowKind";
import { radius, space } from "../../styles/tokens";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { breakable, Text, Touchable } from "../Common";
import { ItemDuePill } from "../Due/DuePill";
import { LowStockPill, PendingPill } from "../Inventory/ItemPills";
import { KitPill } from "../Kits/KitPill";
import { WhoHasIt } from "../Loans/WhoHasIt";
import { ItemThumbnail } from "../Photos/ItemThumbnail";

const SHORTCUT_WIDTH = 66;
// A browser drops a line of plain space, and a long name would then run under the shortcut.
const NO_FACTS = "\u00a0";

/** The button's word, then the name. Having i18next put them together for each row would slow a search. */
export const issueLabelOf = (item) => `${t("inventory.types.issue")} ${item.nomenclature}`;

// A search or a scroll gives a drawn row to another item. These parts then change, and its Outline is left alone.
const RowContext = createContext(null);

function Picture() {
  const { item } = use(RowContext);
  return <ItemThumbnail item={item} icon={CATEGORY_ICONS[item.category]} />;
}

function Name() {
  const { item } = use(RowContext);
  return breakable(joinFacts(item.nomenclature, item.shopName));
}

const Holders = () => <WhoHasIt item={use(RowContext).item} />;

function Facts() {
  const { item, sectionName } = use(RowContext);
  const number = item.niin ? formatNiin(item.niin) : item.partNumber;
  return breakable(joinFacts(number, item.location, sectionName) || NO_FACTS);
}

function Quantity() {
  const { item } = use(RowContext);
  return formatQuantity(item.quantity, item.unitOfIssue);
}

function Pills() {
  const { item } = use(RowContext);
  return (
    <>
      <LowStockPill item={item} />
      <ItemDuePill item={item} />
      <KitPill item={item} />
      <PendingPill row={item} />
    </>
  );
}

function Shortcut({ style, children }) {
  const { item, onIssue } = use(RowContext);
  return (
    <Touchable label={issueLabelOf(item)} style={style} onPress={() => onIssue(item)}>
      {children}
    </Touchable>
  );
}

/**
 * Stock names are long, and may differ only at the end, so the name wraps over the row's whole width and the shortcut
 * sits beneath its end.
 */
const Outline = memo(function Outline({ hasShortcut, onPress }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const clearOfShortcut = hasShortcut && styles.clearOfShortcut;
  return (
    <View>
      <Touchable style={styles.row} onPress={onPress}>
        {!isCramped && <Picture />}
        <View style={styles.lines}>
          <Text variant="label" style={styles.name}>
            <Name />
          </Text>
          <Holders />
          <Text variant="small" tone="quiet" style={clearOfShortcut}>
            <Facts />
          </Text>
          <View style={[styles.stock, clearOfShortcut]}>
            <Text variant="label" tone="accent">
              <Quantity />
            </Text>
            <Pills />
          </View>
        </View>
      </Touchable>
      {hasShortcut && (
        <Shortcut style={styles.shortcut}>
          <Text variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
            {t("inventory.types.issue")}
          </Text>
        </Shortcut>
      )}
    </View>
  );
});

/** One line of the inventory. `onOpen` and `onIssue` take the item; without `onIssue` there is no shortcut. */
export const ItemRow = memo(function ItemRow({ item, sectionName, onOpen, onIssue }) {
  const open = useSteadyCallback(() => onOpen(item));
  return (
    <RowContext value={{ item, sectionName, onIssue }}>
      <Outline hasShortcut={!!onIssue} onPress={open} />
    </RowContext>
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
