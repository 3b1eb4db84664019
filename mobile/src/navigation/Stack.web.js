import { createNavigatorFactory, StackRouter, useNavigationBuilder } from "@react-navigation/native";
import { useState } from "react";

const SCENE = { position: "absolute", inset: 0, display: "flex", flexDirection: "column", contain: "strict" };
const COVERED = { ...SCENE, visibility: "hidden" };

/** A covered screen keeps its size. Otherwise a long list would measure its rows as empty, and lose its place. */
function Scene({ isFocused, descriptor }) {
  // The home screen lies beneath a bookmarked address, and need not be drawn until someone goes back to it.
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);
  return (
    <div aria-hidden={!isFocused} style={isFocused ? SCENE : COVERED}>
      {wasShown && descriptor.render()}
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
