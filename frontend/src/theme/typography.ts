import type { TextStyle } from 'react-native';

/** One family per weight: Android substitutes the system font when `fontWeight` has no registered face. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
  figure: 'BarlowCondensed_700Bold',
} as const;

export const MAX_FONT_SCALE = 1.6;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heroTitle: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  button: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  buttonSmall: { fontFamily: FONTS.extraBold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.extraBold, fontSize: 11, lineHeight: 15 },
  footnote: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figureSmall: { fontFamily: FONTS.figure, fontSize: 20, lineHeight: 24 },
  figure: { fontFamily: FONTS.figure, fontSize: 28, lineHeight: 32 },
  figureLarge: { fontFamily: FONTS.figure, fontSize: 40, lineHeight: 46 },
  figureDisplay: { fontFamily: FONTS.figure, fontSize: 56, lineHeight: 62 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
