/** Colors of the exported PDF. Neutral grays print with black ink alone. */
export const PRINT_COLORS = {
  paper: '#ffffff',
  ink: '#111111',
  secondaryInk: '#555555',
} as const;

const { ink, secondaryInk } = PRINT_COLORS;

/** Font sizes are in points on A5, and grow with the paper. */
export const PRINT_TEXT_STYLES = {
  heading: { fontName: 'regular', fontSize: 34, color: ink, alignment: 'center' },
  subtitle: { fontName: 'italic', fontSize: 13, color: ink, alignment: 'center' },
  yearRange: { fontName: 'regular', fontSize: 10, color: ink, alignment: 'center' },
  title: { fontName: 'semiBold', fontSize: 11, color: ink, alignment: 'center' },
  author: { fontName: 'italic', fontSize: 11, color: ink, alignment: 'center' },
  details: { fontName: 'regular', fontSize: 8.5, color: secondaryInk, alignment: 'center' },
  pageNumber: { fontName: 'regular', fontSize: 8.5, color: ink, alignment: 'center' },
} as const;

/** In points on A5. All but `minimum` grow with the paper. */
export const CLOSING_LINE_FONT_SIZES = {
  short: 21,
  medium: 18,
  long: 15,
  unbrokenMinimum: 10,
  minimum: 8,
} as const;

/** The longest closing line that is set at the `short` size. */
export const MAX_SHORT_LINE_LENGTH = 120;
