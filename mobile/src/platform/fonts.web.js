import { Asset } from "expo-asset";

// On a stalled link the app opens without them, and they take their place when they come.
const LONGEST_WAIT_MS = 10_000;

function loadFont([family, file]) {
  const font = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
  document.fonts.add(font);
  return font.load();
}

/** Takes files by their families' names. Expo's loader would have the page's styles worked out again for each. */
export function loadFonts(files) {
  const patience = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS));
  return Promise.race([Promise.all(Object.entries(files).map(loadFont)), patience]);
}
