export const space = { xs: 4, sm: 8, md: 12, gutter: 18, lg: 24 };
export const radius = { small: 14, control: 20, card: 28, round: 999 };
export const size = { denseRow: 34, touch: 44, square: 48, control: 58, dialog: 440, page: 760 };
export const fonts = { body: "NunitoSemiBold", strong: "NunitoExtraBold", heavy: "NunitoBlack" };

export const typography = {
  display: { fontFamily: fonts.heavy, fontSize: 30, lineHeight: 37 },
  title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.heavy, fontSize: 19, lineHeight: 26 },
  label: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  cellStrong: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
};

/** Keeps content readable in a wide window. */
export const pageColumn = { width: "100%", maxWidth: size.page, alignSelf: "center", paddingHorizontal: space.gutter };
