import { useState } from "react";
import { Animated, Platform } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { keptInFrame, stepOfSwipe, WHOLE, zoomedAbout } from "./zoom";

const TAP_SCALE = 2.5;
const SETTLE_MS = 160;
const useNativeDriver = Platform.OS !== "web";
const CENTRE = { x: 0, y: 0 };

/** The position lives outside React, so that a moving finger draws no component again. */
function createZoom(onZoomed) {
  const animated = (value) => new Animated.Value(value, { useNativeDriver });
  const values = { x: animated(0), y: animated(0), scale: animated(1) };
  let position = WHOLE;
  let frame = { width: 1, height: 1 };
  let photo;
  let hasPinched = false;

  function moveTo(next) {
    position = next;
    for (const name in values) values[name].setValue(next[name]);
    onZoomed(next.scale > 1);
  }

  function settleAt(next) {
    position = keptInFrame(next, frame, photo);
    for (const name in values) {
      Animated.timing(values[name], { toValue: position[name], duration: SETTLE_MS, useNativeDriver }).start();
    }
    onZoomed(next.scale > 1);
  }

  const fromCentre = (x, y) => ({ x: x - frame.width / 2, y: y - frame.height / 2 });
  const toggle = (focus) => settleAt(position.scale > 1 ? WHOLE : zoomedAbout(position, TAP_SCALE, focus));

  function pinch({ scaleChange, focalX, focalY }) {
    hasPinched = true;
    moveTo(keptInFrame(zoomedAbout(position, scaleChange, fromCentre(focalX, focalY)), frame, photo));
  }

  function drag({ changeX, changeY }) {
    const moved = { ...position, x: position.x + changeX, y: position.y + changeY };
    moveTo(position.scale > 1 ? keptInFrame(moved, frame, photo) : { ...moved, y: 0 });
  }

  function gestureFor(onStep) {
    function release(event) {
      const step = position.scale > 1 || hasPinched ? 0 : stepOfSwipe(event);
      settleAt(position);
      if (step) onStep(step);
    }
    const pan = Gesture.Pan()
      .withTestId("pan")
      .onBegin(() => (hasPinched = false));
    const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(20);
    const gestures = [
      pan.onChange(drag).onEnd(release),
      Gesture.Pinch().withTestId("pinch").onChange(pinch),
      doubleTap.onEnd(({ x, y }, wasTapped) => wasTapped && toggle(fromCentre(x, y))),
    ];
    return Gesture.Simultaneous(...gestures.map((gesture) => gesture.runOnJS(true)));
  }

  return {
    gestureFor,
    transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }],
    toggle: () => toggle(CENTRE),
    onLayout: ({ nativeEvent }) => (frame = nativeEvent.layout),
    onLoad: ({ source }) => (photo = source),
  };
}

/** Pinch, drag and double tap for one photo. While it is whole, a swipe calls the `onStep` of `gestureFor` with 1 or -1. */
export function useZoom() {
  const [isZoomed, setIsZoomed] = useState(false);
  const [zoom] = useState(() => createZoom(setIsZoomed));
  return { ...zoom, isZoomed };
}
