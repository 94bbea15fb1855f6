import type { TextStyle } from 'react-native';

/** Each name is both the PostScript name, which iOS uses, and the file name, which Android uses. */
export const fonts = {
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifSemiBold: 'Literata-SemiBold',
  sans: 'Geist-Regular',
  sansMedium: 'Geist-Medium',
  sansSemiBold: 'Geist-SemiBold',
  mono: 'GeistMono-Medium',
} as const;

/** A smaller ratio of line height to font size clips Literata's descenders on Android. */
export const MIN_SERIF_LINE_HEIGHT_RATIO = 1.34;

export const typography = {
  screenTitle: {
    fontFamily: fonts.serifSemiBold,
    fontSize: 32,
    lineHeight: 43,
    letterSpacing: -0.5,
  },
  heading: { fontFamily: fonts.serifSemiBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  bookTitle: { fontFamily: fonts.serifSemiBold, fontSize: 17, lineHeight: 23 },
  spineTitle: { fontFamily: fonts.serifSemiBold, fontSize: 12.5, lineHeight: 15 },
  editor: { fontFamily: fonts.serif, fontSize: 25, lineHeight: 37 },
  closingLineLarge: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 40 },
  closingLineMedium: { fontFamily: fonts.serif, fontSize: 23, lineHeight: 35 },
  closingLineSmall: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 30 },
  barTitle: { fontFamily: fonts.sansSemiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.sansSemiBold, fontSize: 16, lineHeight: 20 },
  // A lineHeight on a single-line TextInput shifts its text down on iOS.
  input: { fontFamily: fonts.sans, fontSize: 17 },
  codeInput: { fontFamily: fonts.mono, fontSize: 28, letterSpacing: 10 },
  label: { fontFamily: fonts.sansMedium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: fonts.sansMedium, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  count: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 16 },
  caption: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The font scale limit of text that shares a fixed-width bar with buttons. */
export const BAR_MAX_FONT_SCALE = 1.4;
