import { themedStyles } from "../../context/theme";
import { useTextScale } from "../../platform/textScale";
import { space } from "../../styles/tokens";
import { cardSurface } from "./Card";
import { IconSquare } from "./Icon";
import { Row } from "./Layout";
import { Pill } from "./Pill";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const TileGrid = ({ children }) => (
  <Row wrap style={{ alignItems: "stretch" }}>
    {children}
  </Row>
);

/** Two to a line, or one with large text. Beside the icon stands a figure, `value`, or a `badge` that asks for attention. */
export function Tile({ icon, label, value, badge, tone = "accent", ...props }) {
  const styles = useStyles();
  const flexBasis = useTextScale() > 1.3 ? "100%" : "40%";
  const hasValue = value !== undefined;
  return (
    <Touchable label={[value ?? badge, label].join(" ").trim()} style={[styles.tile, { flexBasis }]} {...props}>
      <Row wrap style={styles.top}>
        <IconSquare name={icon} tone={tone} />
        {hasValue && (
          <Text variant="title" role={undefined}>
            {value}
          </Text>
        )}
        {!!badge && <Pill tone="bad" label={badge} />}
      </Row>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { ...cardSurface(colors), flexGrow: 1, padding: 16, gap: space.sm },
  top: { justifyContent: "space-between" },
}));
