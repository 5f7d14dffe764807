export const colors = {
  ground: "#000000",
  sheet: "#0b0b0b",
  card: "#151515",
  raised: "#242424",
  line: "rgba(255, 255, 255, 0.12)",
  outline: "rgba(255, 255, 255, 0.28)",
  scrim: "rgba(0, 0, 0, 0.68)",
  text: "#f5f5f5",
  secondary: "#a7a7a7",
  placeholder: "#8f8f8f",
  accent: "#ffaa00",
  accentWash: "rgba(255, 170, 0, 0.16)",
  onAccent: "#000000",
  danger: "#ff5a4d",
  dangerWash: "rgba(255, 90, 77, 0.14)",
};

export const glow = { boxShadow: "0 0 22px rgba(255, 170, 0, 0.45)" };

export const radii = {
  sheet: 26,
  card: 19,
  thumbnail: 14,
  field: 14,
  badge: 6,
  pill: 999,
};

export const spacing = {
  tiny: 4,
  gap: 7,
  small: 10,
  gutter: 14,
  large: 22,
  huge: 34,
};

export const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const type = {
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 37 },
  display: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
};

export const TAP_SIZE = 44;

/** On a tablet, forms and lists stay in a column this wide. */
const CONTENT_WIDTH = 640;

export const contentColumn = {
  width: "100%",
  maxWidth: CONTENT_WIDTH,
  alignSelf: "center",
};
