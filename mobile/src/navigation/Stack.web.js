import { createNavigatorFactory, StackRouter, useNavigationBuilder } from "@react-navigation/native";
import { useLayoutEffect, useRef, useState } from "react";
import { CoveredContext } from "../context/shell";

const SCENE = { position: "absolute", inset: 0, display: "flex", flexDirection: "column", contain: "strict" };
// Either hides a screen from sight, Tab and screen readers. The first spares working out its styles again.
const HIDDEN = CSS.supports("content-visibility", "hidden")
  ? { contentVisibility: "hidden" }
  : { visibility: "hidden" };
const COVERED = { ...SCENE, ...HIDDEN };

/** A covered screen keeps its size. Otherwise a long list would measure its rows as empty, and lose its place. */
function Scene({ isFocused, descriptor }) {
  // The home screen lies beneath a bookmarked address, and need not be drawn until someone goes back to it.
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);
  const scene = useRef(null);
  // A scanner's keys must not go on into a field that is out of sight.
  useLayoutEffect(() => {
    if (!isFocused && scene.current.contains(document.activeElement)) document.activeElement.blur();
  }, [isFocused]);
  return (
    <div ref={scene} aria-hidden={!isFocused} style={isFocused ? SCENE : COVERED}>
      <CoveredContext value={!isFocused}>{wasShown && descriptor.render()}</CoveredContext>
    </div>
  );
}

function Navigator(props) {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, at) => <Scene key={key} isFocused={at === state.index} descriptor={descriptors[key]} />),
  );
}

/** The browser's twin of Stack.js. The native stack would bring headers and animations that a page never shows. */
export const Stack = createNavigatorFactory(Navigator)();
export const screenOptions = {};
