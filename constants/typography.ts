import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'NunitoSans_400Regular',
  semiBold: 'NunitoSans_600SemiBold',
  bold: 'NunitoSans_700Bold',
  extraBold: 'NunitoSans_800ExtraBold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

export const typeScale = {
  screenTitle: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.4,
  },
  // A fixed line height would not shrink with the font.
  fittedTitle: { fontFamily: fontFamilies.extraBold, fontSize: 28, letterSpacing: -0.2 },
  headline: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 29 },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

export const MAX_FONT_SCALE = 2;
/** For text inside a box that cannot grow, such as a tab or a calendar day. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
