export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  spine: 2,
  book: 4,
  tile: 12,
  field: 14,
  card: 18,
  sheet: 30,
  pill: 999,
} as const;

export const sizes = {
  border: 1,
  highlightBorder: 2,
  feelingDot: 7,
  iconSmall: 16,
  icon: 20,
  iconLarge: 28,
  chip: 36,
  touchTarget: 44,
  button: 52,
  row: 54,
  floatingButton: 60,
  messageTile: 64,
  coverSmall: 40,
  coverMedium: 58,
  coverLarge: 118,
  messageMaxWidth: 300,
  contentMaxWidth: 600,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const motion = {
  sheetOpenMs: 260,
  sheetCloseMs: 220,
  fadeMs: 180,
  pulseMs: 700,
  highlightMs: 2000,
  toastMs: 3500,
  pressedScale: 0.97,
} as const;
