const brand = { primary: "#7C3AED", primaryDeep: "#5B21B6", onPrimary: "#FFFFFF", danger: "#C81E1E" };

/** `primary` and `danger` are grounds under `onPrimary`. Violet text is `accent`. */
export const palettes = {
  light: {
    ...brand,
    scheme: "light",
    accent: "#5B21B6",
    tint: "#F3E8FF",
    page: "#FBFAFF",
    card: "#FFFFFF",
    hairline: "#EADCFB",
    outline: "#9F8BC0",
    text: "#1F1633",
    quiet: "#6B5E82",
    good: "#15733A",
    goodTint: "#E8F9EE",
    caution: "#A34A08",
    cautionTint: "#FFF3DF",
    bad: "#B91C1C",
    badTint: "#FEECEC",
    scrim: "rgba(31, 22, 51, 0.45)",
    shadow: "0 6px 18px rgba(91, 33, 182, 0.10)",
  },
  dark: {
    ...brand,
    scheme: "dark",
    accent: "#C4B5FD",
    tint: "#2A1D4D",
    page: "#0F0D1A",
    card: "#1A1726",
    hairline: "#2D2640",
    outline: "#6E6290",
    text: "#E8E0F0",
    quiet: "#A79CC0",
    good: "#4ADE80",
    goodTint: "#12291D",
    caution: "#FBBF24",
    cautionTint: "#30240E",
    bad: "#F87171",
    badTint: "#35171C",
    scrim: "rgba(0, 0, 0, 0.65)",
    shadow: "0 6px 18px rgba(0, 0, 0, 0.35)",
  },
};

/** The text colour and the ground of a pill, notice or icon square. */
export function toneColors(colors, tone) {
  if (tone === "accent" || tone === "quiet") return { color: colors[tone], ground: colors.tint };
  return { color: colors[tone], ground: colors[`${tone}Tint`] };
}

export const toneIcons = { accent: "info", good: "check-circle", caution: "alert-triangle", bad: "alert-circle" };
