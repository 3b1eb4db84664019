import { themedStyles } from "../../context/theme";
import { space } from "../../styles/tokens";
import { cardSurface } from "./Card";
import { IconSquare } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const TileGrid = ({ children }) => (
  <Row wrap style={{ alignItems: "stretch" }}>
    {children}
  </Row>
);

/** Two to a line in a TileGrid. `value` is an optional figure beside the icon. */
export function Tile({ icon, label, value, tone = "accent", ...props }) {
  const styles = useStyles();
  const hasValue = value !== undefined;
  return (
    <Touchable label={hasValue ? `${label}: ${value}` : label} style={styles.tile} {...props}>
      <Row wrap style={styles.top}>
        <IconSquare name={icon} tone={tone} />
        {hasValue && (
          <Text variant="title" role={undefined}>
            {value}
          </Text>
        )}
      </Row>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { ...cardSurface(colors), flexBasis: "40%", flexGrow: 1, padding: 16, gap: space.sm },
  top: { justifyContent: "space-between" },
}));
