import { Asset } from "expo-asset";

function loadFont([family, file]) {
  const font = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
  document.fonts.add(font);
  return font.load();
}

/** Takes files by their families' names. Expo's loader would have the page's styles worked out again for each. */
export const loadFonts = (files) => Promise.all(Object.entries(files).map(loadFont));
