import { LONGEST_SIGNATURE, SIGNATURE_GRID } from "@benchstock/domain/handovers.js";
import { useRef } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { themedStyles, useColors } from "../../context/theme";
import { radius, size, space } from "../../styles/tokens";
import { Caption } from "../Common";

const { width: WIDTH, height: HEIGHT } = SIGNATURE_GRID;
const SHORTEST_STEP = 4;
const INK = { fill: "none", strokeWidth: 4, strokeLinecap: "round", strokeLinejoin: "round" };

export function Signature({ path, label, children, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="img" aria-label={label} style={styles.sheet} {...props}>
      <View style={styles.ink}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={`M30 ${HEIGHT - 50}H${WIDTH - 30}`} stroke={colors.outline} strokeWidth={1.5} />
          {!!path && <Path d={path} stroke={colors.text} {...INK} />}
        </Svg>
        {children}
      </View>
    </View>
  );
}

const within = (value, most) => Math.round(Math.min(most, Math.max(0, value)));

/** Draws under a finger or a mouse. `onChange` takes a state setter's function. */
export function SignaturePad({ onChange, ...signature }) {
  const styles = useStyles();
  const pen = useRef({ scale: 1 });

  function start({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    // A finger that leaves the pad reports its place in another view.
    Object.assign(pen.current, { left: pageX - locationX, top: pageY - locationY, last: null });
    move({ nativeEvent: { pageX, pageY } });
    // On Android, this keeps the views around it from taking the stroke.
    return true;
  }

  function move({ nativeEvent: { pageX, pageY } }) {
    const { left, top, scale, last } = pen.current;
    const [x, y] = [within((pageX - left) * scale, WIDTH), within((pageY - top) * scale, HEIGHT)];
    if (last && Math.hypot(x - last.x, y - last.y) < SHORTEST_STEP) return;
    const step = `${last ? "" : `M${x} ${y}`}L${x} ${y}`;
    pen.current.last = { x, y };
    onChange((path) => (path.length + step.length > LONGEST_SIGNATURE ? path : path + step));
  }

  return (
    <Signature
      {...signature}
      onLayout={({ nativeEvent }) => (pen.current.scale = WIDTH / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={move}
    >
      {!signature.path && (
        <Caption center style={styles.prompt}>
          {signature.label}
        </Caption>
      )}
    </Signature>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    width: "100%",
    maxWidth: size.dialog,
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
    touchAction: "none",
    userSelect: "none",
  },
  prompt: { position: "absolute", top: space.md, left: space.md, right: space.md },
  ink: { flex: 1, pointerEvents: "none" },
}));
