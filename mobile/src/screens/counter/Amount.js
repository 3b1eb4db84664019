import { isLent } from "@benchstock/domain/items.js";
import { piecesPerUnit } from "@benchstock/domain/pieces.js";
import { StyleSheet } from "react-native";
import { Row, Text } from "../../components/Common";
import { CountIn } from "../../components/Movement/CountIn";
import { Stepper } from "../../components/Movement/QuantityField";
import { t } from "../../i18n";
import { spellOutUnit } from "../../utils/units";

export function Amount({ counter, line, item, set, children }) {
  return (
    <Row wrap gap="sm">
      <Stepper
        compact
        label={t("counter.line.quantity", { name: item.nomenclature })}
        isWhole={line.inPieces || isLent(item)}
        style={styles.stepper}
        {...counter.watch({ value: line.amount, onChange: (amount) => set({ amount }) })}
      />
      {children}
    </Row>
  );
}

/** The amount with its unit, which may be pieces. */
export function AmountInUnits(parts) {
  const { line, item, set } = parts;
  return (
    <>
      <Amount {...parts}>
        {!piecesPerUnit(item) && <Text variant="small">{spellOutUnit(item.unitOfIssue)}</Text>}
      </Amount>
      <CountIn item={item} value={!!line.inPieces} onChange={(inPieces) => set({ inPieces })} />
    </>
  );
}

/** What a line's row says of how much it is. */
export function describeAmount({ amount, inPieces }, item, serial) {
  if (serial) return t("inventory.serialNumbered", serial);
  return inPieces ? t("units.ofPieces", { amount, count: Number(amount) || 0 }) : `${amount} ${item.unitOfIssue}`;
}

const styles = StyleSheet.create({ stepper: { width: 224 } });
