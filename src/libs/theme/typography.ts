import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const AMOUNT_FONT_SIZE = 52;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 37, letterSpacing: -0.7 },
  heading: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  section: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large styles grow less than body text, as in the platforms' own type scales. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  title: 1.3,
  heading: 1.5,
  section: 1.8,
  body: 2,
  caption: 2,
  footnote: 2,
  label: 2,
};

/** For text in a bar of fixed height: headers, the tab bar and the ad slot. */
export const MAX_BAR_FONT_SCALE = 1.2;

/** For the label of a button, chip or pill, which should stay on one line. */
export const MAX_PILL_FONT_SCALE = 1.5;
