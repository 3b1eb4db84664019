import Feather from "@expo/vector-icons/Feather";

const LOOK = { fontFamily: Feather.getFontFamily(), userSelect: "none" };

/** The browser's twin of Glyph.js. Feather's own component searches the page's styles for its font at every icon. */
export const Glyph = ({ name, size, color, ...props }) => (
  <div style={{ ...LOOK, fontSize: size, color }} {...props}>
    {String.fromCodePoint(Feather.glyphMap[name])}
  </div>
);
