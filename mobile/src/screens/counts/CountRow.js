import { piecesOfQuantity, usuallyInPieces } from "@benchstock/domain/pieces.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { memo } from "react";
import { View } from "react-native";
import { matching, seenSerials } from "../../actions/counts";
import {
  Button,
  Caption,
  CheckChip,
  Fill,
  Icon,
  Pill,
  Row,
  rowSurface,
  SmallButton,
  Text,
} from "../../components/Common";
import { themedStyles } from "../../context/theme";
import { useWidthForText } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { size, space } from "../../styles/tokens";
import { nameInCount } from "../../utils/counts";
import { formatDelta, joinFacts } from "../../utils/quantities";
import { formatWithPieces } from "../../utils/units";

// Under this width, the figures have no room beside a row's two buttons.
const WIDTH_FOR_ONE_LINE = 360;

/** Only the next thing to count has a solid button. */
const variantOf = (isNext) => (isNext ? "primary" : "secondary");

/** In a shift check, `left` is how many of the bin's items are still to be counted. */
export function BinHeading({ location, left, isBegun, isNext, onAllPresent }) {
  const styles = useStyles();
  const bin = location || t("counts.noBin");
  const label = t(isBegun ? "counts.restPresent" : "counts.allPresent");
  return (
    <Row wrap gap="sm" style={[styles.bin, left !== false && styles.tallBin]}>
      <Text variant="heading" style={styles.binName}>
        {bin}
      </Text>
      {left > 0 && (
        <Button
          compact
          variant={variantOf(isNext)}
          icon="check"
          label={label}
          fullLabel={`${label}: ${bin}`}
          onPress={onAllPresent}
        />
      )}
      {left === 0 && <Icon name="check-circle" tone="good" />}
    </Row>
  );
}

function LinePill({ item, counted, difference, isBlind }) {
  const inPieces = usuallyInPieces(item);
  const shown = (quantity) => (inPieces ? piecesOfQuantity(item, quantity) : quantity);
  const label = t(inPieces ? "counts.countedPieces" : "counts.counted", { quantity: shown(counted) });
  if (isBlind) return <Pill icon="check" label={label} />;
  if (difference === null) return <Pill tone="good" icon="check" label={label} />;
  return <Pill tone="caution" icon="alert-triangle" label={`${label} (${formatDelta(shown(difference))})`} />;
}

function SerialTicks({ serials, seen, mayCount, onSerial }) {
  const seenIds = new Set(seen?.flatMap((serial) => (serial.seen ? [serial.id] : [])));
  return (
    <Row wrap gap="sm">
      {serials.map((serial) => (
        <CheckChip
          key={serial.id}
          label={serial.serialNumber}
          selected={seenIds.has(serial.id)}
          disabled={!mayCount}
          onPress={() => onSerial(serial, !seenIds.has(serial.id))}
        />
      ))}
    </Row>
  );
}

/**
 * A counted item has its line's `counted`, its `difference` or null if it matches, and its serials as they were `seen`.
 * The buttons keep their places, so that a row never moves under a finger.
 */
export const CountRow = memo(function CountRow(props) {
  const { item, serials, counted, difference, seen, isBlind, isScanned, isNext, mayCount } = props;
  const { onLine, onSerial, onAsk } = props;
  const isCounted = counted !== undefined;
  const styles = useStyles();
  const { quantity, quantityOut, quantityMissing } = item;
  const isNarrow = useWidthForText() < WIDTH_FOR_ONE_LINE;
  const name = nameInCount(item);
  // One that was scanned though the record has it elsewhere is shown too, so that its tick can be cleared.
  const unexpected = seen?.filter((serial) => serial.seen && !serials?.some(({ id }) => id === serial.id)) ?? [];
  const ticked = serials && [...serials, ...unexpected.map((serial) => ({ ...serial, itemId: item.id }))];
  const button = (key, more) => (
    <SmallButton label={t(key)} fullLabel={`${t(key)}: ${name}`} style={isNarrow && styles.wide} {...more} />
  );
  return (
    <View role="group" aria-label={name} aria-current={isScanned} style={[styles.row, isScanned && styles.scanned]}>
      <Text variant="label">{joinFacts(item.nomenclature, item.shopName)}</Text>
      <Caption>
        {joinFacts(
          formatStockNumber(item),
          item.partNumber,
          quantityOut > 0 && t("counts.out", { quantity: quantityOut }),
          quantityMissing > 0 && t("counts.missing", { quantity: quantityMissing }),
        )}
      </Caption>
      {!!serials && <SerialTicks serials={ticked} {...{ seen, mayCount, onSerial }} />}
      <Row wrap={isNarrow} gap="sm" style={styles.answer}>
        <Fill style={isNarrow && styles.ownLine}>
          <Text variant="label" tone="accent">
            {isBlind ? t("counts.inUnit", item) : t("counts.expected", { quantity: formatWithPieces(quantity, item) })}
          </Text>
          {isCounted && <LinePill {...{ item, counted, difference, isBlind }} />}
        </Fill>
        {mayCount &&
          (serials
            ? button("counts.none", { onPress: () => onLine(seenSerials(item.id, [], ticked)) })
            : button("counts.number", { variant: variantOf(isNext && isBlind), onPress: () => onAsk(item) }))}
        {mayCount &&
          !isBlind &&
          button("counts.matches", {
            variant: variantOf(isNext && !isCounted),
            onPress: () => onLine(matching(item, serials)),
          })}
      </Row>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bin: { paddingTop: space.sm, paddingLeft: space.xs },
  binName: { flexGrow: 1, flexShrink: 1 },
  tallBin: { minHeight: size.touch + space.sm },
  row: {
    ...rowSurface(colors),
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  scanned: { borderColor: colors.accent, boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  ownLine: { flexBasis: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  wide: { flexGrow: 1 },
  answer: { minHeight: 46 },
}));
