import { View } from "react-native";
import { themedStyles } from "../../../context/theme";
import { t } from "../../../i18n";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { placeOf, ROW_HEIGHT } from "./cells";
import { nextSort } from "./columns";

function Heading({ column, scale, sort, onSort }) {
  const styles = useStyles();
  const { key, label, hideLabel, isNumber, isCentered, sortBy } = column;
  const direction = sort?.key === key ? (sort.descending ? "descending" : "ascending") : undefined;
  const words = (
    <Text
      variant="tag"
      tone="accent"
      style={[styles.words, isNumber && styles.number, isCentered && styles.small, hideLabel && styles.unseen]}
    >
      {label}
    </Text>
  );
  return (
    <View role="columnheader" aria-sort={direction} style={[placeOf(column, scale), isCentered && styles.flush]}>
      {sortBy ? (
        <Touchable
          label={t(`common.table.sort.${direction ?? "none"}`, { label })}
          onPress={() => onSort(nextSort(sort, column))}
          style={[styles.button, isNumber && styles.reversed, isCentered && styles.centered]}
        >
          {words}
          {!!direction && <Icon name={sort.descending ? "arrow-down" : "arrow-up"} size={14} />}
        </Touchable>
      ) : (
        words
      )}
    </View>
  );
}

export function Headings({ columns, style, ...props }) {
  const styles = useStyles();
  return (
    <View role="row" aria-rowindex={1} style={[styles.row, style]}>
      {columns.map((column) => (
        <Heading key={column.key} column={column} {...props} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { backgroundColor: colors.tint },
  button: { flex: 1, minWidth: 0, minHeight: ROW_HEIGHT, flexDirection: "row", alignItems: "center", gap: 2 },
  reversed: { flexDirection: "row-reverse" },
  centered: { flexDirection: "column", justifyContent: "center", gap: 0, alignSelf: "stretch" },
  flush: { paddingLeft: 1, paddingRight: 1 },
  words: { flexShrink: 1, paddingVertical: 2 },
  number: { textAlign: "right" },
  small: { fontSize: 12, lineHeight: 15, textAlign: "center" },
  unseen: { opacity: 0 },
}));
