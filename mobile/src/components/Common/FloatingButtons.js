import { memo } from "react";
import { themedStyles } from "../../context/theme";
import { radius, size, space } from "../../styles/tokens";
import { IconButton } from "./Button";
import { Row } from "./Layout";

export const FLOATING_CLEARANCE = size.control + space.gutter;

/** `actions` are `{ icon, label, onPress }`, the main one last. A page takes them as `floating`. */
export const FloatingButtons = memo(function FloatingButtons({ actions, bottom }) {
  const styles = useStyles();
  return (
    <Row style={[styles.corner, { bottom: bottom + space.gutter }]}>
      {actions.map((action, index) => {
        const isMain = index === actions.length - 1;
        return (
          <IconButton key={action.label} tone="onPrimary" style={[styles.button, isMain && styles.main]} {...action} />
        );
      })}
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  corner: { position: "absolute", right: space.gutter },
  button: {
    width: size.control,
    height: size.control,
    borderRadius: radius.control,
    backgroundColor: colors.primaryDeep,
    boxShadow: colors.shadow,
  },
  main: { backgroundColor: colors.primary },
}));
