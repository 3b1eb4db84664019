import { differs } from "@benchstock/domain/counts/lines.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { matching, seenSerials } from "../../actions/counts";
import { Button, Chip, Fill, Icon, Pill, Row, Text } from "../../components/Common";
import { themedStyles } from "../../context/theme";
import { radius, size, space } from "../../styles/tokens";
import { formatDelta, formatQuantity, joinFacts } from "../../utils/quantities";

/** In a shift check, `left` is how many of the bin's `total` are still to be counted. */
export function BinHeading({ location, left, total, onAllPresent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bin = location || t("counts.noBin");
  const label = t(left < total ? "counts.restPresent" : "counts.allPresent");
  return (
    <Row style={[styles.bin, left !== false && styles.tallBin]}>
      <Fill>
        <Text variant="heading">{bin}</Text>
      </Fill>
      {left > 0 && <Button compact icon="check" label={label} fullLabel={`${label}: ${bin}`} onPress={onAllPresent} />}
      {left === 0 && <Icon name="check-circle" tone="good" />}
    </Row>
  );
}

function LinePill({ line, isBlind }) {
  const { t } = useTranslation();
  const counted = t("counts.counted", { quantity: formatQuantity(line.counted) });
  if (isBlind) return <Pill icon="check" label={counted} />;
  if (!differs(line)) return <Pill tone="good" icon="check" label={counted} />;
  return <Pill tone="caution" icon="alert-triangle" label={`${counted} (${formatDelta(line.difference)})`} />;
}

function SerialTicks({ view, item, line, mayCount, onSerial }) {
  const onHand = view.serialsOf(item.id).filter(({ status }) => status === "on_hand");
  const seenIds = new Set(line?.serials?.flatMap(({ id, seen }) => (seen ? [id] : [])));
  return (
    <Row wrap gap="sm">
      {onHand.map((serial) => (
        <Chip
          key={serial.id}
          icon={seenIds.has(serial.id) ? "check-square" : "square"}
          label={serial.serialNumber}
          selected={seenIds.has(serial.id)}
          disabled={!mayCount}
          onPress={() => onSerial(serial, !seenIds.has(serial.id))}
        />
      ))}
    </Row>
  );
}

/** The buttons keep their places once the item is counted, so that a row never moves under a finger. */
export function CountRow({ view, item, line, isBlind, isScanned, mayCount, onLine, onSerial, onAsk }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nomenclature, quantity, quantityOut, quantityMissing, unitOfIssue } = item;
  const button = (key, props) => (
    <Button compact variant="secondary" label={t(key)} fullLabel={`${t(key)}: ${nomenclature}`} {...props} />
  );
  return (
    <View
      role="group"
      aria-label={nomenclature}
      aria-current={isScanned}
      style={[styles.row, isScanned && styles.scanned]}
    >
      <Text variant="label">{joinFacts(nomenclature, item.shopName)}</Text>
      <Text variant="small" tone="quiet">
        {joinFacts(
          formatStockNumber(item) ?? item.partNumber,
          quantityOut > 0 && t("counts.out", { quantity: quantityOut }),
          quantityMissing > 0 && t("counts.missing", { quantity: quantityMissing }),
        )}
      </Text>
      {isSerialized(item) && <SerialTicks {...{ view, item, line, mayCount, onSerial }} />}
      <Row gap="sm" style={styles.answer}>
        <Fill>
          <Text variant="label" tone="accent">
            {isBlind
              ? t("counts.inUnit", item)
              : t("counts.expected", { quantity: formatQuantity(quantity, unitOfIssue) })}
          </Text>
          {!!line && <LinePill line={line} isBlind={isBlind} />}
        </Fill>
        {mayCount &&
          (isSerialized(item)
            ? button("counts.none", { onPress: () => onLine(seenSerials(item.id, [])) })
            : button("counts.number", { onPress: () => onAsk(item) }))}
        {mayCount &&
          !isBlind &&
          button("counts.matches", {
            variant: line ? "secondary" : "primary",
            onPress: () => onLine(matching(view, item)),
          })}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bin: { paddingTop: space.sm, paddingLeft: space.xs },
  tallBin: { minHeight: size.touch + space.sm },
  row: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  scanned: { borderColor: colors.accent, boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  answer: { minHeight: 46 },
}));
